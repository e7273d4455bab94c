import { endOfMonth } from "date-fns/endOfMonth"

import { addDaysToIsoDate, toIsoDate, toLocalDate, type IsoDate } from "@/lib/dates/isoDate"

import { UNBOUNDED_DATE_RANGE, type DateRange } from "./memoFilter"

export const DATE_RANGE_PRESETS = [
  "anyTime",
  "last7Days",
  "last30Days",
  "thisMonth",
  "thisYear",
] as const

export function getPresetDateRange(
  preset: (typeof DATE_RANGE_PRESETS)[number],
  today: IsoDate,
): DateRange {
  switch (preset) {
    case "anyTime":
      return UNBOUNDED_DATE_RANGE
    case "last7Days":
      return { startDate: addDaysToIsoDate(today, -6), endDate: today }
    case "last30Days":
      return { startDate: addDaysToIsoDate(today, -29), endDate: today }
    case "thisMonth":
      return {
        startDate: `${today.slice(0, 7)}-01`,
        endDate: toIsoDate(endOfMonth(toLocalDate(today))),
      }
    case "thisYear":
      return { startDate: `${today.slice(0, 4)}-01-01`, endDate: `${today.slice(0, 4)}-12-31` }
  }
}

/** Sets one bound. The other bound follows it where the range would otherwise be inverted. */
export function setDateRangeBound(
  dateRange: DateRange,
  bound: keyof DateRange,
  date: IsoDate,
): DateRange {
  const { startDate, endDate }: DateRange = { ...dateRange, [bound]: date }
  const isInverted = startDate !== null && endDate !== null && startDate > endDate
  return isInverted ? { startDate: date, endDate: date } : { startDate, endDate }
}
