import { and, count, eq, sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { memos, memoTags } from "@/lib/database/schema"
import { isInList } from "@/lib/database/sqlLists"
import { touchMemos } from "@/lib/memos/memoRepository"

export type MemoCountsByTagId = Record<string, number>

export interface SetTagLinksInput {
  tagId: string
  memoKeys: number[]
  isLinked: boolean
}

/** Adds or removes one tag. Returns the keys of the memos that changed, which Undo reverses. */
export function setTagLinks(
  database: Database,
  { tagId, memoKeys, isLinked }: SetTagLinksInput,
): Promise<number[]> {
  const statement = isLinked
    ? sql`insert or ignore into memo_tags (memo_key, tag_id)
        select key, ${tagId} from memos where ${isInList(memos.key, memoKeys)}`
    : sql`delete from memo_tags
        where ${and(eq(memoTags.tagId, tagId), isInList(memoTags.memoKey, memoKeys))}`
  return database.runTransaction(async transaction => {
    const changedRows = await transaction.values<[number]>(sql`${statement} returning memo_key`)
    const changedKeys = changedRows.flat()
    await touchMemos(transaction, changedKeys)
    return changedKeys
  })
}

/** Counts, for each tag, how many of `memoKeys` carry that tag itself. */
export async function countTagLinks(
  database: Database,
  memoKeys: number[],
): Promise<MemoCountsByTagId> {
  const rows = await database
    .select({ tagId: memoTags.tagId, memoCount: count() })
    .from(memoTags)
    .where(isInList(memoTags.memoKey, memoKeys))
    .groupBy(memoTags.tagId)
  return Object.fromEntries(rows.map(row => [row.tagId, row.memoCount]))
}

/** Counts, for each tag, the distinct memos that carry it or one of its descendants. */
export async function countMemosPerTag(database: Database): Promise<MemoCountsByTagId> {
  // A subquery for each tag takes half the time of a GROUP BY, which sorts all links first.
  const rows = await database.values<[string, number]>(sql`
    with recursive subtree(root_id, id) as (
      select id, id from tags
      union all select root_id, tags.id from tags join subtree on tags.parent_id = subtree.id)
    select id, (
      select count(distinct memo_key) from memo_tags
      where tag_id in (select id from subtree where root_id = tags.id))
    from tags`)
  return Object.fromEntries(rows)
}
