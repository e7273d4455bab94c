import type { Direction } from "@/lib/database/schema"
import type { DateOrder } from "@/lib/dates/writtenDate"
import { getCurrency } from "@/lib/money/currencies"

import {
  DECIMAL_SEPARATORS,
  inferDecimalSeparator,
  parseAmountCell,
  type AmountCell,
  type DecimalSeparator,
} from "./amountCell"
import { isCardRepayment, listUnitCurrencies } from "./cellVocabulary"
import { hasWords, proposeColumns, type ColumnRole, type ColumnsByRole } from "./columnProposal"
import { isNamed, listAllCells, sampleColumns, type CsvColumn } from "./csvColumns"
import { isSheafExport, type CsvTable } from "./csvTable"
import { inferDateOrder } from "./dateCell"
import { findBest, isMajority } from "./ranking"

export interface CsvMapping {
  columns: CsvColumn[]
  roles: ColumnsByRole
  /** Null until the user answers, if the dates are ambiguous. */
  dateOrder: DateOrder | null
  /** Null until the user answers, if every separator could also group thousands. */
  decimalSeparator: DecimalSeparator | null
  /** What an amount without a minus sign is. */
  positiveDirection: Direction
  /** The usual sign in the debit column. A debit with the other sign is a refund. */
  areDebitsNegative: boolean
  /** Applies to rows that name no currency. */
  currency: string
}

export type CompleteCsvMapping = CsvMapping & {
  dateOrder: DateOrder
  decimalSeparator: DecimalSeparator
}

export function isCompleteMapping(mapping: CsvMapping): mapping is CompleteCsvMapping {
  const { roles, dateOrder, decimalSeparator } = mapping
  return Boolean(roles.date && listAmountColumns(roles).length > 0 && dateOrder && decimalSeparator)
}

/** Resolves a shared symbol such as "$" in favor of `defaultCurrency`. */
export function chooseCurrency(candidates: string[], defaultCurrency: string): string {
  return candidates.includes(defaultCurrency) ? defaultCurrency : (candidates[0] ?? defaultCurrency)
}

/** Lists the unassigned columns whose text describes a transaction, and so becomes Content. */
export function listDetailColumns({ columns, roles }: CsvMapping): CsvColumn[] {
  return columns
    .filter(column => !Object.values(roles).includes(column) && hasWords(column))
    .filter(column => column.name === "" || isNamed(column, "description", "note"))
}

function listAmountColumns({ amount, debit, credit }: ColumnsByRole): CsvColumn[] {
  return [amount, debit, credit].filter(column => column !== undefined)
}

function chooseDecimalSeparator(amounts: AmountCell[], currency: string): DecimalSeparator | null {
  const votes = amounts.flatMap(amount => inferDecimalSeparator(amount.digits) ?? [])
  if (votes.length > 0) {
    return (
      findBest(DECIMAL_SEPARATORS, separator => [
        votes.filter(vote => vote === separator).length,
      ]) ?? null
    )
  }
  const ambiguousAmount = amounts.find(amount => /[.,]/.test(amount.digits))
  if (!ambiguousAmount) return "."
  if (getCurrency(chooseCurrency(ambiguousAmount.currencies, currency)).exponent > 0) return null
  return ambiguousAmount.digits.includes(",") ? "." : ","
}

/** A card statement with a negative repayment lists its purchases as positive amounts. */
function hasNegativeRepayment(table: CsvTable, { amount }: ColumnsByRole): boolean {
  const amountCells = listAllCells(table, amount)
  const isNegative = (cell = ""): boolean => parseAmountCell(cell)?.sign === "-"
  return (
    table.rows.some(
      (row, index) => row.cells.some(isCardRepayment) && isNegative(amountCells[index]),
    ) && !isMajority(amountCells, isNegative)
  )
}

function inferAmountNotation(
  table: CsvTable,
  { columns, roles, currency: defaultCurrency }: Pick<CsvMapping, "columns" | "roles" | "currency">,
): Omit<CsvMapping, "columns" | "roles" | "dateOrder"> {
  const amountColumns = listAmountColumns(roles)
  const amounts = amountColumns
    .flatMap(column => listAllCells(table, column))
    .flatMap(cell => parseAmountCell(cell) ?? [])
  const headerUnits = amountColumns.flatMap(
    column => column.name.match(/\b[A-Z]{3}\b|[A-Z]*\p{Sc}|円/gu) ?? [],
  )
  const currency = chooseCurrency(headerUnits.flatMap(listUnitCurrencies), defaultCurrency)
  const rowCurrencies = [...new Set(listAllCells(table, roles.currency))].map(unit =>
    chooseCurrency(listUnitCurrencies(unit), currency),
  )
  const finestCurrency = findBest(rowCurrencies, code => [getCurrency(code).exponent]) ?? currency

  // A list without signs or a balance comes from an expense app, not from an account.
  const isSigned =
    isSheafExport(table) ||
    amounts.some(amount => amount.sign) ||
    columns.some(column => isNamed(column, "balance"))
  const hasIncomeMarkers =
    roles.direction !== undefined ||
    hasNegativeRepayment(table, roles) ||
    amounts.some(amount => amount.direction === "income")
  const debits = roles.debit?.values.flatMap(value => parseAmountCell(value) ?? []) ?? []
  return {
    currency,
    areDebitsNegative: isMajority(
      debits.filter(debit => !debit.isZero),
      debit => debit.sign === "-",
    ),
    decimalSeparator: chooseDecimalSeparator(amounts, finestCurrency),
    positiveDirection: isSigned && !hasIncomeMarkers ? "income" : "expense",
  }
}

export function proposeMapping(table: CsvTable, currency: string): CsvMapping {
  const columns = sampleColumns(table)
  const roles = proposeColumns(columns)
  return {
    columns,
    roles,
    dateOrder: inferDateOrder(listAllCells(table, roles.date)),
    ...inferAmountNotation(table, { columns, roles, currency }),
  }
}

/** Gives `role` to `column`, and infers again what depends on that role. */
export function assignColumn(
  table: CsvTable,
  mapping: CsvMapping,
  role: ColumnRole,
  column: CsvColumn | undefined,
): CsvMapping {
  const roles = { ...mapping.roles, [role]: column }
  if (role === "date")
    return { ...mapping, roles, dateOrder: inferDateOrder(listAllCells(table, column)) }
  if (!["amount", "debit", "credit", "direction"].includes(role)) return { ...mapping, roles }

  // One signed column and a pair of debit and credit columns exclude each other.
  if (column && role === "amount") roles.debit = roles.credit = undefined
  if (column && (role === "debit" || role === "credit")) roles.amount = roles.direction = undefined
  return { ...mapping, roles, ...inferAmountNotation(table, { ...mapping, roles }) }
}
