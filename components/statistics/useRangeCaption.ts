import { useTranslation } from "react-i18next"

import { useDateRangeLabel } from "@/components/filter/useDateRangeLabel"
import { getMonthPeriod, getYearPeriod, type Period } from "@/lib/dates/period"
import type { DateRange } from "@/lib/filter/memoFilter"
import { useFormatter } from "@/lib/i18n/formatterContext"

/** Names the range that a total covers: all time, a whole month or year, or its dates. */
export function useRangeCaption(dateRange: DateRange): string {
  const { startDate, endDate } = dateRange
  const { t } = useTranslation()
  const { formatDateHeading } = useFormatter()
  const datesLabel = useDateRangeLabel(dateRange)
  const equalsRange = (period: Period): boolean =>
    period.startDate === startDate && period.endDate === endDate

  if (startDate === null) return endDate === null ? t("statistics.allTime") : datesLabel
  if (equalsRange(getMonthPeriod(startDate))) return formatDateHeading(startDate, "monthYear")
  if (equalsRange(getYearPeriod(startDate))) return formatDateHeading(startDate, "year")
  return datesLabel
}
