import { Platform } from "react-native"
import { beforeEach, describe, expect, it, vi } from "vitest"

import type { AudioFile } from "@/lib/services/transcriber"

import { END_EVENT_TIMEOUT_MS } from "./speechRecognition"
import { createTranscriber } from "./transcriber"

const { native, listeners, getLocales } = vi.hoisted(() => {
  const listeners = new Map<string, (event?: object) => void>()
  const native = {
    addListener: (name: string, listener: () => void) => {
      listeners.set(name, listener)
      return { remove: () => listeners.delete(name) }
    },
    start: vi.fn(),
    stop: vi.fn(),
    abort: vi.fn(),
    supportsOnDeviceRecognition: vi.fn(() => true),
    getSupportedLocales: vi.fn(async () => ({
      locales: ["cmn-Hans-CN", "en-GB", "en-US"],
      installedLocales: ["en-GB", "en-US"],
    })),
    getPermissionsAsync: vi.fn(async () => ({ granted: false, canAskAgain: true })),
    requestPermissionsAsync: vi.fn(async () => ({ granted: false })),
    androidTriggerOfflineModelDownload: vi.fn(),
    findOnDeviceLocale: vi.fn(async (localeTags: string[]) => localeTags[0] ?? null),
  }
  return { native, listeners, getLocales: vi.fn(() => [{ languageCode: "en", regionCode: "US" }]) }
})

vi.mock("expo-speech-recognition", () => ({ ExpoSpeechRecognitionModule: native }))
vi.mock("@/modules/speech-locales", () => ({ findOnDeviceLocale: native.findOnDeviceLocale }))
vi.mock("expo-localization", () => ({ getLocales }))

const isAndroid = Platform.OS === "android"
const audioSession = { acquireSession: vi.fn(), releaseSession: vi.fn() }
let transcriber = createTranscriber(audioSession)

beforeEach(() => {
  vi.resetAllMocks()
  vi.spyOn(Platform, "Version", "get").mockReturnValue(34)
  vi.useFakeTimers()
  transcriber = createTranscriber(audioSession)
  return () => vi.useRealTimers()
})

function emitEvent(name: string, event?: object) {
  listeners.get(name)?.(event)
}

async function startTranscription(audioFile?: AudioFile) {
  const onResult = vi.fn()
  const transcription = transcriber.startTranscription({ audioFile, onResult })
  await vi.advanceTimersByTimeAsync(0)
  return { ...transcription, onResult }
}

describe("getAvailability", () => {
  it("is available until the permission is refused", async () => {
    expect(await transcriber.getAvailability()).toBe("available")

    await transcriber.requestPermission()

    expect(await transcriber.getAvailability()).toBe("permissionDenied")
  })

  it("accepts another region of the language", async () => {
    getLocales.mockReturnValue([{ languageCode: "en", regionCode: "DE" }])

    expect(await transcriber.getAvailability()).toBe("available")
  })

  it.runIf(isAndroid)("rejects Android 12, although its on-device check passes", async () => {
    vi.spyOn(Platform, "Version", "get").mockReturnValue(32)

    expect(await transcriber.getAvailability()).toBe("unsupportedDevice")
  })

  it.runIf(isAndroid)("offers the download of a missing model", async () => {
    getLocales.mockReturnValue([{ languageCode: "zh", regionCode: "CN" }])
    expect(await transcriber.getAvailability()).toBe("modelMissing")

    await transcriber.downloadModel()

    expect(native.androidTriggerOfflineModelDownload).toHaveBeenCalledWith({
      locale: "cmn-Hans-CN",
    })
  })
})

describe("startTranscription", () => {
  it("requires continuous on-device recognition in the device's locale", async () => {
    await startTranscription()

    expect(native.start.mock.lastCall?.[0]).toMatchObject({
      lang: "en-US",
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
    })
  })

  it("never starts without on-device support for the requested locale", async () => {
    if (isAndroid) native.supportsOnDeviceRecognition.mockReturnValue(false)
    else native.findOnDeviceLocale.mockResolvedValue(null)

    const { outcome } = await startTranscription()

    expect(await outcome).toBe("failed")
    expect(native.start).not.toHaveBeenCalled()
  })

  it("passes the real format of a file", async () => {
    await startTranscription({
      uri: "file:///a.m4a",
      format: { sampleRate: 44_100, channelCount: 2 },
    })

    expect(native.start.mock.lastCall?.[0]).toMatchObject({
      audioSource: { uri: "file:///a.m4a", sampleRate: 44_100, audioChannels: 2 },
    })
  })

  it("starts on a file of unknown format only on iOS", async () => {
    const { outcome } = await startTranscription({ uri: "file:///a.mp3", format: null })
    emitEvent("end")

    expect(await outcome).toBe(isAndroid ? "unsupportedFormat" : "completed")
  })

  it("forwards partial results and empty final results", async () => {
    const { onResult } = await startTranscription()

    emitEvent("result", { isFinal: false, results: [{ transcript: "Buy" }] })
    emitEvent("result", { isFinal: true, results: [] })

    expect(onResult.mock.calls).toEqual([
      [{ text: "Buy", isFinal: false }],
      [{ text: "", isFinal: true }],
    ])
  })

  it.each([
    ["no-speech", "completed"],
    ["interrupted", "interrupted"],
    ["service-not-allowed", "serviceDisabled"],
    ["audio-capture", "failed"],
  ])("maps the error %s to %s", async (error, expected) => {
    const { outcome } = await startTranscription()

    emitEvent("error", { error })
    emitEvent("end")

    expect(await outcome).toBe(expected)
    expect(audioSession.releaseSession).toHaveBeenCalledOnce()
  })

  it("ends after an error that no end event follows", async () => {
    const { outcome } = await startTranscription()

    emitEvent("error", { error: "not-allowed" })
    await vi.advanceTimersByTimeAsync(END_EVENT_TIMEOUT_MS)

    expect(await outcome).toBe("failed")
  })

  it("aborts when no end event follows a stop", async () => {
    const { stopTranscription } = await startTranscription()

    stopTranscription()
    await vi.advanceTimersByTimeAsync(END_EVENT_TIMEOUT_MS)

    expect(native.stop).toHaveBeenCalledBefore(native.abort)
  })

  it("drops results that arrive after a cancellation", async () => {
    const { cancelTranscription, onResult } = await startTranscription()

    cancelTranscription()
    emitEvent("result", { isFinal: true, results: [{ transcript: "Buy" }] })

    expect(onResult).not.toHaveBeenCalled()
  })

  it("waits for the end of the previous recognition", async () => {
    await startTranscription()
    await startTranscription()
    expect(native.start).toHaveBeenCalledTimes(1)

    emitEvent("end")
    await vi.advanceTimersByTimeAsync(0)

    expect(native.start).toHaveBeenCalledTimes(2)
  })
})
