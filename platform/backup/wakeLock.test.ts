import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { expect, it, vi } from "vitest"

import { wakeLock } from "./wakeLock"

vi.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: vi.fn(async () => undefined),
  deactivateKeepAwake: vi.fn(() => Promise.reject(new Error("The activity is gone"))),
}))

it("acquires and releases the lock under its tag, ignoring a rejection", () => {
  wakeLock.acquireLock("job")
  wakeLock.releaseLock("job")

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith("job")
  expect(deactivateKeepAwake).toHaveBeenCalledWith("job")
})
