import { and, sql, type SQL } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import type { Page } from "@/lib/database/usePagedDatabaseQuery"

import { MEMO_PAGE_SIZE } from "./memoListRepository"
import { listMemoSummaries, type MemoSummary } from "./memoSummary"

export const LATEST_FIRST_ORDER = sql`memos.event_at desc, memos.key desc`

export type EventCursor = Pick<MemoSummary, "eventAt" | "key">

/** Lists the memos that match `condition` by `eventAt` descending, regardless of pins. */
export async function listLatestMemoPage(
  database: Database,
  condition: SQL | undefined,
  cursor: EventCursor | null,
): Promise<Page<MemoSummary, EventCursor>> {
  const isAfterCursor = cursor
    ? sql`(memos.event_at, memos.key) < (${cursor.eventAt}, ${cursor.key})`
    : sql`true`
  // Limiting the keys first keeps the summary's subqueries off the rows that the sort discards.
  const isOnPage = sql`memos.key in (select memos.key from memos
    where ${and(condition, isAfterCursor)} order by ${LATEST_FIRST_ORDER} limit ${MEMO_PAGE_SIZE})`
  const items = await listMemoSummaries(database, isOnPage, LATEST_FIRST_ORDER)
  return { items, nextCursor: items[MEMO_PAGE_SIZE - 1] ?? null }
}
