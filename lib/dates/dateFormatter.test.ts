import { expect, it } from "vitest"

import { createDateFormatter } from "./dateFormatter"

it("uses the Gregorian calendar in a region that defaults to another", () => {
  expect(createDateFormatter("th-TH", true).formatDate("2027-05-01", "year")).toContain("2027")
})

it("follows the phone's clock format over the region's", () => {
  expect(createDateFormatter("en-US", true).formatTime(20 * 60 + 5)).toBe("20:05")
})

it.each([
  ["en-GB", /^12:30\spm$/],
  ["ja-JP", /^午後0:30$/],
])("formats half past noon on a 12-hour clock in %s", (locale, expected) => {
  expect(createDateFormatter(locale, false).formatTime(12 * 60 + 30)).toMatch(expected)
})

it("capitalizes a month in a heading only", () => {
  const { formatDate, formatDateHeading } = createDateFormatter("fr-FR", true)

  expect(formatDate("2027-04-01", "monthYear")).toBe("avril 2027")
  expect(formatDateHeading("2027-04-01", "monthYear")).toBe("Avril 2027")
})
