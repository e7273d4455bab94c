import { MAX_AMOUNT_MINOR, type Direction } from "@/lib/database/schema"
import { ValidationError } from "@/lib/errors/validationError"

import { getCurrency } from "./currencies"

/** A signed quantity of one currency. */
export interface Money {
  currency: string
  amountMinor: number
}

/** Plain digits, or groups that end in three digits, which includes the Indian 12,34,567. */
const INTEGER_PART_PATTERN = /^(\d*|[1-9]\d{0,2}([ .,'’]\d{2,3})*[ .,'’]\d{3})$/

/** Converts unsigned decimal text to minor units without passing through a fractional number. */
export function parseAmount(text: string, currency: string, decimalSeparator: string): number {
  const { exponent } = getCurrency(currency)
  const parts = text.normalize("NFKC").trim().split(decimalSeparator)
  const [integerPart = "", fractionPart = ""] = parts

  const isNumeric =
    parts.length <= 2 &&
    INTEGER_PART_PATTERN.test(integerPart) &&
    /^\d*$/.test(fractionPart) &&
    integerPart + fractionPart !== ""
  if (!isNumeric) {
    throw new ValidationError("amountInvalid", `text "${text}" is not a decimal number`)
  }
  if (/[1-9]/.test(fractionPart.slice(exponent))) {
    const message = `text "${text}" has more than ${exponent} decimals for currency ${currency}`
    throw new ValidationError("amountTooPrecise", message, { currency })
  }

  const minorDigits = fractionPart.slice(0, exponent).padEnd(exponent, "0")
  const amountMinor = Number(integerPart.replace(/\D/g, "") + minorDigits)
  assertAmountWithinLimit(amountMinor)
  return amountMinor
}

function assertAmountWithinLimit(amountMinor: number): void {
  if (amountMinor > MAX_AMOUNT_MINOR) {
    const message = `amountMinor ${amountMinor} exceeds ${MAX_AMOUNT_MINOR}`
    throw new ValidationError("amountTooLarge", message)
  }
}

export function assertStorableAmount(amountMinor: number): void {
  if (!Number.isInteger(amountMinor) || amountMinor <= 0) {
    const message = `amountMinor ${amountMinor} is not a positive integer`
    throw new ValidationError("amountNotPositive", message)
  }
  assertAmountWithinLimit(amountMinor)
}

/** Returns the magnitude of `money` as plain decimal text with a point, such as "3456.70". */
export function toDecimalText({ amountMinor, currency }: Money): string {
  const { exponent } = getCurrency(currency)
  const digits = String(Math.abs(amountMinor)).padStart(exponent + 1, "0")
  return exponent === 0 ? digits : `${digits.slice(0, -exponent)}.${digits.slice(-exponent)}`
}

export function toSignedMoney(entry: Money & { direction: Direction }): Money {
  const sign = entry.direction === "income" ? 1 : -1
  return { currency: entry.currency, amountMinor: sign * entry.amountMinor }
}

/** Adds up `amounts` per currency, with `firstCurrency` first and the rest by code. */
export function sumByCurrency(amounts: Money[], firstCurrency: string): Money[] {
  const totals = new Map<string, number>()
  for (const { currency, amountMinor } of amounts) {
    totals.set(currency, (totals.get(currency) ?? 0) + amountMinor)
  }
  const getSortKey = (money: Money): string =>
    money.currency === firstCurrency ? "" : money.currency
  return Array.from(totals, ([currency, amountMinor]) => ({ currency, amountMinor })).sort(
    (left, right) => (getSortKey(left) < getSortKey(right) ? -1 : 1),
  )
}
