import { expect, it } from "vitest"

import { calculateTouchRanges, calculateValueAxis } from "./chartLayout"

it.each([
  [33_600, "USD", [0, 200, 400]],
  [30_000, "USD", [0, 100, 200, 300]],
  [30_001, "USD", [0, 200, 400]],
  [1, "USD", [0, 1]],
  [1700, "JPY", [0, 1000, 2000]],
  [7125, "KWD", [0, 5, 10]],
])("covers %i minor units of %s with the ticks %j", (amountMinor, currency, expectedTicks) => {
  expect(calculateValueAxis({ amountMinor, currency }).ticks).toEqual(expectedTicks)
})

it("extends each touch range halfway to the next non-zero bar", () => {
  expect(calculateTouchRanges([0, 5, 0, 0, 7, 0, 0])).toEqual([
    { barIndex: 1, start: 0, end: 3 },
    { barIndex: 4, start: 3, end: 7 },
  ])
})
