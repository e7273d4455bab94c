import { setAudioModeAsync } from "expo-audio"
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"
import { beforeEach, expect, it, vi } from "vitest"

import { createAudioSession } from "./audioSession"

vi.mock("expo-audio", () => ({ setAudioModeAsync: vi.fn() }))
vi.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: vi.fn(),
  deactivateKeepAwake: vi.fn(),
}))

beforeEach(() => void vi.clearAllMocks())

function expectLastMode(allowsRecording: boolean) {
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording, playsInSilentMode: true }),
  )
}

it("allows recording and prevents auto-lock while any reference remains", async () => {
  const session = createAudioSession()
  await session.acquireSession()
  await session.acquireSession()

  await session.releaseSession()

  expectLastMode(true)
  expect(activateKeepAwakeAsync).toHaveBeenCalled()
  expect(deactivateKeepAwake).not.toHaveBeenCalled()
})

it("restores playback and auto-lock with the last release", async () => {
  const session = createAudioSession()
  await session.acquireSession()

  await session.releaseSession()

  expectLastMode(false)
  expect(deactivateKeepAwake).toHaveBeenCalled()
})
