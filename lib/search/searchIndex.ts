import { eq, sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { memoContents, memos, memoSearchTexts } from "@/lib/database/schema"
import { isInList } from "@/lib/database/sqlLists"

import { normalizeSearchText, padStandaloneCharacters } from "./normalization"

/** Bounds the text in memory, and the parameters of a statement, when many memos are reindexed. */
const REINDEX_BATCH_SIZE = 200

/** Makes each of the last two characters the start of a trigram, for one- and two-letter terms. */
const TRAILING_PADDING = "  "

export interface SearchableFields {
  title: string
  content: string
  placeLabel: string
  moneyText: string
  recognizedText: string
}

export async function readSearchableFields(
  database: Database,
  memoKeys: number[],
): Promise<Map<number, SearchableFields>> {
  const rows = await database
    .select({
      memoKey: memos.key,
      title: memos.title,
      content: memoContents.content,
      placeLabel: sql<string>`coalesce(${memos.placeLabel}, '')`,
      moneyText: sql<string>`(
        select coalesce(group_concat(category || char(10) || note, char(10)), '')
        from money_entries where memo_key = memos.key)`,
      recognizedText: sql<string>`(
        select coalesce(group_concat(line.value ->> 'text', char(10)), '')
        from attachments, json_each(recognized_lines) as line where memo_key = memos.key)`,
    })
    .from(memos)
    .innerJoin(memoContents, eq(memoContents.memoKey, memos.key))
    .where(isInList(memos.key, memoKeys))
  return new Map(rows.map(({ memoKey, ...fields }) => [memoKey, fields]))
}

function createIndexedText(fields: SearchableFields): string {
  const text = Object.values(fields).join("\n")
  // No term contains a space, so a repeated word would add only work for the index.
  const words = new Set(normalizeSearchText(text).split(" "))
  return padStandaloneCharacters([...words].join(" ")) + TRAILING_PADDING
}

/** Call this in the transaction that changes any of a memo's `SearchableFields`. */
export async function reindexMemos(transaction: Database, memoKeys: number[]): Promise<void> {
  for (let start = 0; start < memoKeys.length; start += REINDEX_BATCH_SIZE) {
    const batchKeys = memoKeys.slice(start, start + REINDEX_BATCH_SIZE)
    const rows = Array.from(
      await readSearchableFields(transaction, batchKeys),
      ([memoKey, fields]) => ({
        memoKey,
        indexedText: createIndexedText(fields),
      }),
    )
    if (rows.length === 0) continue
    await transaction
      .insert(memoSearchTexts)
      .values(rows)
      .onConflictDoUpdate({
        target: memoSearchTexts.memoKey,
        set: { indexedText: sql`excluded.indexed_text` },
        setWhere: sql`indexed_text <> excluded.indexed_text`,
      })
  }
}
