import type { ReceiptRow, RowRole } from "./receiptRows"

const MAX_SUGGESTION_COUNT = 3
/** An alternative needs more evidence than being a price that is printed twice. */
const MIN_ALTERNATIVE_SCORE = 2

const CANDIDATE_ROLES: RowRole[] = ["total", "payment", "subtotal", "adjustment", "unlabeled"]

function listAmounts(rows: ReceiptRow[], ...roles: RowRole[]): number[] {
  return rows.filter(row => roles.includes(row.role)).map(row => row.amountMinor)
}

function listSums(firstAmounts: number[], secondAmounts: number[]): number[] {
  const nonzeroAmounts = secondAmounts.filter(amount => amount !== 0)
  return firstAmounts.flatMap(first => nonzeroAmounts.map(second => first + second))
}

function listLabeledTotals(rows: ReceiptRow[]): number[] {
  return listAmounts(rows, "total")
}

/** Discounts and rounding come before the payment, and tax summaries after it. */
function listLastTotalBeforePayment(rows: ReceiptRow[]): number[] {
  const firstTotalIndex = rows.findIndex(row => row.role === "total")
  const paymentIndex = rows.findIndex(
    (row, index) => index > firstTotalIndex && ["cash", "payment", "change"].includes(row.role),
  )
  const earlierRows = paymentIndex === -1 ? rows : rows.slice(0, paymentIndex)
  return listLabeledTotals(earlierRows)
    .filter(amount => amount > 0)
    .slice(-1)
}

function listPayments(rows: ReceiptRow[]): number[] {
  const change = listAmounts(rows, "change").find(amount => amount > 0) ?? 0
  return listAmounts(rows, "cash", "payment").map(amount => amount - change)
}

/** Finds each discount, rounding or tip that turns the sum above it into an amount below it. */
function listAdjustments(rows: ReceiptRow[]): { before: number; after: number }[] {
  return rows.flatMap(({ role, amountMinor }, index) => {
    if ((role !== "adjustment" && role !== "discount") || amountMinor === 0) return []
    const before = listAmounts(rows.slice(0, index), "total", "subtotal", "payment").at(-1) ?? 0
    // A minus sign is often misread, so rounding is tried in both directions.
    const results =
      role === "discount" ? [before - amountMinor] : [before - amountMinor, before + amountMinor]
    const after = listAmounts(rows.slice(index + 1), "total", "payment", "adjustment").find(
      amount => results.includes(amount),
    )
    return after === undefined ? [] : { before, after }
  })
}

function listAdjustedTotals(rows: ReceiptRow[]): number[] {
  return listAdjustments(rows).map(adjustment => adjustment.after)
}

function listSupersededTotals(rows: ReceiptRow[]): number[] {
  return listAdjustments(rows).map(adjustment => adjustment.before)
}

function listSubtotalsWithTax(rows: ReceiptRow[]): number[] {
  return listSums(listAmounts(rows, "subtotal", "total"), listAmounts(rows, "tax"))
}

function listRepeatedAmounts(rows: ReceiptRow[]): number[] {
  const amounts = rows.map(row => row.amountMinor)
  return amounts.filter((amount, index) => amounts.indexOf(amount) !== index)
}

function listCandidates(rows: ReceiptRow[]): number[] {
  const hasChange = listAmounts(rows, "change").some(amount => amount > 0)
  const tenderedAmounts = hasChange ? listAmounts(rows, "cash", "payment") : []
  const amounts = listAmounts(rows, ...CANDIDATE_ROLES).filter(
    amount => !tenderedAmounts.includes(amount),
  )
  return [...new Set([...amounts, ...listLabeledTotals(rows), ...listPayments(rows)])].filter(
    amount => amount > 0,
  )
}

/** Below the change come account balances and offers. */
function listAmountsOnlyInFooter(rows: ReceiptRow[]): number[] {
  const changeIndex = rows.findIndex(row => row.role === "change")
  const earlierRows = rows.slice(0, changeIndex + 1)
  if (listLabeledTotals(earlierRows).length === 0) return []
  const earlierAmounts = [...listCandidates(earlierRows), ...listAdjustedTotals(rows)]
  return listCandidates(rows).filter(amount => !earlierAmounts.includes(amount))
}

/** Prefers a labeled total to the cash given, which is larger when the change is unreadable. */
function listLargestCandidate(rows: ReceiptRow[]): number[] {
  const totals = listLabeledTotals(rows)
  const cashAmounts = totals.length > 0 ? listAmounts(rows, "cash") : []
  const amounts = listCandidates(rows).filter(
    amount => totals.includes(amount) || !cashAmounts.includes(amount),
  )
  return [Math.max(...amounts)]
}

/** Each rule adds its weight to the score of the amounts that it lists. */
const RULES = [
  { weight: 4, listMatches: listLabeledTotals },
  { weight: 4, listMatches: listPayments },
  { weight: 3, listMatches: listAdjustedTotals },
  { weight: 2, listMatches: listLastTotalBeforePayment },
  { weight: 2, listMatches: listSubtotalsWithTax },
  { weight: 2, listMatches: listLargestCandidate },
  { weight: 1, listMatches: listRepeatedAmounts },
  { weight: -2, listMatches: listAmountsOnlyInFooter },
  { weight: -4, listMatches: listSupersededTotals },
]

/** Returns up to three likely totals in minor units, the most likely first. */
export function rankTotals(rows: ReceiptRow[]): number[] {
  const votes = RULES.map(({ weight, listMatches }) => ({
    weight,
    amounts: new Set(listMatches(rows)),
  }))
  return listCandidates(rows)
    .map(amount => ({
      amount,
      score: votes.reduce((sum, vote) => sum + (vote.amounts.has(amount) ? vote.weight : 0), 0),
    }))
    .sort((left, right) => right.score - left.score || right.amount - left.amount)
    .filter(({ score }, index) => index === 0 || score >= MIN_ALTERNATIVE_SCORE)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ amount }) => amount)
}
