import { DAYS_PER_WEEK, getWeekday, parseEpochDay } from "./epochDay"
import { addDaysToIsoDate, addMonthsToIsoDate, countDaysBetween, type IsoDate } from "./isoDate"

const MONTHS_PER_YEAR = 12

export type PeriodUnit = "week" | "month" | "year"

/** Consecutive days, inclusive at both ends. */
export interface Period {
  startDate: IsoDate
  endDate: IsoDate
}

export function getDayPeriod(date: IsoDate): Period {
  return { startDate: date, endDate: date }
}

/** `weekStart` 0 is Sunday. */
export function getWeekPeriod(date: IsoDate, weekStart: number): Period {
  const columnIndex = (getWeekday(parseEpochDay(date)) - weekStart + DAYS_PER_WEEK) % DAYS_PER_WEEK
  const startDate = addDaysToIsoDate(date, -columnIndex)
  return { startDate, endDate: addDaysToIsoDate(startDate, DAYS_PER_WEEK - 1) }
}

export function getMonthPeriod(date: IsoDate): Period {
  const startDate = `${date.slice(0, 7)}-01`
  return { startDate, endDate: addDaysToIsoDate(addMonthsToIsoDate(startDate, 1), -1) }
}

export function getYearPeriod(date: IsoDate): Period {
  return { startDate: `${date.slice(0, 4)}-01-01`, endDate: `${date.slice(0, 4)}-12-31` }
}

export function isInPeriod(date: IsoDate, period: Period): boolean {
  return period.startDate <= date && date <= period.endDate
}

export function addPeriods(date: IsoDate, unit: PeriodUnit, count: number): IsoDate {
  if (unit === "week") return addDaysToIsoDate(date, count * DAYS_PER_WEEK)
  return addMonthsToIsoDate(date, unit === "year" ? count * MONTHS_PER_YEAR : count)
}

export function listPeriodDates({ startDate, endDate }: Period): IsoDate[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1
  return Array.from({ length: dayCount }, (_, index) => addDaysToIsoDate(startDate, index))
}

/** Returns the first day of each month in the year of `date`. */
export function listMonthStartDates(date: IsoDate): IsoDate[] {
  const { startDate } = getYearPeriod(date)
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => addMonthsToIsoDate(startDate, index))
}
