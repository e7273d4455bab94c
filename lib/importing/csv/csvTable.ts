import { parseWrittenDate } from "@/lib/dates/writtenDate"
import { ValidationError } from "@/lib/errors/validationError"
import { CSV_COLUMN_NAMES } from "@/lib/export/csvExport"

import { parseAmountCell } from "./amountCell"
import { splitCsvRows, type CsvRow } from "./csvRows"
import { rankHeaderName } from "./headerVocabulary"
import { findBest, isMajority } from "./ranking"

export interface CsvTable {
  /** Empty if the file has no header. */
  columnNames: string[]
  rows: CsvRow[]
  /** Rows above the header that have a date and an amount, such as an opening balance. */
  summaryRows: CsvRow[]
}

const DELIMITERS = [",", ";", "\t", "|"]
const SAMPLE_LENGTH = 20_000
const MAX_HEADER_INDEX = 60
/** A date, a description and an amount. A date and a number alone could be any log. */
const MIN_UNNAMED_COLUMN_COUNT = 3

export function isSheafExport({ columnNames }: CsvTable): boolean {
  return columnNames.join() === CSV_COLUMN_NAMES.join()
}

export function isTransactionRow({ cells }: CsvRow): boolean {
  const dateIndex = cells.findIndex(cell => parseWrittenDate(cell))
  return dateIndex >= 0 && cells.some((cell, index) => index !== dateIndex && parseAmountCell(cell))
}

/** Papa Parse's own guess counts fields only, which title rows and decimal commas mislead. */
function chooseDelimiter(text: string): string {
  const delimiter = findBest(DELIMITERS, candidate => {
    const rows = splitCsvRows(text.slice(0, SAMPLE_LENGTH), candidate)
    return [rows.filter(isTransactionRow).length, rows.filter(row => row.cells.length > 1).length]
  })
  return delimiter ?? ","
}

function countKnownNames({ cells }: CsvRow): number {
  return cells.filter(cell => Object.keys(rankHeaderName(cell)).length > 0).length
}

function hasOnlyLabels({ cells }: CsvRow): boolean {
  return (
    cells.filter(Boolean).length > 1 &&
    !cells.some(cell => parseWrittenDate(cell) ?? parseAmountCell(cell))
  )
}

function namesDateAndAmount({ cells }: Pick<CsvRow, "cells">): boolean {
  const terms = cells.flatMap(cell => Object.keys(rankHeaderName(cell)))
  return terms.includes("date") && (terms.includes("amount") || terms.includes("debit"))
}

function findHeaderRow(rows: CsvRow[]): CsvRow | undefined {
  const topRows = rows.slice(0, MAX_HEADER_INDEX)
  const firstRowNumber = topRows.find(isTransactionRow)?.rowNumber ?? Infinity
  // An account summary above the header can resemble a transaction.
  const candidates = topRows
    .filter(hasOnlyLabels)
    .filter(row => row.rowNumber < firstRowNumber || namesDateAndAmount(row))
  return findBest(candidates, row => [
    namesDateAndAmount(row),
    countKnownNames(row),
    row.cells.filter(Boolean).length,
  ])
}

function findTable(fileText: string): CsvTable {
  const text = fileText.replace(/\r\n?/g, "\n")
  const allRows = splitCsvRows(text, chooseDelimiter(text))
  const { cells: columnNames, rowNumber } = findHeaderRow(allRows) ?? { cells: [], rowNumber: 0 }
  const isRepeatedHeader = (row: CsvRow): boolean =>
    row.cells.every((cell, index) => cell === columnNames[index])
  const rows = allRows.filter(row => row.rowNumber > rowNumber && !isRepeatedHeader(row))
  const summaryRows = allRows.filter(row => row.rowNumber < rowNumber && isTransactionRow(row))
  return { columnNames, rows, summaryRows }
}

/** Finds the table in `text`, below any title rows. */
export function parseCsvTable(text: string): CsvTable {
  const table = findTable(text)
  if (table.rows.some(row => row.cells.length > 1)) return table
  throw new ValidationError("csvNoRows", "text has no data row with two or more fields")
}

/** Distinguishes a table of transactions from the text of a note. */
export function isTransactionTable(text: string): boolean {
  const { columnNames, rows } = findTable(text)
  const minColumnCount = namesDateAndAmount({ cells: columnNames }) ? 0 : MIN_UNNAMED_COLUMN_COUNT
  return isMajority(rows, row => row.cells.length >= minColumnCount && isTransactionRow(row))
}
