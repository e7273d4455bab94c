import { data as isoCurrencies } from "currency-codes"

import { ValidationError } from "@/lib/errors/validationError"

export interface Currency {
  code: string
  /** The number of decimal digits of the minor unit. */
  exponent: number
}

/** ISO 4217 codes for metals, units of account and testing, in which nobody pays. */
const NON_TENDER_CODES = new Set("XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX".split(" "))

export const CURRENCIES: Currency[] = [
  ...isoCurrencies
    .filter(record => !NON_TENDER_CODES.has(record.code))
    .map(record => ({ code: record.code, exponent: record.digits })),
  // Issued after the list in currency-codes was published.
  { code: "XCG", exponent: 2 },
].sort((left, right) => (left.code < right.code ? -1 : 1))

const CURRENCIES_BY_CODE = new Map(CURRENCIES.map(currency => [currency.code, currency]))

export function isKnownCurrency(code: string): boolean {
  return CURRENCIES_BY_CODE.has(code)
}

export function getCurrency(code: string): Currency {
  const currency = CURRENCIES_BY_CODE.get(code)
  if (!currency) {
    throw new ValidationError("unknownCurrency", `currency ${code} is not in ISO 4217`, { code })
  }
  return currency
}
