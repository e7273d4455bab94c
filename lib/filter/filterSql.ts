import { and, gte, inArray, lte, sql, type SQL } from "drizzle-orm"
import type { SQLiteColumn } from "drizzle-orm/sqlite-core"

import type { Database } from "@/lib/database/database"
import { memos } from "@/lib/database/schema"
import { isInList } from "@/lib/database/sqlLists"
import { parseSearchTerms } from "@/lib/search/normalization"
import { resolveSearch, type ResultScope } from "@/lib/search/searchSql"

import type { DateRange, MemoFilter } from "./memoFilter"

/** Up to this many candidates, sorting them is faster than scanning the list-order index. */
const MAX_SORTED_CANDIDATES = 300

export interface ResolvedFilter {
  /** A condition on a row of `memos`. Undefined when the filter is empty. */
  condition: SQL | undefined
  /** True when `condition` starts from a short list of keys. */
  hasFewCandidates: boolean
  /** True when that list is empty, so that no memo can match. */
  hasNoCandidates: boolean
}

export function isInDateRange(column: SQLiteColumn, dateRange: DateRange): SQL | undefined {
  const { startDate, endDate } = dateRange
  return and(
    startDate ? gte(column, startDate) : undefined,
    endDate ? lte(column, endDate) : undefined,
  )
}

function selectSubtreeTagIds(tagIds: string[]): SQL {
  return sql`with recursive subtree(id) as (
      select value from json_each(${JSON.stringify(tagIds)})
      union select tags.id from tags join subtree on tags.parent_id = subtree.id)
    select id from subtree`
}

function selectTaggedCandidates(tagIds: string[]): SQL | null {
  if (tagIds.length === 0) return null
  return sql`select memo_key from memo_tags where tag_id in (${selectSubtreeTagIds(tagIds)})`
}

function hasAnyTag(tagIds: string[]): SQL {
  // The unary plus makes SQLite read the memo's few links instead of seeking each subtree tag.
  return sql`exists (select 1 from memo_tags
    where memo_key = memos.key and +tag_id in (${selectSubtreeTagIds(tagIds)}))`
}

/** Returns the keys that `candidates` selects if they are few, or else null. */
async function findFewCandidates(
  database: Database,
  candidates: SQL | null,
): Promise<number[] | null> {
  if (!candidates) return null
  const rows = await database.values<[number]>(
    sql`${candidates} limit ${MAX_SORTED_CANDIDATES + 1}`,
  )
  return rows.length <= MAX_SORTED_CANDIDATES ? rows.flat() : null
}

/** Translates `filter` to SQL for any query that reads or joins `memos`. */
export async function resolveMemoFilter(
  database: Database,
  filter: MemoFilter,
  scope: ResultScope = "allMatches",
): Promise<ResolvedFilter> {
  const search = await resolveSearch(database, parseSearchTerms(filter.query), scope)
  const searchKeys = await findFewCandidates(database, search.candidates)
  const candidateKeys =
    searchKeys ?? (await findFewCandidates(database, selectTaggedCandidates(filter.tagIds)))
  return {
    condition: and(
      candidateKeys ? isInList(memos.key, candidateKeys) : undefined,
      search.candidates && !searchKeys ? sql`+memos.key in (${search.candidates})` : undefined,
      filter.templates.length > 0 ? inArray(memos.template, filter.templates) : undefined,
      isInDateRange(memos.eventDate, filter.dateRange),
      filter.hasAmount
        ? sql`exists (select 1 from money_entries where memo_key = memos.key)`
        : undefined,
      filter.tagIds.length > 0 ? hasAnyTag(filter.tagIds) : undefined,
      search.condition,
    ),
    hasFewCandidates: candidateKeys !== null,
    hasNoCandidates: candidateKeys?.length === 0,
  }
}
