import { z } from "zod"

import { parseUtcOffset } from "@/lib/dates/timeZones"

import type { PhotoMetadata } from "./attachmentSource"

const EXIF_DATE_PATTERN = /^(\d{4}):(\d\d):(\d\d) /

// Cameras write blanks and zeros for what they do not know, so each field is read on its own.
const exifSchema = z.object({
  DateTimeOriginal: z
    .string()
    .transform(text => text.replace(EXIF_DATE_PATTERN, "$1-$2-$3T"))
    .pipe(z.iso.datetime({ local: true }))
    .nullable()
    .catch(null),
  OffsetTimeOriginal: z.string().catch(""),
  GPSLatitude: z.number().min(-90).max(90).nullable().catch(null),
  GPSLatitudeRef: z.string().catch(""),
  GPSLongitude: z.number().min(-180).max(180).nullable().catch(null),
  GPSLongitudeRef: z.string().catch(""),
})

/** iOS reports unsigned degrees, while Android has applied the hemisphere already. */
function applyHemisphere(degrees: number, reference: string): number {
  return reference === "S" || reference === "W" ? -Math.abs(degrees) : degrees
}

/** Reads when and where a photo was taken from the picker's EXIF tags. */
export function parsePhotoMetadata(exif: Record<string, unknown> | null): PhotoMetadata {
  const tags = exifSchema.parse(exif ?? {})
  const { GPSLatitude: lat, GPSLongitude: lng } = tags
  // Android redacts a location by overwriting it with zeros.
  const hasLocation = lat !== null && lng !== null && (lat !== 0 || lng !== 0)
  return {
    capturedAt: tags.DateTimeOriginal,
    capturedUtcOffsetMinutes: parseUtcOffset(tags.OffsetTimeOriginal) ?? null,
    capturedLat: hasLocation ? applyHemisphere(lat, tags.GPSLatitudeRef) : null,
    capturedLng: hasLocation ? applyHemisphere(lng, tags.GPSLongitudeRef) : null,
  }
}
