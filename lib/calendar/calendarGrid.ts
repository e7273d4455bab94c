import { DAYS_PER_WEEK } from "@/lib/dates/epochDay"
import type { IsoDate } from "@/lib/dates/isoDate"
import {
  addPeriods,
  getMonthPeriod,
  getWeekPeriod,
  isInPeriod,
  listPeriodDates,
  type Period,
} from "@/lib/dates/period"

export const CALENDAR_UNITS = ["month", "week"] as const
export type CalendarUnit = (typeof CALENDAR_UNITS)[number]

/** The month or week that contains `date`. */
export interface CalendarPage {
  date: IsoDate
  unit: CalendarUnit
  weekStart: number
}

export function getPagePeriod({ date, unit, weekStart }: CalendarPage): Period {
  return unit === "week" ? getWeekPeriod(date, weekStart) : getMonthPeriod(date)
}

/** Returns the period of `page`, extended to whole weeks. */
export function getGridPeriod(page: CalendarPage): Period {
  const { startDate, endDate } = getPagePeriod(page)
  return {
    startDate: getWeekPeriod(startDate, page.weekStart).startDate,
    endDate: getWeekPeriod(endDate, page.weekStart).endDate,
  }
}

export function listGridRows(page: CalendarPage): IsoDate[][] {
  const dates = listPeriodDates(getGridPeriod(page))
  return Array.from({ length: dates.length / DAYS_PER_WEEK }, (_, rowIndex) =>
    dates.slice(rowIndex * DAYS_PER_WEEK, (rowIndex + 1) * DAYS_PER_WEEK),
  )
}

/** Returns the date to select `pageOffset` pages from `page`: `today` if that page contains it. */
export function getAdjacentPageDate(
  page: CalendarPage,
  pageOffset: number,
  today: IsoDate,
): IsoDate {
  const date = addPeriods(page.date, page.unit, pageOffset)
  return isInPeriod(today, getPagePeriod({ ...page, date })) ? today : date
}
