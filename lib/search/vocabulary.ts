// The vocabulary lists every indexed word, so that a search can expand a substring to whole words.
import { sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { countCharacters } from "@/lib/text/characters"
import { measureSharedAffixes } from "@/lib/text/sharedAffixes"

import { listWords, quotePhrase } from "./tokens"

const TRIGRAM_LENGTH = 3

/** A memo's indexed text before and after a write. It is empty where the memo does not exist. */
export interface TextChange {
  previousText: string
  nextText: string
}

/** The change in each word's number of occurrences. */
export type WordDeltas = Map<string, number>

interface VocabularyWord {
  word: string
  referenceCount: number
}

/** Cuts off the whole words that both texts start and end with, which in an edit are most. */
function trimUnchangedWords({ previousText, nextText }: TextChange): TextChange {
  const { prefixLength, suffixLength } = measureSharedAffixes(previousText, nextText)
  const start = nextText.slice(0, prefixLength).lastIndexOf(" ") + 1
  const suffixStart = nextText.indexOf(" ", nextText.length - suffixLength)
  const trimmedLength = suffixStart === -1 ? 0 : nextText.length - suffixStart
  return {
    previousText: previousText.slice(start, previousText.length - trimmedLength),
    nextText: nextText.slice(start, nextText.length - trimmedLength),
  }
}

export function addWordDeltas(deltas: WordDeltas, change: TextChange): void {
  const { previousText, nextText } = trimUnchangedWords(change)
  for (const word of listWords(nextText)) deltas.set(word, (deltas.get(word) ?? 0) + 1)
  for (const word of listWords(previousText)) deltas.set(word, (deltas.get(word) ?? 0) - 1)
}

/** A trigger deletes each word whose count reaches 0. */
export async function applyWordDeltas(transaction: Database, deltas: WordDeltas): Promise<void> {
  const rows = [...deltas].filter(([, delta]) => delta !== 0)
  if (rows.length === 0) return
  await transaction.run(sql`insert into search_words (word, reference_count)
    select value ->> 0, value ->> 1 from json_each(${JSON.stringify(rows)}) where true
    on conflict (word) do update set reference_count = reference_count + excluded.reference_count`)
}

/** Returns up to `maxWordCount` words that contain `fragment`. */
export async function findWords(
  database: Database,
  fragment: string,
  maxWordCount: number,
): Promise<VocabularyWord[]> {
  const source =
    countCharacters(fragment) < TRIGRAM_LENGTH
      ? sql`search_words where instr(word, ${fragment})`
      : sql`search_word_index(${quotePhrase(fragment)})
          cross join search_words on key = search_word_index.rowid`
  const rows = await database.values<[string, number]>(
    sql`select search_words.word, reference_count from ${source} limit ${maxWordCount}`,
  )
  return rows.map(([word, referenceCount]) => ({ word, referenceCount }))
}
