import { Platform } from "react-native"
import { beforeEach, expect, it, vi } from "vitest"

import { createAudioRecorder } from "./audioRecorder"

const native = vi.hoisted(() => ({
  uri: "file:///documents/Audio/recording.m4a",
  onConstruct: vi.fn(),
  prepareToRecordAsync: vi.fn(),
  record: vi.fn(),
  pause: vi.fn(),
  stop: vi.fn(),
  release: vi.fn(),
  getStatus: vi.fn(),
}))

vi.mock("expo-audio", () => ({
  AudioModule: {
    AudioRecorder: function AudioRecorder(options: object) {
      native.onConstruct(options)
      return native
    },
  },
  AudioQuality: { HIGH: 0x60 },
  IOSOutputFormat: { MPEG4AAC: "aac " },
  requestRecordingPermissionsAsync: async () => ({ granted: false }),
}))

const audioSession = { acquireSession: vi.fn(), releaseSession: vi.fn() }
const audioRecorder = createAudioRecorder(audioSession)

function setNativeStatus(status: object = {}) {
  native.getStatus.mockReturnValue({
    canRecord: true,
    isRecording: true,
    durationMillis: 4200,
    ...status,
  })
}

beforeEach(() => {
  vi.resetAllMocks()
  setNativeStatus()
})

it("records metered 16 kHz mono AAC into the document directory", async () => {
  await audioRecorder.startRecording()

  expect(native.onConstruct.mock.lastCall?.[0]).toMatchObject({
    directory: "document",
    sampleRate: 16_000,
    numberOfChannels: 1,
    isMeteringEnabled: true,
    outputFormat: Platform.OS === "ios" ? "aac " : "mpeg4",
  })
  expect(audioSession.acquireSession).toHaveBeenCalledBefore(native.onConstruct)
  expect(native.prepareToRecordAsync).toHaveBeenCalledBefore(native.record)
})

it("reports a refused permission", async () => {
  expect(await audioRecorder.requestPermission()).toBe(false)
})

it("reads the duration before stopping resets it", async () => {
  const recording = await audioRecorder.startRecording()
  native.stop.mockImplementation(() => setNativeStatus({ durationMillis: 0 }))

  expect(await recording.stopRecording()).toEqual({ uri: native.uri, durationMs: 4200 })
})

it("does not touch the released recorder", async () => {
  const recording = await audioRecorder.startRecording()
  await recording.stopRecording()
  native.getStatus.mockClear()

  expect(recording.getStatus().state).toBe("ended")
  expect(native.getStatus).not.toHaveBeenCalled()
})

it("does not pause a recorder that the system has paused", async () => {
  const recording = await audioRecorder.startRecording()
  setNativeStatus({ isRecording: false })

  recording.pauseRecording()

  expect(recording.getStatus()).toEqual({ state: "paused", durationMs: 4200, levelDb: -160 })
  expect(native.pause).not.toHaveBeenCalled()
})

it.each([{ canRecord: false }, { mediaServicesDidReset: true }])(
  "ends with the last duration on %j",
  async status => {
    const recording = await audioRecorder.startRecording()
    recording.getStatus()

    setNativeStatus({ ...status, isRecording: false, durationMillis: 0 })

    expect(recording.getStatus()).toMatchObject({ state: "ended", durationMs: 4200 })
  },
)

it("releases the recorder and the session when preparation fails", async () => {
  native.prepareToRecordAsync.mockRejectedValue(new Error("Failed to prepare recorder"))

  await expect(audioRecorder.startRecording()).rejects.toThrow("Failed to prepare")

  expect(native.release).toHaveBeenCalledOnce()
  expect(audioSession.releaseSession).toHaveBeenCalledOnce()
})
