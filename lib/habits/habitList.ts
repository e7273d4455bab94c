import type { ReminderAgenda, ReminderOccurrence } from "@/lib/schedules/reminderRepository"

import type { HabitSummary } from "./habitRepository"

const HABIT_GROUPS = ["due", "done", "unscheduled"] as const
const REMINDER_GROUPS = ["upcoming", "past"] as const
type TodayStatus = (typeof HABIT_GROUPS)[number]

export type HabitListItem = { key: string; isFirstInGroup: boolean } & (
  | { type: "habit"; habit: HabitSummary; status: TodayStatus }
  | {
      type: "reminder"
      occurrence: ReminderOccurrence
      group: keyof ReminderAgenda
      isLastInGroup: boolean
    }
)

export function getTodayStatus(habit: HabitSummary): TodayStatus {
  const status = habit.recentDays.at(-1)?.status
  return status === "done" || status === "due" ? status : "unscheduled"
}

export function calculateTodayProgress(habits: HabitSummary[]): {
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
  agenda: ReminderAgenda,
): HabitListItem[] {
  const habitItems = HABIT_GROUPS.flatMap(status =>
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
  const reminderItems = REMINDER_GROUPS.flatMap(group =>
    agenda[group].map((occurrence, index): HabitListItem => ({
      type: "reminder",
      key: occurrence.reminder.scheduleId,
      isFirstInGroup: index === 0,
      isLastInGroup: index === agenda[group].length - 1,
      occurrence,
      group,
    })),
  )
  return [...habitItems, ...reminderItems]
}
