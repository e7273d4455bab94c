import { addDaysToIsoDate, type IsoDate } from "@/lib/dates/isoDate"
import { getMonthPeriod, getYearPeriod } from "@/lib/dates/period"

import { UNBOUNDED_DATE_RANGE, type DateRange } from "./memoFilter"

export const DATE_RANGE_PRESETS = [
  "anyTime",
  "last7Days",
  "last30Days",
  "thisMonth",
  "thisYear",
] as const

type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number]

export function getPresetDateRange(preset: DateRangePreset, today: IsoDate): DateRange {
  switch (preset) {
    case "anyTime":
      return UNBOUNDED_DATE_RANGE
    case "last7Days":
      return { startDate: addDaysToIsoDate(today, -6), endDate: today }
    case "last30Days":
      return { startDate: addDaysToIsoDate(today, -29), endDate: today }
    case "thisMonth":
      return getMonthPeriod(today)
    case "thisYear":
      return getYearPeriod(today)
  }
}

export function findDateRangePreset(
  dateRange: DateRange,
  today: IsoDate,
): DateRangePreset | undefined {
  return DATE_RANGE_PRESETS.find(preset => {
    const { startDate, endDate } = getPresetDateRange(preset, today)
    return startDate === dateRange.startDate && endDate === dateRange.endDate
  })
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
