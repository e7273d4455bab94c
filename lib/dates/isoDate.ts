import { addMonths } from "date-fns/addMonths"
import { millisecondsInDay } from "date-fns/constants"
import { lightFormat } from "date-fns/lightFormat"

/** A Gregorian calendar day as YYYY-MM-DD, independent of any time zone. */
export type IsoDate = string

const MILLISECONDS_PER_MINUTE = 60_000

/** Returns a Date whose UTC fields show the wall clock at `time` under `utcOffsetMinutes`. */
export function toWallClock(time: number, utcOffsetMinutes: number): Date {
  return new Date(time + utcOffsetMinutes * MILLISECONDS_PER_MINUTE)
}

/** Returns the day of `time` in the phone's current time zone. */
export function toIsoDate(time: Date | number): IsoDate {
  return lightFormat(time, "yyyy-MM-dd")
}

/** Returns `minuteOfDay` on `date` in the phone's time zone. Noon exists on every day. */
export function toLocalDate(date: IsoDate, minuteOfDay = 12 * 60): Date {
  const localDate = new Date(`${date}T12:00:00`)
  localDate.setHours(0, minuteOfDay)
  return localDate
}

export function addDaysToIsoDate(date: IsoDate, dayCount: number): IsoDate {
  // A date without a time parses as UTC, where all days have the same length.
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10)
}

/** A day that the resulting month lacks becomes that month's last day. */
export function addMonthsToIsoDate(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addMonths(toLocalDate(date), monthCount))
}

export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay
}

export function getMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes()
}
