import { addHours } from "date-fns/addHours"
import { startOfHour } from "date-fns/startOfHour"

import type { Recurrence, Repeat, schedules } from "@/lib/database/schema"
import {
  formatEpochDay,
  getLocalEpochDay,
  getLocalTime,
  getWeekday,
  parseEpochDay,
  type EpochDay,
} from "@/lib/dates/epochDay"
import { getMinuteOfDay, toIsoDate } from "@/lib/dates/isoDate"
import { ValidationError } from "@/lib/errors/validationError"

import { createDayRule, findNextDueDay } from "./recurrence"

export type Schedule = typeof schedules.$inferSelect

/** What the user chooses, on the local wall clock. */
export interface ScheduleFields extends Recurrence {
  minuteOfDay: number
}

/** A one-off fires at the instant `fireAt`. A repeat follows the wall clock instead. */
export interface ScheduleTiming extends ScheduleFields {
  fireAt: number
}

export function toWallClockFields(date: Date): Pick<ScheduleFields, "startDate" | "minuteOfDay"> {
  return { startDate: toIsoDate(date), minuteOfDay: getMinuteOfDay(date) }
}

/** Returns the fields of a stored schedule as they read in the phone's current time zone. */
export function toScheduleFields(schedule: ScheduleTiming): ScheduleFields {
  const { repeat, weekdays, startDate, minuteOfDay, fireAt } = schedule
  return repeat === "none"
    ? { repeat, weekdays, ...toWallClockFields(new Date(fireAt)) }
    : { repeat, weekdays, startDate, minuteOfDay }
}

/** Returns the fields that a new schedule starts with: the next full hour. */
export function createInitialScheduleFields(repeat: "none" | "daily", now: number): ScheduleFields {
  return { repeat, weekdays: null, ...toWallClockFields(addHours(startOfHour(now), 1)) }
}

/** Returns today if `minuteOfDay` is still ahead, else tomorrow. */
export function getEarliestFireDay(minuteOfDay: number, now: number): EpochDay {
  const today = getLocalEpochDay(now)
  return getLocalTime(today, minuteOfDay) > now ? today : today + 1
}

/** Switches to `repeat`, which starts no earlier than now. */
export function changeRepeat(fields: ScheduleFields, repeat: Repeat, now: number): ScheduleFields {
  if (repeat === fields.repeat) return fields
  const earliestDay =
    repeat === "none" ? getEarliestFireDay(fields.minuteOfDay, now) : getLocalEpochDay(now)
  const startDay = Math.max(parseEpochDay(fields.startDate), earliestDay)
  return {
    repeat,
    weekdays: repeat === "weekly" ? [getWeekday(startDay)] : null,
    startDate: formatEpochDay(startDay),
    minuteOfDay: fields.minuteOfDay,
  }
}

export function areScheduleFieldsEqual(left: ScheduleFields, right: ScheduleFields): boolean {
  return (
    left.repeat === right.repeat &&
    left.startDate === right.startDate &&
    left.minuteOfDay === right.minuteOfDay &&
    left.weekdays?.join() === right.weekdays?.join()
  )
}

export function getStartTime({ startDate, minuteOfDay }: ScheduleFields): number {
  return getLocalTime(parseEpochDay(startDate), minuteOfDay)
}

/** Returns the reason that `fields` cannot be set at `now`, or null. */
export function findScheduleError(fields: ScheduleFields, now: number): ValidationError | null {
  const fireAt = getStartTime(fields)
  if (fields.repeat === "none" && fireAt <= now) {
    return new ValidationError("scheduleInPast", `fireAt ${fireAt} is not after now ${now}`)
  }
  if (fields.repeat === "weekly" && !fields.weekdays?.length) {
    return new ValidationError("weekdayRequired", "weekdays is empty while repeat is weekly")
  }
  return null
}

/** Returns the first occurrence after `now`, or null. `skipsToday` is for a habit that is done. */
export function findNextFireTime(
  schedule: ScheduleTiming,
  now: number,
  skipsToday = false,
): number | null {
  const today = getLocalEpochDay(now)
  if (schedule.repeat === "none") {
    const isSkipped = skipsToday && getLocalEpochDay(schedule.fireAt) === today
    return schedule.fireAt > now && !isSkipped ? schedule.fireAt : null
  }
  const fromDay = skipsToday ? today + 1 : getEarliestFireDay(schedule.minuteOfDay, now)
  const day = findNextDueDay(createDayRule(schedule), fromDay)
  return day === Infinity ? null : getLocalTime(day, schedule.minuteOfDay)
}
