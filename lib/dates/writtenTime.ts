import { millisecondsInMinute } from "date-fns/constants"

import { createEventTime, type EventTime } from "./eventTime"
import { fromWallClock, toLocalDate, type IsoDate } from "./isoDate"
import { parseUtcOffset } from "./timeZones"
import { parseWrittenDate, type DateOrder } from "./writtenDate"

const TIME_PATTERN =
  /(\d{1,2})[:.h]?(\d{2})(?:[:.]?(\d{2}(?:\.\d+)?))? ?(?:([ap])\.? ?m\b\.?)?(.*)/i
const UTC_ZONE_PATTERN = /^ ?(Z|UTC|GMT)$/i

/** Combines `date` with the time of day and zone in `timeText`. Without a time, it is noon. */
export function applyWrittenTime(date: IsoDate, timeText: string): EventTime {
  const [, hourText, minuteText, secondText = 0, meridiem, zone = ""] =
    TIME_PATTERN.exec(timeText) ?? []
  const hour = meridiem
    ? (Number(hourText) % 12) + (/p/i.test(meridiem) ? 12 : 0)
    : Number(hourText)
  const isValidTime = hour < 24 && Number(minuteText) < 60 && Number(secondText) < 60
  if (!isValidTime) return createEventTime(toLocalDate(date).getTime())

  const minuteOfDay = hour * 60 + Number(minuteText)
  const milliseconds = Math.round(Number(secondText) * 1000)
  const utcOffsetMinutes = parseUtcOffset(zone)
  if (utcOffsetMinutes === undefined && !UTC_ZONE_PATTERN.test(zone)) {
    return createEventTime(toLocalDate(date, minuteOfDay).getTime() + milliseconds)
  }
  const wallClockTime = Date.parse(date) + minuteOfDay * millisecondsInMinute + milliseconds
  // "Z" fixes the instant but not the writer's zone, so the phone's offset applies to it.
  return createEventTime(fromWallClock(wallClockTime, utcOffsetMinutes ?? 0), utcOffsetMinutes)
}

/** Parses a date with an optional time and zone. Returns null if it is invalid under `order`. */
export function parseWrittenTime(text: string, order: DateOrder): EventTime | null {
  const normalizedText = text.normalize("NFKC").trim()
  const writtenDate = parseWrittenDate(normalizedText)
  const date = writtenDate?.candidates[order]
  return date ? applyWrittenTime(date, normalizedText.slice(writtenDate.endIndex)) : null
}
