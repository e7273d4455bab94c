import { MAX_AMOUNT_MINOR } from "@/lib/database/schema"

import { getCurrency } from "./currencies"

export type KeypadKey = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}` | "decimal" | "backspace"

const MAX_DIGIT_COUNT = String(MAX_AMOUNT_MINOR).length

/** Returns `decimalText` after `key`, or unchanged if `currency` has no room for that key. */
export function applyKeypadKey(decimalText: string, key: KeypadKey, currency: string): string {
  if (key === "backspace") return decimalText.slice(0, -1)

  const { exponent } = getCurrency(currency)
  const [integerPart = "", fractionPart] = decimalText.split(".")
  if (key === "decimal") {
    return exponent > 0 && fractionPart === undefined ? `${integerPart || "0"}.` : decimalText
  }
  if (fractionPart !== undefined) {
    return fractionPart.length < exponent ? decimalText + key : decimalText
  }
  if (integerPart === "0") return key
  return integerPart.length < MAX_DIGIT_COUNT - exponent ? decimalText + key : decimalText
}
