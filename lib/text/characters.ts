const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g

/** Counts code points, as SQLite's `length()` does. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0)
}

/** Returns the first `characterCount` code points of `text`. */
export function takeCharacters(text: string, characterCount: number): string {
  if (text.length <= characterCount) return text
  // Splitting into code points is slow, and needed only where a surrogate pair occurs.
  const hasPair = text.slice(0, characterCount + 1).search(SURROGATE_PAIR_PATTERN) !== -1
  if (!hasPair) return text.slice(0, characterCount)
  return Array.from(text.slice(0, characterCount * 2))
    .slice(0, characterCount)
    .join("")
}

/** SQLite's text functions stop at U+0000. */
export function removeNullCharacters(text: string): string {
  return text.replaceAll("\0", "")
}
