import { expect, it } from "vitest"

import { setTimeZone } from "@/test/timeZone"

import { applyPickerDate, createEventTime } from "./eventTime"

it("keeps the recorded offset when the time is edited in another time zone", () => {
  const recorded = createEventTime(Date.parse("2027-04-01T08:00+09:00"), 540)
  setTimeZone("America/Los_Angeles")

  expect(applyPickerDate(recorded, new Date("2027-04-01T08:30"))).toEqual({
    eventAt: Date.parse("2027-04-01T08:30+09:00"),
    eventUtcOffsetMinutes: 540,
    eventDate: "2027-04-01",
  })
})

it("takes the daylight saving offset of the picked date in the same time zone", () => {
  setTimeZone("Europe/Berlin")
  const recorded = createEventTime(Date.parse("2027-01-10T08:00"))

  expect(applyPickerDate(recorded, new Date("2027-07-10T08:00")).eventUtcOffsetMinutes).toBe(120)
})
