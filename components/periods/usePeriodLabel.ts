import type { IsoDate } from "@/lib/dates/isoDate"
import type { PeriodUnit } from "@/lib/dates/period"
import { useFormatter } from "@/lib/i18n/formatterContext"

/** Returns a function that names the period of a date. A week takes the name of its month. */
export function usePeriodLabel(unit: PeriodUnit): (date: IsoDate) => string {
  const { formatDate } = useFormatter()
  return date => formatDate(date, unit === "year" ? "year" : "monthYear")
}
