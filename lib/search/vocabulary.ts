// The vocabulary lists every indexed word, so that a search can expand a substring to whole words.
import { sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { countCharacters } from "@/lib/text/characters"
import { measureSharedAffixes } from "@/lib/text/sharedAffixes"

import { listWords, quotePhrase } from "./tokens"

const TRIGRAM_LENGTH = 3
/** Bounds the memory of an update. A count would not: a word can be a whole Thai paragraph. */
const MAX_PENDING_LENGTH = 1_500_000
/** Keeps a pasted file out of every lookup, and stays below the 32 KB at which FTS5 cuts a token. */
const MAX_FOUND_WORD_LENGTH = 200

/** A memo's indexed text before and after a write. It is empty where the memo does not exist. */
interface TextChange {
  previousText: string
  nextText: string
}

/** Mutable counters take one lookup for each occurrence, where numbers would take two. */
type WordCounters = Map<string, { delta: number }>

export type RecordTextChanges = (changes: TextChange[]) => Promise<void>

export interface VocabularyWord {
  word: string
  /** True if `word` may be only the start of the stored word. */
  isTruncated: boolean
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

/** A trigger deletes each word whose count reaches 0. */
async function addReferenceCounts(transaction: Database, counters: WordCounters): Promise<void> {
  const rows = Array.from(counters, ([word, { delta }]) => [word, delta]).filter(
    ([, delta]) => delta !== 0,
  )
  if (rows.length === 0) return
  await transaction.run(sql`insert into search_words (word, reference_count)
    select value ->> 0, value ->> 1 from json_each(${JSON.stringify(rows)}) where true
    on conflict (word) do update set reference_count = reference_count + excluded.reference_count`)
}

/**
 * Adjusts each word's count of occurrences by the changes that `work` records. Memos share most of
 * their words, so the changes are summed first, and the vocabulary is current only afterwards.
 */
export async function withVocabularyUpdate<Result>(
  transaction: Database,
  work: (recordChanges: RecordTextChanges) => Promise<Result>,
): Promise<Result> {
  const counters: WordCounters = new Map()
  let pendingLength = 0

  function addOccurrences(text: string, increment: number): void {
    for (const word of listWords(text)) {
      const counter = counters.get(word)
      if (counter) {
        counter.delta += increment
      } else {
        counters.set(word, { delta: increment })
        pendingLength += word.length
      }
    }
  }

  const result = await work(async changes => {
    for (const { previousText, nextText } of changes.map(trimUnchangedWords)) {
      addOccurrences(nextText, 1)
      addOccurrences(previousText, -1)
      if (pendingLength < MAX_PENDING_LENGTH) continue
      await addReferenceCounts(transaction, counters)
      counters.clear()
      pendingLength = 0
    }
  })
  await addReferenceCounts(transaction, counters)
  return result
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
  const rows = await database.values<[string, number]>(sql`
    select substr(search_words.word, 1, ${MAX_FOUND_WORD_LENGTH}), reference_count
    from ${source} limit ${maxWordCount}`)
  return rows.map(([word, referenceCount]) => ({
    word,
    isTruncated: word.length >= MAX_FOUND_WORD_LENGTH,
    referenceCount,
  }))
}
