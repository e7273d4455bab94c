import { sql } from "drizzle-orm"

import { splitIntoBatches } from "@/lib/collections/batches"
import type { Database } from "@/lib/database/database"
import { isInList } from "@/lib/database/sqlLists"

import { normalizeSearchText, normalizeSeparators } from "./normalization"
import { readSearchableFields, type SearchableFields } from "./searchableFields"
import { padStandaloneCharacters } from "./tokens"
import { withVocabularyUpdate, type RecordTextChanges } from "./vocabulary"

/** Bounds the text in memory, and the parameters of a statement, when many memos are reindexed. */
const BATCH_SIZE = 250

export type ReindexMemos = (memoKeys: number[]) => Promise<void>

function createIndexedText(fields: SearchableFields): string {
  const text = Object.values(fields).join(" ")
  return padStandaloneCharacters(normalizeSeparators(normalizeSearchText(text)))
}

async function readIndexedTexts(
  database: Database,
  memoKeys: number[],
): Promise<Map<number, string>> {
  return new Map(
    await database.values<[number, string]>(sql`select memo_key, indexed_text
      from memo_search_texts where ${isInList(sql`memo_key`, memoKeys)}`),
  )
}

async function reindexBatch(
  transaction: Database,
  memoKeys: number[],
  recordChanges: RecordTextChanges,
): Promise<void> {
  const previousTexts = await readIndexedTexts(transaction, memoKeys)
  const changes = [...(await readSearchableFields(transaction, memoKeys))]
    .map(([memoKey, fields]) => ({
      memoKey,
      previousText: previousTexts.get(memoKey) ?? "",
      nextText: createIndexedText(fields),
    }))
    .filter(change => change.nextText !== change.previousText)
  if (changes.length === 0) return

  const rows = changes.map(({ memoKey, nextText }) => sql`(${memoKey}, ${nextText})`)
  await transaction.run(sql`insert into memo_search_texts values ${sql.join(rows, sql`, `)}
    on conflict (memo_key) do update set indexed_text = excluded.indexed_text`)
  await recordChanges(changes)
}

/** Lets `work` reindex many times with a single update of the vocabulary. It must not search. */
export function withBulkReindexing<Result>(
  transaction: Database,
  work: (reindexMemos: ReindexMemos) => Promise<Result>,
): Promise<Result> {
  return withVocabularyUpdate(transaction, recordChanges =>
    work(async memoKeys => {
      for (const batchKeys of splitIntoBatches(memoKeys, BATCH_SIZE)) {
        await reindexBatch(transaction, batchKeys, recordChanges)
      }
    }),
  )
}

/** Call this in the transaction that changes any of a memo's `SearchableFields`. */
export function reindexMemos(transaction: Database, memoKeys: number[]): Promise<void> {
  return withBulkReindexing(transaction, reindexKeys => reindexKeys(memoKeys))
}

/** Call this before deleting memos. Foreign keys and triggers remove the rest of their index. */
export function releaseMemoWords(transaction: Database, memoKeys: number[]): Promise<void> {
  return withVocabularyUpdate(transaction, async recordChanges => {
    // A key in two batches would release its words twice, and hide other memos from search.
    for (const batchKeys of splitIntoBatches([...new Set(memoKeys)], BATCH_SIZE)) {
      const texts = [...(await readIndexedTexts(transaction, batchKeys)).values()]
      await recordChanges(texts.map(previousText => ({ previousText, nextText: "" })))
    }
  })
}
