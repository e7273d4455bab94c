import { expect, it, vi } from "vitest"

import { createFakeServices } from "@/test/fakes/services"
import { installFakeTimers } from "@/test/fakeTimers"

import { createSystemScreenTracker } from "./systemScreenTracker"

it("reports a picker as open until it resolves", async () => {
  const { trackedServices, isSystemScreenOpen } = createSystemScreenTracker(createFakeServices())

  const pick = trackedServices.documentPicker.pickDocuments({ allowsMultiple: false })
  expect(isSystemScreenOpen()).toBe(true)

  await pick
  expect(isSystemScreenOpen()).toBe(false)
})

it("reports a picker that rejected as closed", async () => {
  const services = createFakeServices()
  services.mediaPicker.pickFromLibrary.mockRejectedValue(new Error("no activity"))
  const { trackedServices, isSystemScreenOpen } = createSystemScreenTracker(services)

  await expect(trackedServices.mediaPicker.pickFromLibrary()).rejects.toThrow("no activity")

  expect(isSystemScreenOpen()).toBe(false)
})

it("reports a text share as open for a short time after it resolves", async () => {
  const { trackedServices, isSystemScreenOpen } = createSystemScreenTracker(createFakeServices())
  installFakeTimers()

  await trackedServices.shareSheet.shareText("text")
  expect(isSystemScreenOpen()).toBe(true)

  vi.advanceTimersByTime(2000)
  expect(isSystemScreenOpen()).toBe(false)
})
