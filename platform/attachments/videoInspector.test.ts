import { expect, it, vi } from "vitest"

import { installFakeTimers } from "@/test/fakeTimers"

import { inspectVideo } from "./videoInspector"

const { createVideoPlayer, POSTER } = vi.hoisted(() => ({
  createVideoPlayer: vi.fn(),
  POSTER: { uri: "file:///cache/poster.jpg", width: 1024, height: 576 },
}))
vi.mock("expo-video", () => ({ createVideoPlayer }))
vi.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: {
    manipulate: () => ({
      renderAsync: async () => ({ saveAsync: async () => POSTER, release: vi.fn() }),
      release: vi.fn(),
    }),
  },
}))

function mockPlayer(status: string, duration = 0) {
  const generateThumbnailsAsync = vi.fn(async () => [{ release: vi.fn() }])
  const player = { status, duration, generateThumbnailsAsync, release: vi.fn() }
  createVideoPlayer.mockReturnValue(player)
  return player
}

it("waits for the source to load, then reads its duration and first frame", async () => {
  const player = mockPlayer("loading")

  const result = inspectVideo("file:///a.mov", 1024)
  Object.assign(player, { status: "readyToPlay", duration: 12.3456 })

  expect(await result).toEqual({ durationMs: 12_346, poster: POSTER })
  const bounds = { maxWidth: 1024, maxHeight: 1024 }
  expect(player.generateThumbnailsAsync).toHaveBeenCalledWith([0], bounds)
  expect(player.release).toHaveBeenCalledOnce()
})

it("accepts a video from which no frame can be extracted", async () => {
  mockPlayer("readyToPlay", 1).generateThumbnailsAsync.mockRejectedValue(new Error("No frame"))

  expect(await inspectVideo("file:///a.mov", 1024)).toEqual({ durationMs: 1000, poster: null })
})

it("resolves to null for a video that the player refuses", async () => {
  mockPlayer("error")

  expect(await inspectVideo("file:///a.mov", 1024)).toBeNull()
})

it("times out on a video that never loads", async () => {
  installFakeTimers()
  const player = mockPlayer("loading")

  await Promise.all([
    expect(inspectVideo("file:///a.mov", 1024)).rejects.toThrow("did not load"),
    vi.runAllTimersAsync(),
  ])

  expect(player.release).toHaveBeenCalledOnce()
})
