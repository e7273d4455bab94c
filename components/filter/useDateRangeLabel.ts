import { useTranslation } from "react-i18next"

import { useCurrentDate } from "@/lib/dates/todayContext"
import { findDateRangePreset } from "@/lib/filter/dateRanges"
import type { DateRange } from "@/lib/filter/memoFilter"
import { useFormatter } from "@/lib/i18n/formatterContext"

export function useDateRangeLabel(dateRange: DateRange): string {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const preset = findDateRangePreset(dateRange, useCurrentDate())
  if (preset) return t(`filter.presets.${preset}`)

  const { startDate, endDate } = dateRange
  const start = startDate && formatDate(startDate, "medium")
  const end = endDate && formatDate(endDate, "medium")

  if (start && end) return start === end ? start : t("filter.dateRange", { start, end })
  if (start) return t("filter.fromDate", { date: start })
  if (end) return t("filter.untilDate", { date: end })
  return t("filter.presets.anyTime")
}
