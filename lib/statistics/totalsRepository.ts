import { desc, sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { moneyEntries, type Direction } from "@/lib/database/schema"
import type { IsoDate } from "@/lib/dates/isoDate"
import type { MemoFilter } from "@/lib/filter/memoFilter"

import type { EntryCriteria, EntryScope } from "./entryScope"
import { resolveEntryCondition } from "./entrySql"
import type { Totals } from "./totals"

export interface DatedTotals extends Totals {
  /** The day, or the first day of the month. */
  date: IsoDate
}

export interface CategoryTotal {
  category: string
  direction: Direction
  amountMinor: number
}

const TOTALS_COLUMNS = {
  currency: moneyEntries.currency,
  income: sql<number>`sum(iif(direction = 'income', amount_minor, 0))`,
  expense: sql<number>`sum(iif(direction = 'expense', amount_minor, 0))`,
}

const INTERVAL_START_DATES = {
  day: sql<IsoDate>`occurred_on`,
  month: sql<IsoDate>`substr(occurred_on, 1, 8) || '01'`,
}

export async function listCurrencyTotals(
  database: Database,
  criteria: EntryCriteria,
  filter: MemoFilter,
): Promise<Totals[]> {
  return database
    .select(TOTALS_COLUMNS)
    .from(moneyEntries)
    .where(await resolveEntryCondition(database, criteria, filter))
    .groupBy(moneyEntries.currency)
    .orderBy(moneyEntries.currency)
}

/** Returns one row for each `interval` and currency that has entries. */
export async function listDatedTotals(
  database: Database,
  criteria: EntryCriteria,
  filter: MemoFilter,
  interval: keyof typeof INTERVAL_START_DATES,
): Promise<DatedTotals[]> {
  const date = INTERVAL_START_DATES[interval]
  return database
    .select({ ...TOTALS_COLUMNS, date })
    .from(moneyEntries)
    .where(await resolveEntryCondition(database, criteria, filter))
    .groupBy(date, moneyEntries.currency)
}

/** Returns one row for each direction and category, the largest first. */
export async function listCategoryTotals(
  database: Database,
  scope: EntryScope,
  filter: MemoFilter,
): Promise<CategoryTotal[]> {
  const amountMinor = sql<number>`sum(amount_minor)`
  // One lookup per group, because the covering index holds only the normalized spelling.
  const category = sql<string>`(select category from money_entries as spelled
    where spelled.normalized_category = money_entries.normalized_category limit 1)`
  return database
    .select({ category, direction: moneyEntries.direction, amountMinor })
    .from(moneyEntries)
    .where(await resolveEntryCondition(database, scope, filter))
    .groupBy(moneyEntries.direction, sql`+normalized_category`)
    .orderBy(desc(amountMinor), moneyEntries.normalizedCategory)
}
