import { and, min, sql, type SQL } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { memos } from "@/lib/database/schema"
import type { Page } from "@/lib/database/usePagedDatabaseQuery"
import type { IsoDate } from "@/lib/dates/isoDate"
import { resolveMemoFilter } from "@/lib/filter/filterSql"
import type { MemoFilter } from "@/lib/filter/memoFilter"
import { parseSearchTerms, selectLookupTerms } from "@/lib/search/normalization"
import { findPassage } from "@/lib/search/passage"
import { readSearchableFields } from "@/lib/search/searchableFields"

import { listMemoSummaries, type MemoSummary } from "./memoSummary"

export const MEMO_PAGE_SIZE = 50
const LIST_ORDER = sql`memos.pinned_at desc, memos.event_at desc, memos.key desc`

export type MemoCursor = Pick<MemoSummary, "pinnedAt" | "eventAt" | "key">

export interface LibrarySummary {
  memoCount: number
  firstEventDate: IsoDate | null
}

function isAfterCursor({ pinnedAt, eventAt, key }: MemoCursor): SQL {
  return sql`(memos.pinned_at, memos.event_at, memos.key) < (${pinnedAt}, ${eventAt}, ${key})`
}

async function addPassages(
  database: Database,
  summaries: MemoSummary[],
  query: string,
): Promise<MemoSummary[]> {
  const terms = parseSearchTerms(query)
  if (terms.length === 0 || summaries.length === 0) return summaries
  const fieldsByKey = await readSearchableFields(
    database,
    summaries.map(summary => summary.key),
    selectLookupTerms(terms)[0],
  )
  return summaries.map(summary => {
    const fields = fieldsByKey.get(summary.key)
    return { ...summary, passage: fields && findPassage(fields, terms) }
  })
}

/** Lists pinned memos by pin time, then the others by event time, both descending. */
export async function listMemoPage(
  database: Database,
  filter: MemoFilter,
  cursor: MemoCursor | null = null,
): Promise<Page<MemoSummary, MemoCursor>> {
  const { condition, hasFewCandidates, hasNoCandidates } = await resolveMemoFilter(
    database,
    filter,
    "page",
  )
  if (hasNoCandidates) return { items: [], nextCursor: null }
  // A scan in list order stops after one page; the planner would sort every match instead.
  const indexClause = hasFewCandidates ? sql`not indexed` : sql`indexed by memos_list_order`
  const pageCondition = and(cursor ? isAfterCursor(cursor) : sql`true`, condition)
  const isOnPage = sql`memos.key in (select memos.key from memos ${indexClause}
    where ${pageCondition} order by ${LIST_ORDER} limit ${MEMO_PAGE_SIZE})`

  const summaries = await listMemoSummaries(database, isOnPage, LIST_ORDER)
  return {
    items: await addPassages(database, summaries, filter.query),
    nextCursor: summaries[MEMO_PAGE_SIZE - 1] ?? null,
  }
}

export async function countMemos(database: Database, filter: MemoFilter): Promise<number> {
  const { condition } = await resolveMemoFilter(database, filter)
  return database.$count(memos, condition)
}

export async function listMemoKeys(database: Database, filter: MemoFilter): Promise<number[]> {
  const { condition } = await resolveMemoFilter(database, filter)
  // Drizzle's mapping of each row to an object takes several times as long as the query.
  const rows = await database.values<[number]>(
    database.select({ key: memos.key }).from(memos).where(condition).orderBy(LIST_ORDER).getSQL(),
  )
  return rows.map(([memoKey]) => memoKey)
}

export async function getLibrarySummary(database: Database): Promise<LibrarySummary> {
  const [row] = await database.select({ firstEventDate: min(memos.eventDate) }).from(memos)
  return { memoCount: await database.$count(memos), firstEventDate: row?.firstEventDate ?? null }
}
