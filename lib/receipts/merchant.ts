import { findWrittenDate } from "@/lib/dates/writtenDate"
import { takeCharacters } from "@/lib/text/characters"
import { cleanName } from "@/lib/text/names"

import { hasKeyword, normalizeLabel } from "./keywords"

const HEADER_ROW_COUNT = 6
const MAX_MERCHANT_LENGTH = 60
const MIN_LETTER_COUNT = 3
const MIN_LETTER_RATIO = 0.6

const GREETING_PATTERN =
  /^.*\b(welcome to|shopping at|willkommen (bei|im)|bienvenue (chez|à|au)|bienvenidos? a) /i
/** Ornaments around the name, and a registration number in parentheses after it. */
const DECORATION_PATTERN = /^[^\p{L}\p{N}]+|\([^()]*\d[^()]*\)$|[\s*=~!-]+$/gu

function isPlausibleName(text: string): boolean {
  const label = normalizeLabel(text)
  const letterCount = text.match(/\p{L}/gu)?.length ?? 0
  return (
    letterCount >= Math.max(MIN_LETTER_COUNT, text.replaceAll(" ", "").length * MIN_LETTER_RATIO) &&
    !/\d[.,]\d\d|www\.|@/i.test(text) &&
    !hasKeyword(label, "heading") &&
    findWrittenDate(text) === null
  )
}

/** Returns the first row of the header that reads as a name. */
export function findMerchant(rowTexts: string[]): string | null {
  return (
    rowTexts
      .slice(0, HEADER_ROW_COUNT)
      .map(text => takeCharacters(text, MAX_MERCHANT_LENGTH))
      .map(text => cleanName(text.replace(GREETING_PATTERN, "").replace(DECORATION_PATTERN, "")))
      .find(isPlausibleName) ?? null
  )
}
