import { describe, expect, it } from "vitest"

import { setTimeZone } from "@/test/timeZone"

import { getZoneOffsetMinutes } from "./timeZones"
import { parseWrittenTime } from "./writtenTime"

describe("parseWrittenTime in Berlin", () => {
  it.each([
    ["2027-04-14T06:10:05.250+09:00", "2027-04-13T21:10:05.250Z", 540],
    ["2027-04-14 06:10:00 -0330", "2027-04-14T09:40:00Z", -210],
    ["20270414T231000Z", "2027-04-14T23:10:00Z", 120],
    ["14/04/2027 12:05 AM", "2027-04-13T22:05:00Z", 120],
    ["14/04/2027 1:30 p.\u00a0m.", "2027-04-14T11:30:00Z", 120],
    ["14.04.2027", "2027-04-14T10:00:00Z", 120],
  ])("reads %s", (text, instant, eventUtcOffsetMinutes) => {
    setTimeZone("Europe/Berlin")

    expect(parseWrittenTime(text, "dayFirst")).toMatchObject({
      eventAt: Date.parse(instant),
      eventUtcOffsetMinutes,
    })
  })
})

describe("getZoneOffsetMinutes", () => {
  it.each([
    ["Europe/London", "2027-06-30T23:00:00Z", 60],
    ["Europe/London", "2027-01-15T00:00:00Z", 0],
    ["America/St_Johns", "2027-01-01T01:00:00Z", -210],
    ["Pacific/Kiritimati", "2027-01-31T12:00:00Z", 840],
    ["GMT+0530", "2027-01-31T12:00:00Z", 330],
    ["Nowhere/Unknown", "2027-01-31T12:00:00Z", undefined],
  ])("for %s at %s is %s", (timeZone, instant, expectedOffset) => {
    expect(getZoneOffsetMinutes(timeZone, Date.parse(instant))).toBe(expectedOffset)
  })
})
