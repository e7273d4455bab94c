import { millisecondsInDay } from "date-fns/constants"

/** A calendar day as its distance from 1970-01-01. All day arithmetic is done on it. */
export type EpochDay = number

export const DAYS_PER_WEEK = 7
const EPOCH_WEEKDAY = 4

export function parseEpochDay(isoDate: string): EpochDay {
  // A date without a time parses as UTC, where all days have the same length.
  return Date.parse(isoDate) / millisecondsInDay
}

export function formatEpochDay(day: EpochDay): string {
  return new Date(day * millisecondsInDay).toISOString().slice(0, 10)
}

/** Returns the day of `time` in the phone's current time zone. */
export function getLocalEpochDay(time: number): EpochDay {
  const date = new Date(time)
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / millisecondsInDay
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
  return new Date(day * millisecondsInDay).getUTCDate()
}

/** Returns `dayOfMonth` in the month `monthOffset` after `day`, or a shorter month's last day. */
export function getDayInMonth(day: EpochDay, dayOfMonth: number, monthOffset = 0): EpochDay {
  const date = new Date(day * millisecondsInDay)
  // Day 0 of a month is the last day of the month before it.
  date.setUTCMonth(date.getUTCMonth() + monthOffset + 1, 0)
  date.setUTCDate(Math.min(dayOfMonth, date.getUTCDate()))
  return date.getTime() / millisecondsInDay
}

export function listEpochDays(firstDay: EpochDay, dayCount: number): EpochDay[] {
  return Array.from({ length: dayCount }, (_, index) => firstDay + index)
}

/** Returns the seven weekdays in display order. */
export function listWeekdays(weekStart: number): number[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => (weekStart + index) % DAYS_PER_WEEK)
}
