import { takeCharacters } from "@/lib/text/characters"

import { findSourceOffset } from "./highlighting"
import { normalizeSearchText, selectLookupTerms } from "./normalization"
import type { SearchableFields } from "./searchableFields"

/** The title is left out because a row always shows it. */
const PASSAGE_FIELDS = ["content", "placeLabel", "moneyText", "recognizedText"] as const
/** Short enough for the match to stay within a row's two lines, in wide scripts too. */
const LEADING_CHARACTER_COUNT = 20
const TRAILING_CHARACTER_COUNT = 140
const CHUNK_LENGTH = 500
/** With combining marks, a match is longer in the source than in its normalized form. */
const MAX_SOURCE_LENGTH_RATIO = 4
const REGEXP_SYNTAX_PATTERN = /[$()*+.?[\\\]^{|}]/g

export interface Passage {
  field: (typeof PASSAGE_FIELDS)[number]
  text: string
}

/** Most matches differ from their term in case at most, and need no normalization. */
function findLiteralMatchOffset(text: string, terms: string[]): number | null {
  const escapedTerms = terms.map(term => term.replace(REGEXP_SYNTAX_PATTERN, "\\$&"))
  return new RegExp(escapedTerms.join("|"), "i").exec(text)?.index ?? null
}

/** Normalizes `text` in chunks, so that the cost ends at the first match. */
function findNormalizedMatchOffset(text: string, terms: string[]): number | null {
  const overlapLength = MAX_SOURCE_LENGTH_RATIO * Math.max(...terms.map(term => term.length))
  for (let start = 0; start < text.length; start += CHUNK_LENGTH) {
    const chunk = text.slice(start, start + CHUNK_LENGTH + overlapLength)
    const normalizedChunk = normalizeSearchText(chunk)
    const offsets = terms.map(term => normalizedChunk.indexOf(term)).filter(offset => offset !== -1)
    if (offsets.length === 0) continue
    const offset = findSourceOffset(chunk, Math.min(...offsets))
    // A match that starts in the overlap belongs to the next chunk.
    if (offset < CHUNK_LENGTH) return start + offset
  }
  return null
}

function extractLeadingText(text: string, matchOffset: number): string {
  if (matchOffset <= LEADING_CHARACTER_COUNT) return text.slice(0, matchOffset)
  const precedingText = text.slice(
    Math.max(0, matchOffset - 2 * LEADING_CHARACTER_COUNT),
    matchOffset,
  )
  const leadingText = Array.from(precedingText).slice(-LEADING_CHARACTER_COUNT).join("")
  return `…${leadingText.replace(/^\S*\s+/, "")}`
}

/** Returns the text around an early match of `terms` outside the title. */
export function findPassage(fields: SearchableFields, terms: string[]): Passage | null {
  const lookupTerms = selectLookupTerms(terms)
  for (const field of PASSAGE_FIELDS) {
    const text = fields[field]
    const matchOffset =
      findLiteralMatchOffset(text, lookupTerms) ?? findNormalizedMatchOffset(text, lookupTerms)
    if (matchOffset === null) continue
    const passageText =
      extractLeadingText(text, matchOffset) +
      takeCharacters(text.slice(matchOffset), TRAILING_CHARACTER_COUNT)
    const lineSeparator = field === "moneyText" ? " · " : " "
    return { field, text: passageText.trim().replace(/\s*\n\s*/g, lineSeparator) }
  }
  return null
}
