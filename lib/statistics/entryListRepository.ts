import { and, desc, eq, getTableColumns, sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { memos, moneyEntries } from "@/lib/database/schema"
import type { Page } from "@/lib/database/usePagedDatabaseQuery"
import type { IsoDate } from "@/lib/dates/isoDate"
import { UNBOUNDED_DATE_RANGE, type MemoFilter } from "@/lib/filter/memoFilter"
import type { Memo } from "@/lib/memos/memoRepository"
import type { Money } from "@/lib/money/amounts"
import type { MoneyEntry } from "@/lib/money/moneyEntry"

import type { EntryScope } from "./entryScope"
import { resolveEntryCondition } from "./entrySql"
import { createZeroTotals, getMeasure } from "./totals"
import { listDatedTotals } from "./totalsRepository"

export const ENTRY_PAGE_SIZE = 50

export type EntryCursor = Pick<MoneyEntry, "occurredOn" | "key">

export interface ListedEntry extends MoneyEntry {
  memo: Pick<Memo, "template" | "title" | "contentExcerpt">
  /** The net of the scope on `occurredOn`, including entries on other pages. */
  dayNet: Money
}

/** Lists entries by `occurredOn`, then by order of entry, both descending. */
export async function listEntryPage(
  database: Database,
  scope: EntryScope,
  filter: MemoFilter,
  cursor: EntryCursor | null = null,
): Promise<Page<ListedEntry, EntryCursor>> {
  // SQLite seeks on one upper bound only, so the cursor's day replaces the end of the range.
  const dateRange = { ...scope.dateRange, endDate: cursor?.occurredOn ?? scope.dateRange.endDate }
  const condition = await resolveEntryCondition(database, { ...scope, dateRange }, filter)
  const isAfterCursor = cursor
    ? sql`(money_entries.occurred_on, money_entries.key) < (${cursor.occurredOn}, ${cursor.key})`
    : undefined
  const rows = await database
    .select({
      ...getTableColumns(moneyEntries),
      memo: { template: memos.template, title: memos.title, contentExcerpt: memos.contentExcerpt },
    })
    .from(moneyEntries)
    .innerJoin(memos, eq(memos.key, moneyEntries.memoKey))
    .where(and(condition, isAfterCursor))
    .orderBy(desc(moneyEntries.occurredOn), desc(moneyEntries.key))
    .limit(ENTRY_PAGE_SIZE)

  const startDate = rows.at(-1)?.occurredOn
  const endDate = rows[0]?.occurredOn
  if (!startDate || !endDate) return { items: [], nextCursor: null }

  const pageScope = { ...scope, dateRange: { startDate, endDate } }
  const dayTotals = await listDatedTotals(database, pageScope, filter, "day")
  const items = rows.map(row => {
    const totals = dayTotals.find(({ date }) => date === row.occurredOn)
    return { ...row, dayNet: getMeasure(totals ?? createZeroTotals(scope.currency), "net") }
  })
  return { items, nextCursor: items[ENTRY_PAGE_SIZE - 1] ?? null }
}

export async function findLatestEntryDate(
  database: Database,
  filter: MemoFilter,
): Promise<IsoDate | null> {
  const [row] = await database
    .select({ date: moneyEntries.occurredOn })
    .from(moneyEntries)
    .where(await resolveEntryCondition(database, { dateRange: UNBOUNDED_DATE_RANGE }, filter))
    .orderBy(desc(moneyEntries.occurredOn))
    .limit(1)
  return row?.date ?? null
}
