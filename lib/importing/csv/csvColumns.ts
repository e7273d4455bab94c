import { isTransactionRow, type CsvTable } from "./csvTable"
import { rankHeaderName, type HeaderRanks, type HeaderTerm } from "./headerVocabulary"
import { findBest } from "./ranking"

const SAMPLE_ROW_COUNT = 200

export interface CsvColumn {
  index: number
  name: string
  ranks: HeaderRanks
  /** One for each sampled row. */
  cells: string[]
  /** The sampled cells that are not blank. */
  values: string[]
}

/** Banks fill an unused amount cell with a dash. */
export function isBlankCell(cell: string): boolean {
  return /^[-–—]*$/.test(cell)
}

/** Describes each column by its name and its cells in the first transactions. */
export function sampleColumns({ columnNames, rows }: CsvTable): CsvColumn[] {
  const leadingRows = rows.slice(0, SAMPLE_ROW_COUNT)
  const transactionRows = leadingRows.filter(isTransactionRow)
  const sampleRows = transactionRows.length > 0 ? transactionRows : leadingRows
  const columnCount = Math.max(columnNames.length, ...sampleRows.map(row => row.cells.length))
  return Array.from({ length: columnCount }, (_, index) => {
    const name = columnNames[index] ?? ""
    const cells = sampleRows.map(row => row.cells[index] ?? "")
    return {
      index,
      name,
      ranks: rankHeaderName(name),
      cells,
      values: cells.filter(cell => !isBlankCell(cell)),
    }
  })
}

export function isNamed(column: CsvColumn, ...terms: HeaderTerm[]): boolean {
  return terms.some(term => term in column.ranks)
}

export function findNamedColumn(columns: CsvColumn[], term: HeaderTerm): CsvColumn | undefined {
  return findBest(
    columns.filter(column => isNamed(column, term)),
    ({ ranks, values }) => [values.length > 0, -(ranks[term] ?? 0)],
  )
}

/** Lists the cells of `column` in every row of `table`, not only in the sample. */
export function listAllCells(table: CsvTable, column: CsvColumn | undefined): string[] {
  return column ? table.rows.map(row => row.cells[column.index] ?? "") : []
}
