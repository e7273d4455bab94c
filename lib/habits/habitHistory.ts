import type { Recurrence } from "@/lib/database/schema"
import { parseEpochDay, type EpochDay } from "@/lib/dates/epochDay"
import type { IsoDate } from "@/lib/dates/isoDate"
import { createDayRule, listDueDays } from "@/lib/schedules/recurrence"

export interface HabitHistory {
  /** The current schedules. One that is disabled sends no notification, but is still due. */
  schedules: Recurrence[]
  /** Oldest first. */
  snapshots: { replacedOn: IsoDate; recurrences: Recurrence[] }[]
  doneDays: EpochDay[]
}

export interface HabitStatistics {
  currentStreak: number
  bestStreak: number
  /** The scheduled days so far. Today counts once it is done. */
  dueCount: number
  /** How many of those were done. */
  doneCount: number
}

export type DayStatus = "done" | "due" | "missed" | "unscheduled"

export interface HabitDay {
  day: EpochDay
  status: DayStatus
}

/** Returns the due days in the range, ascending, each under the recurrences of its own time. */
function listScheduledDays(
  history: HabitHistory,
  firstDay: EpochDay,
  lastDay: EpochDay,
): EpochDay[] {
  const periods = [
    ...history.snapshots.map(({ replacedOn, recurrences }) => ({
      recurrences,
      endDay: parseEpochDay(replacedOn),
    })),
    { recurrences: history.schedules, endDay: Infinity },
  ]
  return periods.flatMap(({ recurrences, endDay }, index) => {
    const fromDay = Math.max(firstDay, periods[index - 1]?.endDay ?? firstDay)
    const toDay = Math.min(lastDay, endDay - 1)
    const days = recurrences.flatMap(recurrence =>
      listDueDays(createDayRule(recurrence), fromDay, toDay),
    )
    return recurrences.length > 1 ? [...new Set(days)].sort((left, right) => left - right) : days
  })
}

/** Counts scheduled days only, from `firstDay` on. Today breaks no streak until it is over. */
export function calculateHabitStatistics(
  history: HabitHistory,
  today: EpochDay,
  firstDay: EpochDay = -Infinity,
): HabitStatistics {
  const doneDays = new Set(history.doneDays)
  const statistics = { currentStreak: 0, bestStreak: 0, dueCount: 0, doneCount: 0 }
  for (const day of listScheduledDays(history, firstDay, today)) {
    if (doneDays.has(day)) {
      statistics.dueCount++
      statistics.doneCount++
      statistics.currentStreak++
      statistics.bestStreak = Math.max(statistics.bestStreak, statistics.currentStreak)
    } else if (day < today) {
      statistics.dueCount++
      statistics.currentStreak = 0
    }
  }
  return statistics
}

export function listHabitDays(
  history: HabitHistory,
  days: EpochDay[],
  today: EpochDay,
): HabitDay[] {
  const scheduledDays = new Set(listScheduledDays(history, Math.min(...days), Math.max(...days)))

  function getStatus(day: EpochDay): DayStatus {
    if (history.doneDays.includes(day)) return "done"
    if (!scheduledDays.has(day)) return "unscheduled"
    return day < today ? "missed" : "due"
  }

  return days.map(day => ({ day, status: getStatus(day) }))
}

/** A daily habit's streak reads as days; any other as times. */
export function getStreakUnit(schedules: Recurrence[]): "days" | "times" {
  return schedules.some(schedule => schedule.repeat === "daily") ? "days" : "times"
}
