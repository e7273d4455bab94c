import { findLargestLength } from "@/lib/text/binarySearch"

import { normalizeSearchText } from "./normalization"

export interface TextSegment {
  text: string
  isMatch: boolean
}

/** Maps an offset in the normalized form of `text` to the offset in `text` itself. */
export function findSourceOffset(text: string, normalizedOffset: number): number {
  const isAtOrBefore = (offset: number): boolean =>
    offset <= text.length && normalizeSearchText(text.slice(0, offset)).length <= normalizedOffset

  // Normalization keeps the length of most text.
  if (isAtOrBefore(normalizedOffset) && !isAtOrBefore(normalizedOffset + 1)) return normalizedOffset
  return findLargestLength(text.length, isAtOrBefore)
}

function createMatchMask(text: string, terms: string[]): boolean[] {
  const normalizedText = normalizeSearchText(text)
  const mask = new Array<boolean>(text.length).fill(false)
  for (const term of terms) {
    let index = normalizedText.indexOf(term)
    while (index !== -1) {
      const start = findSourceOffset(text, index)
      // A term can end inside one source character, as "s" does in "ß".
      const end = Math.max(start + 1, findSourceOffset(text, index + term.length))
      mask.fill(true, start, end)
      index = normalizedText.indexOf(term, index + term.length)
    }
  }
  return mask
}

/** Splits a short `text` into the runs that match one of the normalized `terms`, and the rest. */
export function splitByMatches(text: string, terms: string[]): TextSegment[] {
  const mask = createMatchMask(text, terms)
  const segments: TextSegment[] = []
  let start = 0
  while (start < text.length) {
    const isMatch = mask[start] === true
    const nextChange = mask.indexOf(!isMatch, start)
    const end = nextChange === -1 ? text.length : nextChange
    segments.push({ text: text.slice(start, end), isMatch })
    start = end
  }
  return segments
}
