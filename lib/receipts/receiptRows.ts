import { findWrittenDate } from "@/lib/dates/writtenDate"
import { parseAmount } from "@/lib/money/amounts"
import { getCurrency } from "@/lib/money/currencies"

import { normalizeAmountNotation } from "./amountNotation"
import { hasKeyword, normalizeLabel } from "./keywords"

/** A row takes the first role whose keyword it has, so "Total tax" is tax. */
const ROLES_BY_PRECEDENCE = [
  "unrelated",
  "change",
  "subtotal",
  "discount",
  "tax",
  "cash",
  "total",
  "adjustment",
  "payment",
] as const

export type RowRole = (typeof ROLES_BY_PRECEDENCE)[number] | "unlabeled"

export interface ReceiptRow {
  role: RowRole
  /** The magnitude of the row's last amount. */
  amountMinor: number
}

// At most eight integer digits, which `parseAmount` accepts in every currency.
const INTEGER_SOURCE = String.raw`(?:[1-9]\d?(?:[.,'’]\d{3}){2}|[1-9]\d{0,2}[.,'’]\d{3}|\d{1,7})`
/** Excludes parts of times, phone numbers and codes, and counts and percentages. */
const WHOLE_AMOUNT_PATTERN = new RegExp(
  String.raw`(?<!\d|\d[.,:/-])${INTEGER_SOURCE}(?!\d|[.,:/-]\d| ?[%点個名])`,
  "g",
)
const CURRENCY_SIGN_PATTERN = /[$¥₩円]/
/** Three words after the last number make a row an advertisement or a notice. */
const SENTENCE_PATTERN = /\d(?: [a-z]+,?){3}\D*$/i

/** Matches ".55" too, but not behind a letter, which is a misread digit. */
export function createDecimalAmountPattern(exponent: number): RegExp {
  return new RegExp(
    String.raw`(?<!\d|\d[.,])(${INTEGER_SOURCE})?(?<![A-Za-z])([.,]) ?(\d{${exponent}})(?!\d|[.,]\d| ?%)`,
    "g",
  )
}

function classifyRow(text: string): RowRole {
  const label = normalizeLabel(text)
  const role = ROLES_BY_PRECEDENCE.find(kind => hasKeyword(label, kind)) ?? "unlabeled"
  const isInclusiveTotal = hasKeyword(label, "total") && hasKeyword(label, "inclusive")
  return isInclusiveTotal && (role === "tax" || role === "discount") ? "total" : role
}

function removeDate(text: string): string {
  const date = findWrittenDate(text)
  return date ? text.slice(0, date.startIndex) + text.slice(date.endIndex) : text
}

/** Returns the function that finds a row's amounts, in the notation that this receipt uses. */
function createAmountFinder(
  rowTexts: string[],
  currency: string,
): (text: string, role: RowRole) => number[] {
  const { exponent } = getCurrency(currency)
  const decimalPattern = createDecimalAmountPattern(exponent)
  if (exponent > 0 && rowTexts.some(text => text.search(decimalPattern) !== -1)) {
    return (text, role) => {
      // In a row of goods, "1 234,50" is a quantity and a price.
      const ungroupedText =
        role === "unlabeled" ? text : text.replace(/(?<= \d{1,3}) (?=\d{3},)/, "")
      return Array.from(
        ungroupedText.matchAll(decimalPattern),
        ([, integerPart = "", , fractionPart]) =>
          parseAmount(`${integerPart.replace(/\D/g, "")}.${fractionPart}`, currency, "."),
      )
    }
  }
  // Without decimals, only a label or a currency sign tells an amount from any other number.
  return (text, role) => {
    if (role === "unlabeled" && !CURRENCY_SIGN_PATTERN.test(text)) return []
    const matches = removeDate(text).match(WHOLE_AMOUNT_PATTERN) ?? []
    return matches.map(match => parseAmount(match.replace(/\D/g, ""), currency, "."))
  }
}

function isBareAmount(text: string): boolean {
  return /^\P{N}{0,4}[\d.,]+\P{N}{0,4}$/u.test(text) && classifyRow(text) === "unlabeled"
}

/** Removes a remark with an amount of its own, as in "Total 33.00 (tax 3.00)". */
function removeTrailingRemark(text: string): string {
  return text.replace(/(?<=\d\d\D{0,4})\(\p{L}[^()]*\d[^()]*\)$/u, "")
}

/** Several tips with a percentage are suggestions, and so is the total below each. */
function excludeSuggestedTips(rowTexts: string[], roles: RowRole[]): RowRole[] {
  const tipIndexes = rowTexts.flatMap((text, index) =>
    roles[index] === "adjustment" && text.includes("%") ? index : [],
  )
  const hasTotalsBelow = tipIndexes.every(index => roles[index + 1] === "total")
  if (tipIndexes.length < 2 || !hasTotalsBelow) return roles
  return roles.map((role, index) =>
    tipIndexes.includes(index) || tipIndexes.includes(index - 1) ? "unrelated" : role,
  )
}

/** Returns the rows that have an amount. `printedTexts` must be in NFKC form. */
export function parseReceiptRows(printedTexts: string[], currency: string): ReceiptRow[] {
  const rowTexts = printedTexts.map(normalizeAmountNotation).map(removeTrailingRemark)
  const findAmounts = createAmountFinder(rowTexts, currency)

  return excludeSuggestedTips(rowTexts, rowTexts.map(classifyRow)).flatMap((role, index) => {
    const [text = "", nextText = ""] = rowTexts.slice(index, index + 2)
    if (role !== "total" && SENTENCE_PATTERN.test(text)) return []
    const ownAmounts = findAmounts(text, role)
    const isAmountBelow = role !== "unlabeled" && ownAmounts.length === 0 && isBareAmount(nextText)
    const amountMinor = (isAmountBelow ? findAmounts(nextText, role) : ownAmounts).at(-1)
    if (amountMinor === undefined) return []
    // Several amounts beside "Total" are the foot of a tax table, or a suggested tip.
    const isTableRow = role === "total" && new Set(ownAmounts).size > 1
    return { role: isTableRow ? "unlabeled" : role, amountMinor }
  })
}
