import { fromWallClock, toLocalDate, toWallClock, type IsoDate } from "./isoDate"

/** An instant with the offset at which it was recorded, so that it keeps its day and clock time. */
export interface EventTime {
  eventAt: number
  eventUtcOffsetMinutes: number
  eventDate: IsoDate
}

/** `utcOffsetMinutes` is positive east of UTC, and defaults to the phone's offset at `time`. */
export function createEventTime(
  time: number,
  utcOffsetMinutes = 0 - Math.round(new Date(time).getTimezoneOffset()),
): EventTime {
  return {
    eventAt: time,
    eventUtcOffsetMinutes: utcOffsetMinutes,
    eventDate: toWallClock(time, utcOffsetMinutes).toISOString().slice(0, 10),
  }
}

export function getEventMinuteOfDay(eventTime: EventTime): number {
  const wallClock = toWallClock(eventTime.eventAt, eventTime.eventUtcOffsetMinutes)
  return wallClock.getUTCHours() * 60 + wallClock.getUTCMinutes()
}

/** Returns the Date that makes a picker show the recorded wall clock in any time zone. */
export function toPickerDate(eventTime: EventTime): Date {
  return toLocalDate(eventTime.eventDate, getEventMinuteOfDay(eventTime))
}

/** Applies a picked wall clock. A memo from another time zone stays in that zone. */
export function applyPickerDate(eventTime: EventTime, pickedDate: Date): EventTime {
  const picked = createEventTime(pickedDate.getTime())
  const recordedOffset = eventTime.eventUtcOffsetMinutes
  const isLocalZone = createEventTime(eventTime.eventAt).eventUtcOffsetMinutes === recordedOffset
  if (isLocalZone) return picked

  const wallClock = toWallClock(picked.eventAt, picked.eventUtcOffsetMinutes)
  return createEventTime(fromWallClock(wallClock.getTime(), recordedOffset), recordedOffset)
}
