import { expect, it } from "vitest"

import type { PhotoMetadata } from "@/lib/attachments/attachmentSource"

import { createPhotoSuggestion } from "./photoSuggestion"

const MEMO = { eventDate: "2027-04-14", lat: 35, lng: 135 }

function buildPhoto(fields: Partial<PhotoMetadata> = {}) {
  return {
    capturedAt: null,
    capturedUtcOffsetMinutes: null,
    capturedLat: null,
    capturedLng: null,
    ...fields,
  }
}

it("suggests nothing for a photo without metadata", () => {
  expect(createPhotoSuggestion(MEMO, [buildPhoto()])).toBeNull()
})

it("suggests the capture time in the photo's own time zone", () => {
  const photo = buildPhoto({ capturedAt: "2027-04-01T08:00:00", capturedUtcOffsetMinutes: 540 })

  expect(createPhotoSuggestion(MEMO, [photo])?.eventTime).toEqual({
    eventAt: Date.parse("2027-03-31T23:00:00Z"),
    eventUtcOffsetMinutes: 540,
    eventDate: "2027-04-01",
  })
})

it("keeps the wall clock of a photo without an offset", () => {
  const photo = buildPhoto({ capturedAt: "2027-04-01T23:30:00" })

  expect(createPhotoSuggestion(MEMO, [photo])?.eventTime?.eventDate).toBe("2027-04-01")
})

it("suggests only the coordinates of a photo from the same day", () => {
  const photo = buildPhoto({
    capturedAt: "2027-04-14T08:00:00",
    capturedLat: 35.01,
    capturedLng: 135,
  })

  expect(createPhotoSuggestion(MEMO, [photo])).toEqual({ coordinates: { lat: 35.01, lng: 135 } })
})

it("suggests nothing once any photo agrees with the memo", () => {
  const photos = [
    buildPhoto({ capturedAt: "2027-04-01T08:00:00", capturedLat: 40, capturedLng: 140 }),
    buildPhoto({ capturedAt: "2027-04-14T08:00:00", capturedLat: 35.0005, capturedLng: 135 }),
  ]

  expect(createPhotoSuggestion(MEMO, photos)).toBeNull()
})
