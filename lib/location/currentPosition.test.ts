import { expect, it, vi } from "vitest"

import type { Locator } from "@/lib/services/locationServices"
import { installFakeTimers } from "@/test/fakeTimers"

import { getCurrentPosition } from "./currentPosition"

const LOCATOR: Locator = {
  isServiceEnabled: async () => true,
  requestPermission: async () => true,
  getCurrentCoordinates: () => new Promise(() => undefined),
}

it.each<[string, Partial<Locator>]>([
  ["locationServiceOff", { isServiceEnabled: async () => false }],
  ["locationPermissionDenied", { requestPermission: async () => false }],
  ["locationUnavailable", { getCurrentCoordinates: () => Promise.reject(new Error("no fix")) }],
])("rejects with %s", async (code, overrides) => {
  await expect(getCurrentPosition({ ...LOCATOR, ...overrides })).rejects.toMatchObject({ code })
})

it("times out after 20 seconds without a fix", async () => {
  installFakeTimers()

  const result = getCurrentPosition(LOCATOR).catch((error: unknown) => error)
  await vi.advanceTimersByTimeAsync(20_000)

  expect(await result).toMatchObject({ code: "locationUnavailable" })
})
