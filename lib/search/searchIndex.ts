import { sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { isInList } from "@/lib/database/sqlLists"

import { normalizeSearchText, normalizeSeparators } from "./normalization"
import { readSearchableFields, type SearchableFields } from "./searchableFields"
import { padStandaloneCharacters } from "./tokens"
import { addWordDeltas, applyWordDeltas, type TextChange, type WordDeltas } from "./vocabulary"

/** Bounds the text in memory, and the parameters of a statement, when many memos are reindexed. */
const BATCH_SIZE = 250
/** Batches share most of their words, so their deltas are summed up to this many words. */
const MAX_PENDING_WORD_COUNT = 50_000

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

async function writeIndexedTexts(transaction: Database, memoKeys: number[]): Promise<TextChange[]> {
  const previousTexts = await readIndexedTexts(transaction, memoKeys)
  const changes = [...(await readSearchableFields(transaction, memoKeys))]
    .map(([memoKey, fields]) => ({
      memoKey,
      previousText: previousTexts.get(memoKey) ?? "",
      nextText: createIndexedText(fields),
    }))
    .filter(change => change.nextText !== change.previousText)
  if (changes.length === 0) return []

  const rows = changes.map(({ memoKey, nextText }) => sql`(${memoKey}, ${nextText})`)
  await transaction.run(sql`insert into memo_search_texts values ${sql.join(rows, sql`, `)}
    on conflict (memo_key) do update set indexed_text = excluded.indexed_text`)
  return changes
}

/** Runs `processBatch` over `memoKeys`, and applies the changes that it returns to the vocabulary. */
async function updateVocabulary(
  transaction: Database,
  memoKeys: number[],
  processBatch: (batchKeys: number[]) => Promise<TextChange[]>,
): Promise<void> {
  const deltas: WordDeltas = new Map()
  for (let start = 0; start < memoKeys.length; start += BATCH_SIZE) {
    const changes = await processBatch(memoKeys.slice(start, start + BATCH_SIZE))
    for (const change of changes) addWordDeltas(deltas, change)
    if (deltas.size < MAX_PENDING_WORD_COUNT) continue
    await applyWordDeltas(transaction, deltas)
    deltas.clear()
  }
  await applyWordDeltas(transaction, deltas)
}

/** Call this in the transaction that changes any of a memo's `SearchableFields`. */
export function reindexMemos(transaction: Database, memoKeys: number[]): Promise<void> {
  return updateVocabulary(transaction, memoKeys, batchKeys =>
    writeIndexedTexts(transaction, batchKeys),
  )
}

/** Call this before deleting memos. Foreign keys and triggers remove the rest of their index. */
export function releaseMemoWords(transaction: Database, memoKeys: number[]): Promise<void> {
  // A key in two batches would release its words twice, which would hide other memos from search.
  return updateVocabulary(transaction, [...new Set(memoKeys)], async batchKeys => {
    const texts = await readIndexedTexts(transaction, batchKeys)
    return Array.from(texts.values(), previousText => ({ previousText, nextText: "" }))
  })
}
