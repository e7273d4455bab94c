import { getCurrency } from "@/lib/money/currencies"

import { createDecimalAmountPattern } from "./receiptRows"

/** Only these codes count, because many others are words on receipts, such as CUP, TOP and BHD. */
const CODE_PATTERN =
  /\b(AED|AUD|BRL|CAD|CHF|CLP|CNY|CZK|DKK|EUR|GBP|HKD|HUF|IDR|INR|ISK|JPY|KRW|KWD|MXN|MYR|NOK|NZD|PLN|SEK|SGD|THB|USD|VND)\b/g

/** The currencies that use each sign. The first applies unless the user's own is among them. */
const CURRENCY_SIGNS: { pattern: RegExp; currencies: string[] }[] = [
  { pattern: /€|\bEUROS?\b/gi, currencies: ["EUR"] },
  { pattern: /£ ?\d/g, currencies: ["GBP"] },
  { pattern: /円|[ぁ-ヿ]{2,}/g, currencies: ["JPY"] },
  { pattern: /¥ ?\d/g, currencies: ["JPY", "CNY"] },
  { pattern: /₩|\d원/g, currencies: ["KRW"] },
  { pattern: /₹/g, currencies: ["INR"] },
  { pattern: /\bRM(?![A-Z])/g, currencies: ["MYR"] },
  {
    pattern: /\$ ?\d|\d ?\$/g,
    currencies: [
      "USD",
      "ARS",
      "AUD",
      "BRL",
      "CAD",
      "CLP",
      "COP",
      "HKD",
      "MXN",
      "NZD",
      "SGD",
      "TWD",
      "UYU",
    ],
  },
]

function findMarkedCurrency(text: string, defaultCurrency: string): string | undefined {
  const codes = text.match(CODE_PATTERN) ?? []
  const signCurrencies = CURRENCY_SIGNS.flatMap(({ pattern, currencies }) => {
    const currency = [...codes, defaultCurrency, ...currencies].find(code =>
      currencies.includes(code),
    )
    return (text.match(pattern) ?? []).flatMap(() => currency ?? [])
  })
  const mentions = Object.values(Object.groupBy([...codes, ...signCurrencies], code => code))
  return mentions.sort((left = [], right = []) => right.length - left.length)[0]?.[0]
}

/** Returns the currency that the receipt mentions most, else one that fits its amounts. */
export function detectCurrency(text: string, defaultCurrency: string): string {
  const markedCurrency = findMarkedCurrency(text, defaultCurrency)
  if (markedCurrency) return markedCurrency

  const centAmounts = [...text.matchAll(createDecimalAmountPattern(2))]
  if (centAmounts.length < 2 || getCurrency(defaultCurrency).exponent === 2) return defaultCurrency
  return centAmounts[0]?.[2] === "," ? "EUR" : "USD"
}
