import { parseAmountCell } from "./amountCell"
import { findNamedColumn, isNamed, type CsvColumn } from "./csvColumns"
import { findBest, isMajority } from "./ranking"

export type AmountColumns = Partial<Record<"amount" | "debit" | "credit", CsvColumn>>

const IDENTIFIER_PATTERN = /^(0\d+|\d{10,})$/

/** Ignores separators, which is enough to compare the cells of one file. */
function getSignedDigits(cell: string | undefined): number {
  const amount = parseAmountCell(cell ?? "")
  return amount ? Number(`${amount.sign ?? ""}${amount.digits.replace(/\D/g, "")}`) : 0
}

function hasMoneyNotation(column: CsvColumn): boolean {
  return column.values.some(value => /\D/.test(value))
}

function hasNegativeValue(column: CsvColumn): boolean {
  return column.values.some(value => getSignedDigits(value) < 0)
}

/** A running balance changes by another column's amount from row to row, in either order. */
function isRunningBalance(column: CsvColumn, columns: CsvColumn[]): boolean {
  const otherColumns = columns.filter(other => other !== column)
  return isMajority(column.cells.slice(1), (cell, index) => {
    if (![cell, column.cells[index]].every(getSignedDigits)) return false
    const change = Math.abs(getSignedDigits(cell) - getSignedDigits(column.cells[index]))
    const adjacentCells = otherColumns.flatMap(other => other.cells.slice(index, index + 2))
    return change > 0 && adjacentCells.some(other => Math.abs(getSignedDigits(other)) === change)
  })
}

function areComplementary(left: CsvColumn, right: CsvColumn): boolean {
  const filledCounts = left.cells.map(
    (cell, index) => [cell, right.cells[index]].filter(getSignedDigits).length,
  )
  return (
    [left, right].every(column => column.values.some(getSignedDigits)) &&
    !filledCounts.includes(2) &&
    isMajority(filledCounts, Boolean)
  )
}

/** Counts the rows at which some column changes by `credit` minus `debit`, in either row order. */
function countBalancedRows(debit: CsvColumn, credit: CsvColumn, columns: CsvColumn[]): number {
  const getNet = (index: number): number =>
    getSignedDigits(credit.cells[index]) - getSignedDigits(debit.cells[index])
  const otherColumns = columns.filter(column => column !== debit && column !== credit)
  return otherColumns.flatMap(({ cells }) =>
    cells.slice(1).filter((cell, index) => {
      const change = getSignedDigits(cell) - getSignedDigits(cells[index])
      return change === getNet(index + 1) || change === -getNet(index)
    }),
  ).length
}

function findByName(columns: CsvColumn[]): AmountColumns | undefined {
  const debit = findNamedColumn(
    columns.filter(column => !isNamed(column, "credit")),
    "debit",
  )
  const credit = findNamedColumn(
    columns.filter(column => !isNamed(column, "debit")),
    "credit",
  )
  const hasSplitValues = [debit, credit].some(column => column?.values.length)
  const otherColumns = columns.filter(
    column => column !== debit && column !== credit && column.values.length > 0,
  )
  const amount = findNamedColumn(otherColumns, "amount")
  if (hasSplitValues && ((debit && credit) || !amount)) return { debit, credit }
  return amount && { amount }
}

function findByValues(columns: CsvColumn[]): AmountColumns {
  const candidates = columns.filter(
    column =>
      column.values.some(getSignedDigits) &&
      !isMajority(column.values, value => IDENTIFIER_PATTERN.test(value)) &&
      !isRunningBalance(column, columns),
  )
  const pairs = candidates.flatMap(debit =>
    candidates
      .filter(
        credit => Math.abs(credit.index - debit.index) === 1 && areComplementary(debit, credit),
      )
      .map(credit => ({ debit, credit })),
  )
  const pair = findBest(pairs, ({ debit, credit }) => [
    hasMoneyNotation(debit) && hasMoneyNotation(credit),
    hasNegativeValue(debit),
    countBalancedRows(debit, credit, columns),
  ])
  return (
    pair ?? {
      amount: findBest(candidates, column => [
        hasMoneyNotation(column),
        column.values.length,
        column.values.some(value => /[.,]/.test(value)),
      ]),
    }
  )
}

/** Finds the one signed amount column, or the debit and credit columns. */
export function findAmountColumns(columns: CsvColumn[]): AmountColumns {
  const numericColumns = columns.filter(
    column =>
      !isNamed(column, "balance", "secondary") &&
      (column.values.length === 0 || isMajority(column.values, parseAmountCell)),
  )
  return findByName(numericColumns) ?? findByValues(numericColumns)
}
