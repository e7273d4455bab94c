import { sql, type SQL } from "drizzle-orm"

import { padStandaloneCharacters } from "./normalization"

const TRIGRAM_LENGTH = 3
/** More trigrams than this barely narrow the candidates, and each one costs an index lookup. */
const MAX_TRIGRAM_COUNT = 24
const MAX_CODE_POINT = "\u{10ffff}"

function listTrigrams(term: string): string[] {
  const characters = Array.from(padStandaloneCharacters(term))
  return (
    characters
      .slice(TRIGRAM_LENGTH - 1)
      .map((_, index) => characters.slice(index, index + TRIGRAM_LENGTH).join(""))
      // Between two padded characters, these say nothing that " X " does not.
      .filter(trigram => !trigram.includes("  "))
  )
}

/** Selects the memos that hold every trigram of `terms`. Null if no term is long enough. */
export function selectTrigramCandidates(terms: string[]): SQL | null {
  const trigrams = [...new Set(terms.flatMap(listTrigrams))].slice(0, MAX_TRIGRAM_COUNT)
  if (trigrams.length === 0) return null
  const expression = trigrams.map(trigram => `"${trigram.replaceAll('"', '""')}"`).join(" AND ")
  return sql`select rowid as memo_key from memo_search_index where memo_search_index match ${expression}`
}

/** For each term shorter than a trigram, selects the memos with a trigram that starts with it. */
export function selectShortTermCandidates(terms: string[]): SQL[] {
  return terms
    .filter(term => listTrigrams(term).length === 0)
    .map(
      term => sql`select distinct doc as memo_key from memo_search_vocabulary
        where term >= ${term} and term <= ${term + MAX_CODE_POINT + MAX_CODE_POINT}`,
    )
}

/** The exact test on a row of `memos`. Candidates only narrow the rows that it runs on. */
export function containsAllTerms(terms: string[]): SQL {
  // With a leading space, `instr` would start a comparison at most offsets of CJK text.
  const termList = JSON.stringify(terms.map(term => padStandaloneCharacters(term).trim()))
  return sql`exists (
    select 1 from memo_search_texts where memo_key = memos.key and not exists (
      select 1 from json_each(${termList}) as term where instr(indexed_text, term.value) = 0))`
}
