import { sql, type SQL } from "drizzle-orm"

import type { Database } from "@/lib/database/database"

import { listStandaloneRuns, listWords, padStandaloneCharacters, quotePhrase } from "./tokens"
import { findWords } from "./vocabulary"

/**
 * A fragment in more words, or with more occurrences, is found sooner by testing each memo's text.
 * That pays off earlier for a query that stops after a page.
 */
const EXPANSION_LIMITS = {
  page: { maxWordCount: 100, maxReferenceCount: 15_000 },
  allMatches: { maxWordCount: 500, maxReferenceCount: Infinity },
}
/** More terms of a query, or fragments of a term, would cost lookups and barely narrow it. */
const MAX_LOOKUP_COUNT = 8
/** In FTS5, an empty phrase matches no row. */
const NO_MATCH_EXPRESSION = quotePhrase("")

/** How many of the matches a query reads. It affects the speed only. */
export type ResultScope = keyof typeof EXPANSION_LIMITS

interface ResolvedSearch {
  /** Selects the keys of the memos that can match. Null if the index would not narrow them. */
  candidates: SQL | null
  /** Tests a row of `memos` for the terms that being a candidate does not prove. */
  condition: SQL | undefined
}

/** Returns an expression for any word that contains `fragment`, or null if that is too common. */
async function expandFragment(
  database: Database,
  fragment: string,
  scope: ResultScope,
): Promise<string | null> {
  const { maxWordCount, maxReferenceCount } = EXPANSION_LIMITS[scope]
  const words = await findWords(database, fragment, maxWordCount + 1)
  if (words.length === 0) return NO_MATCH_EXPRESSION
  const referenceCount = words.reduce((sum, word) => sum + word.referenceCount, 0)
  if (words.length > maxWordCount || referenceCount > maxReferenceCount) return null
  return `(${words.map(({ word }) => quotePhrase(word)).join(" OR ")})`
}

async function listMatchExpressions(
  database: Database,
  term: string,
  scope: ResultScope,
): Promise<string[]> {
  const expressions = listStandaloneRuns(term).map(run => quotePhrase(padStandaloneCharacters(run)))
  for (const fragment of listWords(term).slice(0, MAX_LOOKUP_COUNT)) {
    const expression = await expandFragment(database, fragment, scope)
    if (expression !== null) expressions.push(expression)
  }
  return expressions
}

function containsAllTexts(texts: string[]): SQL {
  return sql`exists (
    select 1 from memo_search_texts where memo_key = memos.key and not exists (
      select 1 from json_each(${JSON.stringify(texts)}) where instr(indexed_text, value) = 0))`
}

/** Translates normalized `terms`, all of which a memo must contain, to SQL. */
export async function resolveSearch(
  database: Database,
  terms: string[],
  scope: ResultScope,
): Promise<ResolvedSearch> {
  const expressions: string[] = []
  const unprovenTexts: string[] = []
  for (const [index, term] of terms.entries()) {
    const termExpressions =
      index < MAX_LOOKUP_COUNT ? await listMatchExpressions(database, term, scope) : []
    expressions.push(...termExpressions)
    const paddedTerm = padStandaloneCharacters(term).trim()
    // The index does not record whether two adjacent tokens had a space between them.
    const isProven = termExpressions.length > 0 && !paddedTerm.includes(" ")
    if (!isProven) unprovenTexts.push(paddedTerm)
  }
  const expression = expressions.join(" AND ")
  return {
    candidates: expression ? sql`select rowid from memo_search_index(${expression})` : null,
    condition: unprovenTexts.length > 0 ? containsAllTexts(unprovenTexts) : undefined,
  }
}
