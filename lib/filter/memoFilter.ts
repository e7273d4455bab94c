import type { Template } from "@/lib/database/schema"
import type { IsoDate } from "@/lib/dates/isoDate"

/** Inclusive at both ends. Null leaves that end open. */
export interface DateRange {
  startDate: IsoDate | null
  endDate: IsoDate | null
}

export interface MemoFilter {
  query: string
  tagIds: string[]
  templates: Template[]
  dateRange: DateRange
  hasAmount: boolean
}

export const UNBOUNDED_DATE_RANGE: DateRange = { startDate: null, endDate: null }

export const EMPTY_FILTER: MemoFilter = {
  query: "",
  tagIds: [],
  templates: [],
  dateRange: UNBOUNDED_DATE_RANGE,
  hasAmount: false,
}

export function isDateRangeBounded(dateRange: DateRange): boolean {
  return dateRange.startDate !== null || dateRange.endDate !== null
}

export function isFilterActive(filter: MemoFilter): boolean {
  return (
    filter.query.trim() !== "" ||
    filter.tagIds.length > 0 ||
    filter.templates.length > 0 ||
    isDateRangeBounded(filter.dateRange) ||
    filter.hasAmount
  )
}

/** Returns `values` without `value` if it is there, and with it otherwise. */
export function toggleValue<Value>(values: Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter(other => other !== value) : [...values, value]
}
