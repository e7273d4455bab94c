import type { PhotoMetadata } from "@/lib/attachments/attachmentSource"
import { createEventTime, type EventTime } from "@/lib/dates/eventTime"
import { fromWallClock } from "@/lib/dates/isoDate"
import type { Memo } from "@/lib/memos/memoRepository"
import type { Coordinates } from "@/lib/services/locationServices"

import { calculateDistanceMeters, toCoordinates } from "./coordinates"

/** Two GPS fixes of one location can differ by this much. */
const LOCATION_TOLERANCE_METERS = 150

export interface PhotoSuggestion {
  eventTime?: EventTime
  coordinates?: Coordinates
}

function getCaptureTime(photo: PhotoMetadata): EventTime | null {
  const { capturedAt, capturedUtcOffsetMinutes: utcOffsetMinutes } = photo
  if (capturedAt === null || Number.isNaN(Date.parse(capturedAt))) return null
  if (utcOffsetMinutes === null) return createEventTime(Date.parse(capturedAt))
  const instant = fromWallClock(Date.parse(`${capturedAt}Z`), utcOffsetMinutes)
  return createEventTime(instant, utcOffsetMinutes)
}

/**
 * Suggests the first date and the first coordinates among `photos`. A value that agrees with any
 * photo is not suggested, so accepting one suggestion never leads to another.
 */
export function createPhotoSuggestion(
  memo: Pick<Memo, "eventDate" | "lat" | "lng">,
  photos: PhotoMetadata[],
): PhotoSuggestion | null {
  const captureTimes = photos.flatMap(photo => getCaptureTime(photo) ?? [])
  const hasSameDate = captureTimes.some(time => time.eventDate === memo.eventDate)
  const eventTime = hasSameDate ? undefined : captureTimes[0]

  const memoCoordinates = toCoordinates(memo)
  const captureLocations = photos.flatMap(
    photo => toCoordinates({ lat: photo.capturedLat, lng: photo.capturedLng }) ?? [],
  )
  const hasSameLocation =
    memoCoordinates &&
    captureLocations.some(
      location => calculateDistanceMeters(location, memoCoordinates) <= LOCATION_TOLERANCE_METERS,
    )
  const coordinates = hasSameLocation ? undefined : captureLocations[0]

  return eventTime || coordinates ? { eventTime, coordinates } : null
}
