import { useTranslation } from "react-i18next"

import { useScheduleFormatter } from "@/components/schedules/useScheduleFormatter"
import { useCurrentMinute } from "@/lib/dates/useCurrentMinute"
import { getTodayStatus } from "@/lib/habits/habitList"
import type { HabitSummary } from "@/lib/habits/habitRepository"
import { findNextFireTime } from "@/lib/schedules/schedule"

/** Returns the habit's schedule in words, or its next time when it is not due today. */
export function useScheduleLabel(habit: HabitSummary): string {
  const { t } = useTranslation()
  const { formatSchedule, formatFireTime } = useScheduleFormatter()
  const now = useCurrentMinute()
  const { schedules } = habit
  if (!schedules[0]) return t("habits.noSchedule")

  const nextTimes = schedules.flatMap(schedule => findNextFireTime(schedule, now) ?? [])
  if (getTodayStatus(habit) === "unscheduled" && nextTimes.length > 0) {
    return t("reminders.next", { time: formatFireTime(Math.min(...nextTimes)) })
  }
  const schedule = formatSchedule(schedules[0])
  return schedules.length > 1
    ? t("habits.moreSchedules", { schedule, count: schedules.length - 1 })
    : schedule
}
