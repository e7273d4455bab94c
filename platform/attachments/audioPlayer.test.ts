import { expect, it, vi } from "vitest"

import { createAudioPlayer, getAudioDurationMs } from "./audioPlayer"

const library = vi.hoisted(() => ({ createAudioPlayer: vi.fn(), setAudioModeAsync: vi.fn() }))
vi.mock("expo-audio", () => library)

const STATUS = { playing: false, didJustFinish: false, currentTime: 0, duration: 0, error: null }

function mockNativePlayer() {
  const addListener = vi.fn((_name: string, _listener: (status: object) => void) => ({
    remove: vi.fn(),
  }))
  const nativePlayer = {
    addListener,
    play: vi.fn(),
    pause: vi.fn(),
    seekTo: vi.fn(),
    remove: vi.fn(),
    release: vi.fn(),
    emitStatus: (fields: object) => addListener.mock.lastCall?.[1]({ ...STATUS, ...fields }),
  }
  library.createAudioPlayer.mockReturnValue(nativePlayer)
  return nativePlayer
}

it("converts between seconds and milliseconds", async () => {
  const nativePlayer = mockNativePlayer()
  const onStatus = vi.fn()

  await createAudioPlayer("file:///a.m4a", onStatus).seekTo(1500)
  nativePlayer.emitStatus({ playing: true, currentTime: 1.5, duration: 42 })

  expect(nativePlayer.seekTo).toHaveBeenCalledWith(1.5, 0, 0)
  expect(onStatus).toHaveBeenCalledWith({
    isPlaying: true,
    positionMs: 1500,
    durationMs: 42_000,
    hasError: false,
  })
})

it("plays with the silent switch on", async () => {
  const nativePlayer = mockNativePlayer()

  await createAudioPlayer("file:///a.m4a", vi.fn()).play()

  expect(library.setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, allowsRecording: false }),
  )
  expect(nativePlayer.play).toHaveBeenCalledOnce()
})

it("does not play once it has been released", async () => {
  const nativePlayer = mockNativePlayer()
  const player = createAudioPlayer("file:///a.m4a", vi.fn())

  const playback = player.play()
  player.release()
  await playback

  expect(nativePlayer.play).not.toHaveBeenCalled()
})

it("pauses and rewinds at the end", () => {
  const nativePlayer = mockNativePlayer()
  createAudioPlayer("file:///a.m4a", vi.fn())

  nativePlayer.emitStatus({ didJustFinish: true, currentTime: 42, duration: 42 })

  expect(nativePlayer.pause).toHaveBeenCalledOnce()
  expect(nativePlayer.seekTo).toHaveBeenCalledWith(0)
})

it.each([
  [{ duration: 42 }, 42_000],
  [{ error: "Cannot Open" }, null],
])("reads the duration from status %j", async (status, expected) => {
  const nativePlayer = mockNativePlayer()

  const durationMs = getAudioDurationMs("file:///a.m4a")
  nativePlayer.emitStatus({ duration: NaN })
  nativePlayer.emitStatus(status)

  expect(await durationMs).toBe(expected)
  expect(nativePlayer.release).toHaveBeenCalledOnce()
})
