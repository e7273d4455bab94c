import { expect, it } from "vitest"

import { getMonthPeriod } from "@/lib/dates/period"

import { calculateBudgetBalance } from "./budget"

const APRIL = getMonthPeriod("2027-04-01")

it.each([
  ["rounds the daily amount down", 0, "2027-04-28", 10_000, 3333],
  ["allows the whole remainder on the last day", 4000, "2027-04-30", 6000, 6000],
  ["has no daily amount at the limit", 10_000, "2027-04-14", 0, null],
  ["has a negative remainder above the limit", 10_001, "2027-04-14", -1, null],
  ["has no daily amount for a past month", 4000, "2027-05-01", 6000, null],
])("%s", (_title, spentMinor, today, remainingMinor, dailyMinor) => {
  const balance = calculateBudgetBalance({ limitMinor: 10_000, spentMinor }, APRIL, today)

  expect(balance).toEqual({ remainingMinor, dailyMinor })
})
