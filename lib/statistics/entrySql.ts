import { and, eq, sql, type SQL } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { moneyEntries } from "@/lib/database/schema"
import { isInDateRange, resolveMemoFilter } from "@/lib/filter/filterSql"
import { UNBOUNDED_DATE_RANGE, type MemoFilter } from "@/lib/filter/memoFilter"
import { normalizeName } from "@/lib/text/names"

import type { EntryCriteria } from "./entryScope"

async function resolveMemoCondition(
  database: Database,
  filter: MemoFilter,
): Promise<SQL | undefined> {
  // `dateRange` applies to `occurredOn` instead, and the memo of an entry always has an amount.
  const memoFilter = { ...filter, dateRange: UNBOUNDED_DATE_RANGE, hasAmount: false }
  const { condition, hasFewCandidates } = await resolveMemoFilter(database, memoFilter)
  if (!condition) return undefined
  return hasFewCandidates
    ? sql`money_entries.memo_key in (select memos.key from memos where ${condition})`
    : sql`exists (select 1 from memos where memos.key = money_entries.memo_key and ${condition})`
}

function hasCategory(category: string): SQL {
  // The unary plus keeps the planner on the date index: a category spans the whole library.
  return sql`+${moneyEntries.normalizedCategory} = ${normalizeName(category)}`
}

/** Translates `criteria` and the shared `filter` to a condition on a row of `money_entries`. */
export async function resolveEntryCondition(
  database: Database,
  { dateRange, currency, direction, category }: EntryCriteria,
  filter: MemoFilter,
): Promise<SQL | undefined> {
  return and(
    isInDateRange(moneyEntries.occurredOn, dateRange),
    isInDateRange(moneyEntries.occurredOn, filter.dateRange),
    currency ? eq(moneyEntries.currency, currency) : undefined,
    direction ? eq(moneyEntries.direction, direction) : undefined,
    category === undefined ? undefined : hasCategory(category),
    await resolveMemoCondition(database, filter),
  )
}
