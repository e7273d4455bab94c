import { sql, type SQL } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { countCharacters } from "@/lib/text/characters"

import { selectLookupTerms } from "./normalization"
import { listStandaloneRuns, listWords, padStandaloneCharacters, quotePhrase } from "./tokens"
import { findWords, type VocabularyWord } from "./vocabulary"

/**
 * A fragment in more words, or with more occurrences, is found sooner by testing each memo's text.
 * That pays off earlier for a query that stops after a page.
 */
const EXPANSION_LIMITS = {
  page: { maxWordCount: 100, maxReferenceCount: 15_000 },
  allMatches: { maxWordCount: 500, maxReferenceCount: Infinity },
}
/** More fragments of a term would cost lookups and barely narrow it. */
const MAX_FRAGMENT_COUNT = 8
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

interface IndexLookup {
  expression: string
  /** A text that every memo selected by `expression` is certain to contain. */
  provenText: string | null
}

function formatWordExpression({ word, isTruncated }: VocabularyWord): string {
  return isTruncated ? `${quotePhrase(word)}*` : quotePhrase(word)
}

/** Returns a lookup of any word that contains `fragment`, or null if that is too common. */
async function expandFragment(
  database: Database,
  fragment: string,
  scope: ResultScope,
): Promise<IndexLookup | null> {
  const { maxWordCount, maxReferenceCount } = EXPANSION_LIMITS[scope]
  const words = await findWords(database, fragment, maxWordCount + 1)
  if (words.length === 0) return { expression: NO_MATCH_EXPRESSION, provenText: fragment }
  const referenceCount = words.reduce((sum, word) => sum + word.referenceCount, 0)
  if (words.length > maxWordCount || referenceCount > maxReferenceCount) return null
  return {
    expression: `(${words.map(formatWordExpression).join(" OR ")})`,
    provenText: words.some(word => word.isTruncated) ? null : fragment,
  }
}

async function listIndexLookups(
  database: Database,
  term: string,
  scope: ResultScope,
): Promise<IndexLookup[]> {
  // The index does not record whether two adjacent tokens had a space between them.
  const lookups = listStandaloneRuns(term).map(run => ({
    expression: quotePhrase(padStandaloneCharacters(run)),
    provenText: countCharacters(run) === 1 ? run : null,
  }))
  for (const fragment of listWords(term).slice(0, MAX_FRAGMENT_COUNT)) {
    const lookup = await expandFragment(database, fragment, scope)
    if (lookup) lookups.push(lookup)
  }
  return lookups
}

function containsAllTerms(terms: string[]): SQL {
  const texts = terms.map(term => padStandaloneCharacters(term).trim())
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
  const lookups: IndexLookup[] = []
  for (const term of selectLookupTerms(terms)) {
    lookups.push(...(await listIndexLookups(database, term, scope)))
  }
  const expression = lookups.map(lookup => lookup.expression).join(" AND ")
  const provenTexts = new Set(lookups.map(lookup => lookup.provenText))
  const unprovenTerms = terms.filter(term => !provenTexts.has(term))
  return {
    candidates: expression ? sql`select rowid from memo_search_index(${expression})` : null,
    condition: unprovenTerms.length > 0 ? containsAllTerms(unprovenTerms) : undefined,
  }
}
