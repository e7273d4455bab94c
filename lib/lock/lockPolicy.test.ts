import { expect, it } from "vitest"

import { shouldLockAfter } from "./lockPolicy"

it("locks after any ordinary period in the background", () => {
  expect(shouldLockAfter({ startTime: 0, hasSystemScreen: false }, 1)).toBe(true)
})

it("exempts a system screen for exactly two minutes", () => {
  const period = { startTime: 0, hasSystemScreen: true }

  expect(shouldLockAfter(period, 120_000)).toBe(false)
  expect(shouldLockAfter(period, 120_001)).toBe(true)
})

it("locks when the clock was set back during a system screen", () => {
  expect(shouldLockAfter({ startTime: 1000, hasSystemScreen: true }, 0)).toBe(true)
})
