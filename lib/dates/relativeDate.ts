import type { TFunction } from "i18next"

import type { DateFormatter } from "./dateFormatter"
import { countDaysBetween, type IsoDate } from "./isoDate"

interface RelativeDateContext {
  today: IsoDate
  formatDate: DateFormatter["formatDate"]
  t: TFunction
}

/** Returns "Today", "Yesterday", "Tomorrow", or the date, with its year if that is not this one. */
export function formatRelativeDate(date: IsoDate, context: RelativeDateContext): string {
  const { today, formatDate, t } = context
  const dayOffset = countDaysBetween(today, date)
  if (dayOffset === 0) return t("common.today")
  if (dayOffset === -1) return t("common.yesterday")
  if (dayOffset === 1) return t("common.tomorrow")
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4)
  return formatDate(date, isCurrentYear ? "monthDay" : "medium")
}
