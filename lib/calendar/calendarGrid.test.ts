import { beforeEach, describe, expect, it } from "vitest"

import { setTimeZone } from "@/test/timeZone"

import { getAdjacentPageDate, listGridRows } from "./calendarGrid"

describe.each(["America/Los_Angeles", "America/Santiago", "Asia/Tokyo", "Pacific/Auckland"])(
  "in %s",
  timeZone => {
    beforeEach(() => setTimeZone(timeZone))

    it("puts August 1, 2027 in column 7 of six rows when the week starts on Monday", () => {
      const rows = listGridRows({ date: "2027-08-15", unit: "month", weekStart: 1 })

      expect(rows).toHaveLength(6)
      expect(rows[0]?.[6]).toBe("2027-08-01")
    })

    it("adds no day of another month to a month that fills four rows", () => {
      const dates = listGridRows({ date: "2027-02-10", unit: "month", weekStart: 1 }).flat()

      expect([dates[0], dates.at(-1)]).toEqual(["2027-02-01", "2027-02-28"])
    })

    it.each([
      ["2027-03", 31],
      ["2027-04", 30],
      ["2027-09", 30],
      ["2027-11", 30],
      ["2028-02", 29],
    ])("lists each day of %s once, across clock changes and leap days", (month, dayCount) => {
      const dates = listGridRows({ date: `${month}-01`, unit: "month", weekStart: 0 }).flat()

      const dayNumbers = dates
        .filter(date => date.startsWith(month))
        .map(date => Number(date.slice(8)))
      expect(dayNumbers).toEqual(Array.from({ length: dayCount }, (_, index) => index + 1))
    })

    it("starts a week that spans two years on Saturday", () => {
      const dates = listGridRows({ date: "2027-01-01", unit: "week", weekStart: 6 }).flat()

      expect([dates[0], dates.at(-1)]).toEqual(["2026-12-26", "2027-01-01"])
    })
  },
)

it("selects the last day of an adjacent month that is shorter", () => {
  const page = { date: "2027-01-31", unit: "month", weekStart: 0 } as const

  expect(getAdjacentPageDate(page, 1, "2027-04-14")).toBe("2027-02-28")
})

it("selects the current date on an adjacent page that contains it", () => {
  const page = { date: "2027-05-31", unit: "month", weekStart: 0 } as const

  expect(getAdjacentPageDate(page, -1, "2027-04-14")).toBe("2027-04-14")
})
