import { useTranslation } from "react-i18next"

import { DAYS_PER_WEEK, listWeekdays } from "@/lib/dates/epochDay"
import { createEventTime } from "@/lib/dates/eventTime"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { createDayRule } from "@/lib/schedules/recurrence"
import type { ScheduleTiming } from "@/lib/schedules/schedule"
import { useSettings } from "@/lib/settings/settingsQueries"

interface ScheduleFormatter {
  /** "Tomorrow, 8:00 AM" */
  formatFireTime: (time: number) => string
  /** "Wed, Sat, 8:00 AM" */
  formatSchedule: (schedule: ScheduleTiming) => string
}

export function useScheduleFormatter(): ScheduleFormatter {
  const { t } = useTranslation()
  const { formatDateAndTime, formatTime, formatWeekday } = useFormatter()
  const { weekStart } = useSettings()

  function formatFireTime(time: number): string {
    return formatDateAndTime(createEventTime(time))
  }

  function formatSchedule(schedule: ScheduleTiming): string {
    const { repeat, dayOfMonth, weekdays } = createDayRule(schedule)
    const time = formatTime(schedule.minuteOfDay)
    if (repeat === "none") return formatFireTime(schedule.fireAt)
    if (repeat === "monthly") return t("reminders.rules.monthly", { day: dayOfMonth, time })
    if (repeat === "daily" || weekdays.length === DAYS_PER_WEEK) {
      return t("reminders.rules.daily", { time })
    }
    const names = listWeekdays(weekStart)
      .filter(weekday => weekdays.includes(weekday))
      .map(weekday => formatWeekday(weekday, "weekdayShort"))
    return t("reminders.rules.weekly", { weekdays: names.join(t("common.listSeparator")), time })
  }

  return { formatFireTime, formatSchedule }
}
