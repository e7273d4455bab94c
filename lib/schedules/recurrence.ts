import type { Recurrence, Repeat } from "@/lib/database/schema"
import {
  DAYS_PER_WEEK,
  getDayInMonth,
  getDayOfMonth,
  getWeekday,
  parseEpochDay,
  type EpochDay,
} from "@/lib/dates/epochDay"

const SHORTEST_MONTH_LENGTH = 28

/** A `Recurrence` with its date parsed once. */
export interface DayRule {
  repeat: Repeat
  startDay: EpochDay
  dayOfMonth: number
  weekdays: number[]
}

export function createDayRule({ repeat, startDate, weekdays }: Recurrence): DayRule {
  const startDay = parseEpochDay(startDate)
  return { repeat, startDay, dayOfMonth: getDayOfMonth(startDay), weekdays: weekdays ?? [] }
}

/** True for a monthly rule on a day that some months lack. */
export function isClampedInShortMonths(rule: DayRule): boolean {
  return rule.repeat === "monthly" && rule.dayOfMonth > SHORTEST_MONTH_LENGTH
}

/** Returns the first due day on or after `fromDay`, or Infinity when none is left. */
export function findNextDueDay(rule: DayRule, fromDay: EpochDay): EpochDay {
  const day = Math.max(fromDay, rule.startDay)
  switch (rule.repeat) {
    case "none":
      return day === rule.startDay ? day : Infinity
    case "daily":
      return day
    case "weekly":
      for (let candidate = day; candidate < day + DAYS_PER_WEEK; candidate++) {
        if (rule.weekdays.includes(getWeekday(candidate))) return candidate
      }
      return Infinity
    case "monthly": {
      const candidate = getDayInMonth(day, rule.dayOfMonth)
      return candidate >= day ? candidate : getDayInMonth(day, rule.dayOfMonth, 1)
    }
  }
}

/** Returns the due days from `firstDay` to `lastDay`, and later ones to reach `minimumCount`. */
export function listDueDays(
  rule: DayRule,
  firstDay: EpochDay,
  lastDay: EpochDay,
  minimumCount = 0,
): EpochDay[] {
  const days: EpochDay[] = []
  let day = findNextDueDay(rule, firstDay)
  while (day <= lastDay || (days.length < minimumCount && day !== Infinity)) {
    days.push(day)
    day = findNextDueDay(rule, day + 1)
  }
  return days
}
