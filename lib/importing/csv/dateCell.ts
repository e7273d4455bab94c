import { addDaysToIsoDate, countDaysBetween, type IsoDate } from "@/lib/dates/isoDate"
import {
  DATE_ORDERS,
  isAmbiguousDate,
  parseWrittenDate,
  type DateOrder,
} from "@/lib/dates/writtenDate"

import { findBest } from "./ranking"

const SPREADSHEET_EPOCH = "1899-12-30"
/** Day numbers from 1982 to 2064, with an optional fraction for the time of day. */
const SERIAL_DATE_PATTERN = /^[3-5]\d{4}([.,]\d+)?$/
const DAYS_PER_YEAR = 365

/** Turns a spreadsheet's day number into a written date, and returns other text unchanged. */
export function expandSerialDate(cell: string): string {
  return SERIAL_DATE_PATTERN.test(cell)
    ? addDaysToIsoDate(SPREADSHEET_EPOCH, parseInt(cell, 10))
    : cell
}

function countSpannedDays(sortedDates: IsoDate[]): number {
  return countDaysBetween(
    sortedDates[0] ?? SPREADSHEET_EPOCH,
    sortedDates.at(-1) ?? SPREADSHEET_EPOCH,
  )
}

/** Returns the order under which most of `cells` are dates, or null if they do not decide it. */
export function inferDateOrder(cells: string[]): DateOrder | null {
  const writtenDates = [...new Set(cells)].flatMap(cell => parseWrittenDate(cell) ?? [])
  const listDates = (order: DateOrder): IsoDate[] =>
    writtenDates.flatMap(date => date.candidates[order] ?? []).sort()
  const startsWithYear = cells.some(cell => /^\d{4}/.test(cell))
  const bestOrder =
    findBest(DATE_ORDERS, order => [
      listDates(order).length,
      startsWithYear && order === "yearFirst",
    ]) ?? "dayFirst"
  const isTied = (order: DateOrder): boolean =>
    order !== bestOrder && listDates(order).length === listDates(bestOrder).length

  if (isTied("monthFirst") && writtenDates.some(isAmbiguousDate)) return null
  // 27/04/05 and 27/04/20 are valid day first too, but would then lie 15 years apart.
  const excessDayCount =
    countSpannedDays(listDates(bestOrder)) - countSpannedDays(listDates("yearFirst"))
  return isTied("yearFirst") && excessDayCount > DAYS_PER_YEAR ? null : bestOrder
}

/** Returns the cell that best shows the user how the orders differ. */
export function findAmbiguousCell(cells: string[]): string {
  const cell = findBest([...new Set(cells)], candidate => {
    const dates = Object.values(parseWrittenDate(candidate)?.candidates ?? {})
    return [new Set(dates.filter(Boolean)).size]
  })
  return cell ?? ""
}
