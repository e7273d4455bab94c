import { expect, it } from "vitest"

import { parsePhotoMetadata } from "./photoMetadata"

it("reads the local time and its UTC offset", () => {
  const exif = { DateTimeOriginal: "2027:04:01 06:10:05", OffsetTimeOriginal: "-03:30" }

  expect(parsePhotoMetadata(exif)).toMatchObject({
    capturedAt: "2027-04-01T06:10:05",
    capturedUtcOffsetMinutes: -210,
  })
})

it.each([
  ["iOS", 34.6, 58.4],
  ["Android", -34.6, -58.4],
])("reads a southwestern location as %s reports it", (_platform, GPSLatitude, GPSLongitude) => {
  const exif = { GPSLatitude, GPSLongitude, GPSLatitudeRef: "S", GPSLongitudeRef: "W" }

  expect(parsePhotoMetadata(exif)).toMatchObject({ capturedLat: -34.6, capturedLng: -58.4 })
})

it.each([
  null,
  { DateTimeOriginal: "0000:00:00 00:00:00", OffsetTimeOriginal: "   :  " },
  { DateTimeOriginal: "2027:02:30 10:00:00" },
  { GPSLatitude: 0, GPSLongitude: 0 },
  { GPSLatitude: 91, GPSLongitude: 10 },
  { GPSLatitude: 35 },
])("reads nothing from %j", exif => {
  expect(Object.values(parsePhotoMetadata(exif))).toEqual([null, null, null, null])
})
