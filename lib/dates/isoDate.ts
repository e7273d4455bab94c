import { millisecondsInMinute } from "date-fns/constants"
import { lightFormat } from "date-fns/lightFormat"

import {
  formatEpochDay,
  getDayInMonth,
  getDayOfMonth,
  getLocalTime,
  parseEpochDay,
} from "./epochDay"

/** A Gregorian calendar day as YYYY-MM-DD, independent of any time zone. */
export type IsoDate = string

/** Returns a Date whose UTC fields show the wall clock at `time` under `utcOffsetMinutes`. */
export function toWallClock(time: number, utcOffsetMinutes: number): Date {
  return new Date(time + utcOffsetMinutes * millisecondsInMinute)
}

/** Returns the instant at which the wall clock under `utcOffsetMinutes` shows `wallClockTime`. */
export function fromWallClock(wallClockTime: number, utcOffsetMinutes: number): number {
  return wallClockTime - utcOffsetMinutes * millisecondsInMinute
}

/** Returns the day of `time` in the phone's current time zone. */
export function toIsoDate(time: Date | number): IsoDate {
  return lightFormat(time, "yyyy-MM-dd")
}

/** Returns `minuteOfDay` on `date` in the phone's time zone. Noon exists on every day. */
export function toLocalDate(date: IsoDate, minuteOfDay = 12 * 60): Date {
  return new Date(getLocalTime(parseEpochDay(date), minuteOfDay))
}

export function addDaysToIsoDate(date: IsoDate, dayCount: number): IsoDate {
  return formatEpochDay(parseEpochDay(date) + dayCount)
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addMonthsToIsoDate(date: IsoDate, monthCount: number): IsoDate {
  const day = parseEpochDay(date)
  return formatEpochDay(getDayInMonth(day, getDayOfMonth(day), monthCount))
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return parseEpochDay(endDate) - parseEpochDay(startDate)
}

export function getMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes()
}
