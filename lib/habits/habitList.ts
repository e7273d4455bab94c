import type { ReminderOccurrence } from "@/lib/schedules/reminderRepository"

import type { HabitSummary } from "./habitRepository"

const GROUP_ORDER = ["due", "done", "unscheduled"] as const
type TodayStatus = (typeof GROUP_ORDER)[number]

export type HabitListItem = { key: string; isFirstInGroup: boolean } & (
  | { type: "habit"; habit: HabitSummary; status: TodayStatus }
  | { type: "reminder"; occurrence: ReminderOccurrence; isLastInGroup: boolean }
)

export function getTodayStatus(habit: HabitSummary): TodayStatus {
  const status = habit.recentDays.at(-1)?.status
  return status === "done" || status === "due" ? status : "unscheduled"
}

export function calculateProgress(habits: HabitSummary[]): {
  doneCount: number
  totalCount: number
} {
  const statuses = habits.map(getTodayStatus)
  return {
    doneCount: statuses.filter(status => status === "done").length,
    totalCount: statuses.filter(status => status !== "unscheduled").length,
  }
}

/** Returns the rows of the Habits tab: the habits by today's status, then the other reminders. */
export function createHabitListItems(
  habits: HabitSummary[],
  occurrences: ReminderOccurrence[],
): HabitListItem[] {
  const habitItems = GROUP_ORDER.flatMap(status =>
    habits
      .filter(habit => getTodayStatus(habit) === status)
      .map((habit, index): HabitListItem => ({
        type: "habit",
        key: String(habit.memo.key),
        isFirstInGroup: index === 0,
        habit,
        status,
      })),
  )
  const reminderItems = occurrences.map((occurrence, index): HabitListItem => ({
    type: "reminder",
    key: occurrence.reminder.scheduleId,
    isFirstInGroup: index === 0,
    isLastInGroup: index === occurrences.length - 1,
    occurrence,
  }))
  return [...habitItems, ...reminderItems]
}
