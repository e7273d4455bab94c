import { sql, type SQL } from "drizzle-orm"
import {
  check,
  index,
  integer,
  sqliteTable,
  text,
  uniqueIndex,
  type SQLiteColumn,
} from "drizzle-orm/sqlite-core"

import { hasLength, isBetween, isIsoDate, isOneOf } from "./constraints"
import { defineMemoKeyColumn } from "./memos"

export const DIRECTIONS = ["expense", "income"] as const
export type Direction = (typeof DIRECTIONS)[number]

/** Twelve digits keep the sum of thousands of maximal entries a safe integer. */
export const MAX_AMOUNT_MINOR = 999_999_999_999
export const MAX_CATEGORY_LENGTH = 40
export const MAX_NOTE_LENGTH = 200

function isAmountMinor(column: SQLiteColumn): SQL {
  return sql`typeof(${column}) = 'integer' and ${isBetween(column, 1, MAX_AMOUNT_MINOR)}`
}

export function isCurrencyCode(column: SQLiteColumn): SQL {
  return sql`${column} glob '[A-Z][A-Z][A-Z]'`
}

export const moneyEntries = sqliteTable(
  "money_entries",
  {
    // Preserves the order of entry within a memo.
    key: integer("key").primaryKey(),
    id: text("id").notNull().unique(),
    memoKey: defineMemoKeyColumn(),
    direction: text("direction", { enum: DIRECTIONS }).notNull(),
    amountMinor: integer("amount_minor").notNull(),
    currency: text("currency").notNull(),
    category: text("category").notNull(),
    normalizedCategory: text("normalized_category").notNull(),
    occurredOn: text("occurred_on").notNull(),
    // While false, `occurredOn` follows the memo's `eventDate`.
    hasCustomDate: integer("has_custom_date", { mode: "boolean" }).notNull(),
    note: text("note").notNull(),
  },
  table => [
    index("money_entries_memo").on(table.memoKey),
    index("money_entries_period").on(
      table.occurredOn,
      table.currency,
      table.direction,
      table.normalizedCategory,
      table.amountMinor,
      table.memoKey,
    ),
    index("money_entries_category").on(table.normalizedCategory),
    check("money_entries_direction", isOneOf(table.direction, DIRECTIONS)),
    check("money_entries_amount", isAmountMinor(table.amountMinor)),
    check("money_entries_currency", isCurrencyCode(table.currency)),
    check("money_entries_category_length", hasLength(table.category, 0, MAX_CATEGORY_LENGTH)),
    check("money_entries_occurred_on_format", isIsoDate(table.occurredOn)),
    check("money_entries_note_length", hasLength(table.note, 0, MAX_NOTE_LENGTH)),
  ],
)

export const budgets = sqliteTable(
  "budgets",
  {
    id: text("id").primaryKey(),
    // NULL in both category columns marks the overall budget.
    category: text("category"),
    normalizedCategory: text("normalized_category"),
    currency: text("currency").notNull(),
    limitMinor: integer("limit_minor").notNull(),
  },
  table => [
    uniqueIndex("budgets_category").on(table.currency, table.normalizedCategory),
    uniqueIndex("budgets_overall")
      .on(table.currency)
      .where(sql`normalized_category is null`),
    check("budgets_category_length", hasLength(table.category, 1, MAX_CATEGORY_LENGTH)),
    check("budgets_currency", isCurrencyCode(table.currency)),
    check("budgets_limit", isAmountMinor(table.limitMinor)),
  ],
)
