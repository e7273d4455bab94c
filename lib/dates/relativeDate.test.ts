import { expect, it } from "vitest"

import { createI18n } from "@/lib/i18n/i18n"
import { setTimeZone } from "@/test/timeZone"

import { createDateFormatter } from "./dateFormatter"
import { toIsoDate } from "./isoDate"
import { formatRelativeDate } from "./relativeDate"

it.each([
  ["2027-03-29", "Today"],
  ["2027-03-28", "Yesterday"],
  ["2027-03-27", "Mar 27"],
  ["2026-12-31", "Dec 31, 2026"],
])("formats %s as %j just after a 23-hour day", (date, expected) => {
  setTimeZone("Europe/Berlin")
  const today = toIsoDate(Date.parse("2027-03-29T00:30"))

  expect(
    formatRelativeDate(date, { ...createDateFormatter("en-US", false), today, t: createI18n().t }),
  ).toBe(expected)
})
