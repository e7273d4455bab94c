import Papa from "papaparse"

import { unescapeFormula } from "@/lib/export/formulaEscaping"
import { removeNullCharacters } from "@/lib/text/characters"

export interface CsvRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number
  cells: string[]
}

/** Matches quoted text first, so that only the spaces before an opening quote are dropped. */
const QUOTE_PADDING_PATTERN = /("[^"]*")|(?<=[,;|\t]) +(?=")/g

/** Removes the guards with which exports keep a spreadsheet from reinterpreting a value. */
function cleanCell(cell: string): string {
  const text = removeNullCharacters(cell).replace(/^="(.*)"$/, "$1")
  return unescapeFormula(text).trim().normalize("NFC")
}

/** Splits `text` into its rows that are not blank. */
export function splitCsvRows(text: string, delimiter: string): CsvRow[] {
  const unpaddedText = text.replace(QUOTE_PADDING_PATTERN, "$1")
  const rows: CsvRow[] = []
  let rowNumber = 0
  let startIndex = 0

  function addRow(rawCells: string[]): void {
    const cells = rawCells.map(cleanCell)
    rowNumber += 1
    if (cells.some(Boolean)) rows.push({ rowNumber, cells })
  }

  function addLine(line: string): void {
    const { data, errors } = Papa.parse<string[]>(line, { delimiter })
    addRow(errors.at(-1)?.code === "MissingQuotes" ? line.split(delimiter) : (data[0] ?? []))
  }

  Papa.parse<string[]>(unpaddedText, {
    delimiter,
    newline: "\n",
    step: ({ data, errors, meta }) => {
      if (errors.length === 0) addRow(data)
      // A stray quote would otherwise merge the following lines into one cell.
      else
        unpaddedText.slice(startIndex, meta.cursor).replace(/\n$/, "").split("\n").forEach(addLine)
      startIndex = meta.cursor
    },
  })
  return rows
}
