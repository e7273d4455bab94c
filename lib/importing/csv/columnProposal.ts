import { parseWrittenDate } from "@/lib/dates/writtenDate"

import { parseAmountCell } from "./amountCell"
import { findAmountColumns } from "./amountColumns"
import { listUnitCurrencies, parseDirectionWord } from "./cellVocabulary"
import { findNamedColumn, isNamed, type CsvColumn } from "./csvColumns"
import { expandSerialDate } from "./dateCell"
import { findBest, isMajority } from "./ranking"

export type ColumnRole =
  | "date"
  | "description"
  | "amount"
  | "debit"
  | "credit"
  | "direction"
  | "currency"
  | "category"
  | "note"
  | "tags"
  | "status"

export type ColumnsByRole = Partial<Record<ColumnRole, CsvColumn>>

const TEXT_TERMS = ["description", "category", "note", "tags"] as const

function hasDates(column: CsvColumn): boolean {
  const isNamedAsDate = isNamed(column, "date")
  if (!isNamedAsDate && isNamed(column, "amount", "debit", "credit", ...TEXT_TERMS)) return false
  return isMajority(column.values, value =>
    parseWrittenDate(isNamedAsDate ? expandSerialDate(value) : value),
  )
}

export function hasWords(column: CsvColumn): boolean {
  return (
    !hasDates(column) &&
    column.values.some(value => /\p{L}/u.test(value) && !parseAmountCell(value))
  )
}

function findDateColumn(columns: CsvColumn[]): CsvColumn | undefined {
  const column = findBest(columns.filter(hasDates), candidate => [
    candidate.values.length === candidate.cells.length,
    !isNamed(candidate, "valueDate"),
    -(candidate.ranks.date ?? Number.MAX_SAFE_INTEGER),
  ])
  return column ?? findNamedColumn(columns, "date")
}

/** A marker column is only needed where the amounts of expenses are not already negative. */
function findDirectionColumn(columns: CsvColumn[], amountColumn: CsvColumn): CsvColumn | undefined {
  return columns.find(({ cells, values }) => {
    const nonIncomeAmounts = amountColumn.cells.filter(
      (_, index) => parseDirectionWord(cells[index] ?? "") !== "income",
    )
    return (
      isMajority(values, parseDirectionWord) &&
      !isMajority(nonIncomeAmounts, cell => parseAmountCell(cell)?.sign === "-")
    )
  })
}

function countDistinctLetters({ values }: CsvColumn): number {
  return [...new Set(values)].join("").replace(/\P{L}/gu, "").length
}

function findDescriptionColumn(columns: CsvColumn[]): CsvColumn | undefined {
  const namedColumns = columns.filter(
    column => isNamed(column, "description") && !isNamed(column, "secondary"),
  )
  // Some banks put the name of the account under "Description", the same in every row.
  const varyingColumns = namedColumns.filter(
    column => hasWords(column) && new Set(column.values).size > 1,
  )
  const textColumns = columns.filter(hasWords)
  const maxLetterCount = Math.max(...textColumns.map(countDistinctLetters))
  return (
    findNamedColumn(varyingColumns, "description") ??
    findNamedColumn(namedColumns, "description") ??
    textColumns.find(column => countDistinctLetters(column) > maxLetterCount * 0.75)
  )
}

/** Assigns each role to at most one column, by the column's name and by its values. */
export function proposeColumns(allColumns: CsvColumn[]): ColumnsByRole {
  const roles: ColumnsByRole = { date: findDateColumn(allColumns) }
  const nonDateColumns = allColumns.filter(column => !hasDates(column))
  const listUnassigned = (): CsvColumn[] =>
    nonDateColumns.filter(column => !Object.values(roles).includes(column))
  const listMarkerCandidates = (): CsvColumn[] =>
    listUnassigned().filter(column => !isNamed(column, "secondary", ...TEXT_TERMS))

  Object.assign(
    roles,
    findAmountColumns(
      listUnassigned().filter(
        column => isNamed(column, "amount") || !isNamed(column, ...TEXT_TERMS),
      ),
    ),
  )
  roles.direction = roles.amount && findDirectionColumn(listMarkerCandidates(), roles.amount)
  roles.currency = findBest(
    listMarkerCandidates().filter(column =>
      isMajority(
        isNamed(column, "currency") ? column.values : column.cells,
        cell => listUnitCurrencies(cell).length,
      ),
    ),
    column => [-Math.abs(column.index - (roles.amount?.index ?? 0))],
  )
  roles.status = findNamedColumn(listUnassigned(), "status")
  roles.category = findNamedColumn(listUnassigned(), "category")
  roles.tags = findNamedColumn(listUnassigned(), "tags")
  roles.description = findDescriptionColumn(listUnassigned())
  roles.note = findNamedColumn(listUnassigned(), "note")
  return roles
}
