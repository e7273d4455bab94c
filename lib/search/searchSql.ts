import { sql, type SQL } from "drizzle-orm"

import type { Database } from "@/lib/database/database"

import { listStandaloneRuns, listWords, padStandaloneCharacters, quotePhrase } from "./tokens"
import { findWords } from "./vocabulary"

/** Past either limit a fragment is so common that testing memos in order fills a page sooner. */
const MAX_EXPANDED_WORD_COUNT = 100
const MAX_EXPANDED_REFERENCE_COUNT = 15_000
/** More terms of a query, or fragments of a term, would cost lookups and barely narrow it. */
const MAX_LOOKUP_COUNT = 8
/** In FTS5, an empty phrase matches no row. */
const NO_MATCH_EXPRESSION = quotePhrase("")

export interface ResolvedSearch {
  /** Selects the keys of the memos that can match. Null if the index would not narrow them. */
  candidates: SQL | null
  /** Tests a row of `memos` for the terms that being a candidate does not prove. */
  condition: SQL | undefined
}

/** Returns an expression for any word that contains `fragment`, or null if that is too common. */
async function expandFragment(database: Database, fragment: string): Promise<string | null> {
  const words = await findWords(database, fragment, MAX_EXPANDED_WORD_COUNT + 1)
  if (words.length === 0) return NO_MATCH_EXPRESSION
  const referenceCount = words.reduce((sum, word) => sum + word.referenceCount, 0)
  if (words.length > MAX_EXPANDED_WORD_COUNT || referenceCount > MAX_EXPANDED_REFERENCE_COUNT) {
    return null
  }
  return `(${words.map(({ word }) => quotePhrase(word)).join(" OR ")})`
}

async function listMatchExpressions(database: Database, term: string): Promise<string[]> {
  const fragments = listWords(term).slice(0, MAX_LOOKUP_COUNT)
  const expansions = await Promise.all(
    fragments.map(fragment => expandFragment(database, fragment)),
  )
  const phrases = listStandaloneRuns(term).map(run => quotePhrase(padStandaloneCharacters(run)))
  return [...expansions.filter(expansion => expansion !== null), ...phrases]
}

function containsAllTexts(texts: string[]): SQL {
  return sql`exists (
    select 1 from memo_search_texts where memo_key = memos.key and not exists (
      select 1 from json_each(${JSON.stringify(texts)}) where instr(indexed_text, value) = 0))`
}

/** Translates normalized `terms`, all of which a memo must contain, to SQL. */
export async function resolveSearch(database: Database, terms: string[]): Promise<ResolvedSearch> {
  const expressions: string[] = []
  const unprovenTexts: string[] = []
  for (const [index, term] of terms.entries()) {
    const termExpressions =
      index < MAX_LOOKUP_COUNT ? await listMatchExpressions(database, term) : []
    expressions.push(...termExpressions)
    const paddedTerm = padStandaloneCharacters(term).trim()
    // The index does not record whether two adjacent tokens had a space between them.
    const isProven = termExpressions.length > 0 && !paddedTerm.includes(" ")
    if (!isProven) unprovenTexts.push(paddedTerm)
  }
  return {
    candidates:
      expressions.length > 0
        ? sql`select rowid from memo_search_index(${expressions.join(" AND ")})`
        : null,
    condition: unprovenTexts.length > 0 ? containsAllTexts(unprovenTexts) : undefined,
  }
}
