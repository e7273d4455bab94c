import { countCharacters, takeCharacters } from "@/lib/text/characters"

export const MAX_CONTENT_LENGTH = 100_000
const EXCERPT_LENGTH = 200
/** How far before the limit a split may move to land on whitespace. */
const SPLIT_SEARCH_LENGTH = 500

/** A word, or one character of a script that is written without spaces. */
const WORD_PATTERN = /[\u3040-\u9fff]|[^\s\u3000-\u9fff]+/g

export function createExcerpt(content: string): string {
  return takeCharacters(content.trimStart(), EXCERPT_LENGTH).trimEnd()
}

export function countWords(content: string): number {
  return content.match(WORD_PATTERN)?.length ?? 0
}

export function exceedsContentLimit(content: string): boolean {
  return content.length > MAX_CONTENT_LENGTH && countCharacters(content) > MAX_CONTENT_LENGTH
}

function takeContentPart(content: string): string {
  const longestPart = takeCharacters(content, MAX_CONTENT_LENGTH)
  if (longestPart.length === content.length) return content
  const breakIndex = ["\n", " "]
    .map(separator => longestPart.lastIndexOf(separator))
    .find(index => index >= longestPart.length - SPLIT_SEARCH_LENGTH)
  return breakIndex === undefined ? longestPart : longestPart.slice(0, breakIndex + 1)
}

/** Splits `content` into parts within the limit. Joined, they equal `content`. */
export function splitContent(content: string): [string, ...string[]] {
  const parts: [string, ...string[]] = [takeContentPart(content)]
  let offset = parts[0].length
  while (offset < content.length) {
    const part = takeContentPart(content.slice(offset))
    parts.push(part)
    offset += part.length
  }
  return parts
}
