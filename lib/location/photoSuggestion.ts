import type { PhotoMetadata } from "@/lib/attachments/attachmentSource"
import { createEventTime, type EventTime } from "@/lib/dates/eventTime"
import { toWallClock } from "@/lib/dates/isoDate"
import type { Memo } from "@/lib/memos/memoRepository"
import type { Coordinates } from "@/lib/services/locationServices"

import { calculateDistanceMeters, toCoordinates } from "./coordinates"

/** Two GPS fixes of one location can differ by this much. */
const SAME_LOCATION_METERS = 150

export interface PhotoSuggestion {
  eventTime?: EventTime
  coordinates?: Coordinates
}

function getCaptureTime(photo: PhotoMetadata): EventTime | null {
  const { capturedAt, capturedUtcOffsetMinutes: utcOffsetMinutes } = photo
  if (capturedAt === null || Number.isNaN(Date.parse(capturedAt))) return null
  if (utcOffsetMinutes === null) return createEventTime(Date.parse(capturedAt))
  const instant = toWallClock(Date.parse(`${capturedAt}Z`), -utcOffsetMinutes)
  return createEventTime(instant.getTime(), utcOffsetMinutes)
}

/**
 * Suggests the first date and the first coordinates among `photos`. A value that agrees with any
 * photo is left alone, so accepting one suggestion never leads to another.
 */
export function createPhotoSuggestion(
  memo: Pick<Memo, "eventDate" | "lat" | "lng">,
  photos: PhotoMetadata[],
): PhotoSuggestion | null {
  const captureTimes = photos.flatMap(photo => getCaptureTime(photo) ?? [])
  const hasSameDate = captureTimes.some(time => time.eventDate === memo.eventDate)
  const eventTime = hasSameDate ? undefined : captureTimes[0]

  const memoCoordinates = toCoordinates(memo)
  const positions = photos.flatMap(
    photo => toCoordinates({ lat: photo.capturedLat, lng: photo.capturedLng }) ?? [],
  )
  const hasSameLocation =
    memoCoordinates &&
    positions.some(
      position => calculateDistanceMeters(position, memoCoordinates) <= SAME_LOCATION_METERS,
    )
  const coordinates = hasSameLocation ? undefined : positions[0]

  return eventTime || coordinates ? { eventTime, coordinates } : null
}
