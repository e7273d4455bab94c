import type { Direction } from "@/lib/database/schema"

import { listUnitCurrencies, parseDirectionWord } from "./cellVocabulary"

export const DECIMAL_SEPARATORS = [".", ","] as const
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number]

export interface AmountCell {
  /** Unsigned, with the separators as written. */
  digits: string
  sign: "+" | "-" | null
  isZero: boolean
  /** From a marker such as CR or DR. */
  direction: Direction | null
  /** The currencies that the cell's code or symbol can stand for. */
  currencies: string[]
}

const AMOUNT_PATTERN =
  /^(\D*?)((?:(?<!\p{L})[.,])?\d(?:[\d.,'’ ]*\d)?)(?:[eE]([+-]?\d{1,2}))?(\D*)$/u
const MINUS_PATTERN = /[-−–▲△]|\([^()]*\)/
const AFFIX_SEPARATOR_PATTERN = /[-−–▲△+() ]+/

function shiftDecimalPoint(digits: string, exponent: number): string {
  const [integerPart = "", separator = ".", ...fractionParts] = digits.split(/([.,])/)
  const padding = "0".repeat(Math.abs(exponent))
  const paddedDigits = padding + integerPart + fractionParts.join("") + padding
  const pointIndex = padding.length + integerPart.length + exponent
  return paddedDigits.slice(0, pointIndex) + separator + paddedDigits.slice(pointIndex)
}

/** Splits text such as "-1.234,50 €", "($85.00)" or "12.00 CR". Returns null for other text. */
export function parseAmountCell(text: string): AmountCell | null {
  // In "12,-" the dash stands for zero decimals, not for a sign.
  const match = AMOUNT_PATTERN.exec(text.normalize("NFKC").replace(/(?<=\d)[.,][-–]+/, ""))
  if (!match) return null
  const [, prefix = "", digits = "", exponent, suffix = ""] = match
  const affixes = `${prefix} ${suffix}`
  const words = affixes.split(AFFIX_SEPARATOR_PATTERN).filter(Boolean)
  if (words.some(word => !parseDirectionWord(word) && listUnitCurrencies(word).length === 0))
    return null

  const positiveSign = affixes.includes("+") ? "+" : null
  return {
    digits: exponent ? shiftDecimalPoint(digits, Number(exponent)) : digits,
    sign: MINUS_PATTERN.test(affixes) ? "-" : positiveSign,
    isZero: !/[1-9]/.test(digits),
    direction: words.map(parseDirectionWord).find(Boolean) ?? null,
    currencies: words.flatMap(listUnitCurrencies),
  }
}

/** Returns the decimal separator that `digits` prove, or null for "1234" and "1,234". */
export function inferDecimalSeparator(digits: string): DecimalSeparator | null {
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return null
  const separators = digits.match(/[.,]/g) ?? []
  if (separators.length === 0) return null
  const isPeriodLast = separators.at(-1) === "."
  const isLastRepeated = separators.at(-1) === separators.at(-2)
  return isPeriodLast === isLastRepeated ? "," : "."
}
