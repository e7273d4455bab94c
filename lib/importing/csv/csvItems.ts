import Papa from "papaparse"

import type { Direction } from "@/lib/database/schema"
import type { EventTime } from "@/lib/dates/eventTime"
import { parseWrittenTime } from "@/lib/dates/writtenTime"
import { ValidationError } from "@/lib/errors/validationError"
import { CSV_COLUMN_NAMES } from "@/lib/export/csvExport"
import { splitExportedTagPath } from "@/lib/export/tagPaths"
import { assertStorableAmount, parseAmount, toSignedMoney, type Money } from "@/lib/money/amounts"
import { getCurrency } from "@/lib/money/currencies"

import { parseAmountCell, type AmountCell } from "./amountCell"
import { isFailedStatus, listUnitCurrencies, parseDirectionWord } from "./cellVocabulary"
import type { ColumnRole } from "./columnProposal"
import { isBlankCell } from "./csvColumns"
import { chooseCurrency, listDetailColumns, type CompleteCsvMapping } from "./csvMapping"
import { isSheafExport, type CsvTable } from "./csvTable"
import { expandSerialDate } from "./dateCell"
import { createItemName, toMoneyEntryAmount, toSkippedItem, type ImportItem } from "../importItem"
import { createImportKeyFactory } from "../importKey"

const AMOUNT_ROLES = ["amount", "debit", "credit"] as const

interface MappedRow {
  mapping: CompleteCsvMapping
  getCell: (role: ColumnRole) => string
}

function readEventTime({ mapping, getCell }: MappedRow): EventTime {
  const value = getCell("date")
  if (value === "") throw new ValidationError("csvDateMissing", "the date cell is empty")
  const eventTime = parseWrittenTime(expandSerialDate(value), mapping.dateOrder)
  if (eventTime) return eventTime
  throw new ValidationError(
    "importDateInvalid",
    `value "${value}" is not a ${mapping.dateOrder} date`,
    { value: createItemName(value) },
  )
}

function readDirection(
  { mapping, getCell }: MappedRow,
  role: ColumnRole,
  amount: AmountCell,
): Direction {
  const isNegative = amount.sign === "-"
  if (role === "credit") return isNegative ? "expense" : "income"
  if (role === "debit") return isNegative === mapping.areDebitsNegative ? "expense" : "income"

  const value = getCell("direction")
  const markedDirection = amount.direction ?? parseDirectionWord(value)
  if (!markedDirection && !isBlankCell(value)) {
    throw new ValidationError("csvDirectionUnknown", `value "${value}" is not a direction`, {
      value,
    })
  }
  const isPositiveExpense = mapping.positiveDirection === "expense"
  // Among positive expenses, a negative one is a refund.
  if (isPositiveExpense && isNegative) return "income"
  return markedDirection ?? (isPositiveExpense || isNegative ? "expense" : "income")
}

function readCurrency({ mapping, getCell }: MappedRow, amounts: AmountCell[]): string {
  const unit = getCell("currency")
  if (isBlankCell(unit))
    return chooseCurrency(
      amounts.flatMap(amount => amount.currencies),
      mapping.currency,
    )
  const candidates = listUnitCurrencies(unit)
  return candidates.length > 0
    ? chooseCurrency(candidates, mapping.currency)
    : getCurrency(unit).code
}

function readSignedMoney(row: MappedRow): Money {
  const amounts = AMOUNT_ROLES.filter(role => !isBlankCell(row.getCell(role))).map(role => {
    const value = row.getCell(role)
    const amount = parseAmountCell(value)
    if (amount) return { ...amount, role }
    throw new ValidationError("csvAmountInvalid", `value "${value}" is not an amount`, {
      value: createItemName(value),
    })
  })
  const currency = readCurrency(row, amounts)
  let netMinor = 0
  for (const amount of amounts) {
    const amountMinor = parseAmount(amount.digits, currency, row.mapping.decimalSeparator)
    netMinor += toSignedMoney({
      amountMinor,
      currency,
      direction: readDirection(row, amount.role, amount),
    }).amountMinor
  }
  if (netMinor === 0) throw new ValidationError("csvAmountMissing", "the amount is empty or zero")
  assertStorableAmount(Math.abs(netMinor))
  return { amountMinor: netMinor, currency }
}

/** An unquoted "1,234.50" spills into the next field, and would otherwise be read as 1. */
function assertAmountIsWhole(
  table: CsvTable,
  { roles }: CompleteCsvMapping,
  cells: string[],
): void {
  const columnCount = table.columnNames.length
  if (columnCount === 0 || cells.length <= columnCount) return
  const indexes = AMOUNT_ROLES.flatMap(role => roles[role]?.index ?? [])
  if (
    indexes.some(index => /^\D*\d{1,3},\d{2,3}(\D|$)/.test(cells.slice(index, index + 2).join()))
  ) {
    throw new ValidationError(
      "csvTooManyFields",
      `the row has ${cells.length} fields; the header has ${columnCount}`,
    )
  }
}

function parseTagsCell(cell: string): string[][] {
  const tags = Papa.parse<string[]>(cell, { delimiter: "," }).data.flat()
  return tags.map(splitExportedTagPath)
}

/** Banks pad the parts of a description to a fixed width. */
function removePadding(text: string): string {
  return text.replace(/ {3,}/g, " ")
}

function createRowName(cells: string[]): string {
  return createItemName(cells.filter(Boolean).join(" · "))
}

/** Yields an Income/Expense memo for each row of `table`, or the reason why it is skipped. */
export function* readCsvItems(table: CsvTable, mapping: CompleteCsvMapping): Generator<ImportItem> {
  const createImportKey = createImportKeyFactory()
  const isExport = isSheafExport(table)
  const detailColumns = listDetailColumns(mapping)

  function readRow(cells: string[]): ImportItem {
    const getCell = (role: ColumnRole): string => cells[mapping.roles[role]?.index ?? -1] ?? ""
    const status = getCell("status")
    if (isFailedStatus(status)) {
      throw new ValidationError("csvNotCompleted", `status "${status}" marks a failed payment`, {
        value: status,
      })
    }
    assertAmountIsWhole(table, mapping, cells)
    const eventTime = readEventTime({ mapping, getCell })
    const amount = toMoneyEntryAmount(readSignedMoney({ mapping, getCell }))
    const [title = "", ...details] = new Set(
      [getCell("description"), ...detailColumns.map(column => cells[column.index] ?? "")].map(
        text => (isExport ? text : removePadding(text)),
      ),
    )
    return {
      format: "csv",
      // The cells, not their interpretation: a corrected mapping must not import a row twice.
      importKey: createImportKey("csv", cells.filter(Boolean)),
      exportedId: isExport ? cells[CSV_COLUMN_NAMES.indexOf("ID")] : undefined,
      template: "finance",
      title,
      content: details.filter(Boolean).join("\n"),
      eventTime,
      tagPaths: parseTagsCell(getCell("tags")),
      attachments: [],
      moneyEntries: [
        { ...amount, category: getCell("category"), note: getCell("note"), customDate: null },
      ],
    }
  }

  for (const { cells, rowNumber } of table.rows) {
    try {
      yield readRow(cells)
    } catch (error) {
      yield { ...toSkippedItem(createRowName(cells), error), rowNumber }
    }
  }
  for (const { cells, rowNumber } of table.summaryRows) {
    yield { name: createRowName(cells), rowNumber, code: "csvAboveHeader" }
  }
}
