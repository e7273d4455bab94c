import type { IsoDate } from "./isoDate"
import { DAYS_PER_WEEK } from "./period"

/** A calendar day as its distance from 1970-01-01, for loops that are too long for date strings. */
export type EpochDay = number

const MILLISECONDS_PER_DAY = 86_400_000
const EPOCH_WEEKDAY = 4

export function parseEpochDay(date: IsoDate): EpochDay {
  return Date.parse(date) / MILLISECONDS_PER_DAY
}

export function formatEpochDay(day: EpochDay): IsoDate {
  return new Date(day * MILLISECONDS_PER_DAY).toISOString().slice(0, 10)
}

/** Returns the day of `time` in the phone's current time zone. */
export function getLocalEpochDay(time: number): EpochDay {
  const date = new Date(time)
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MILLISECONDS_PER_DAY
}

/** Returns the instant at which the phone's wall clock shows `minuteOfDay` on `day`. */
export function getLocalTime(day: EpochDay, minuteOfDay: number): number {
  return new Date(1970, 0, 1 + day, 0, minuteOfDay).getTime()
}

/** 0 is Sunday. */
export function getWeekday(day: EpochDay): number {
  return ((day % DAYS_PER_WEEK) + DAYS_PER_WEEK + EPOCH_WEEKDAY) % DAYS_PER_WEEK
}

export function getDayOfMonth(day: EpochDay): number {
  return new Date(day * MILLISECONDS_PER_DAY).getUTCDate()
}

/** Returns `dayOfMonth` in the month `monthOffset` after `day`, or a shorter month's last day. */
export function getDayInMonth(day: EpochDay, dayOfMonth: number, monthOffset = 0): EpochDay {
  const date = new Date(day * MILLISECONDS_PER_DAY)
  const year = date.getUTCFullYear()
  const month = date.getUTCMonth() + monthOffset
  const time = Math.min(Date.UTC(year, month, dayOfMonth), Date.UTC(year, month + 1, 0))
  return time / MILLISECONDS_PER_DAY
}

export function listEpochDays(firstDay: EpochDay, dayCount: number): EpochDay[] {
  return Array.from({ length: dayCount }, (_, index) => firstDay + index)
}

/** Returns the seven weekdays in display order. */
export function listWeekdays(weekStart: number): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => (weekStart + index) % DAYS_PER_WEEK)
}
