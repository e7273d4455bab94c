import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  type AudioRecorder as NativeRecorder,
  type RecordingOptions,
} from "expo-audio"
import { Platform } from "react-native"

import type { AudioRecorder, Recording, RecordingStatus } from "@/lib/services/audioRecorder"

import type { AudioSession } from "./audioSession"

const SILENCE_DB = -160

const CODEC_OPTIONS: Pick<RecordingOptions, "ios" | "android"> = {
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  android: { outputFormat: "mpeg4", audioEncoder: "aac" },
}

// The native constructor reads the platform's options from the top level.
const RECORDING_OPTIONS: Partial<RecordingOptions> = {
  directory: "document",
  extension: ".m4a",
  // The native format of speech recognizers.
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  ...CODEC_OPTIONS[Platform.OS === "ios" ? "ios" : "android"],
}

function createRecording(recorder: NativeRecorder, audioSession: AudioSession): Recording {
  // After a media services reset, iOS points the recorder at a new, empty file.
  const { uri } = recorder
  if (!uri) throw new Error("recorder.uri is empty after prepareToRecordAsync")
  let durationMs = 0
  let isStopped = false

  function getStatus(): RecordingStatus {
    // A released recorder throws on every call.
    if (isStopped) return { state: "ended", durationMs, levelDb: SILENCE_DB }
    const status = recorder.getStatus()
    // The native duration returns to 0 when the recorder stops.
    durationMs = Math.max(durationMs, Math.round(status.durationMillis))
    const hasEnded = !status.canRecord || status.mediaServicesDidReset
    const activeState = status.isRecording ? "recording" : "paused"
    const levelDb = status.metering ?? SILENCE_DB
    return { state: hasEnded ? "ended" : activeState, durationMs, levelDb }
  }

  return {
    uri,
    getStatus,
    // Android's MediaRecorder throws on a call that does not match its state.
    pauseRecording: () => {
      if (getStatus().state === "recording") recorder.pause()
    },
    resumeRecording: () => {
      if (getStatus().state === "paused") recorder.record()
    },
    stopRecording: async () => {
      try {
        const finalStatus = getStatus()
        isStopped = true
        await recorder.stop()
        return { uri, durationMs: finalStatus.durationMs }
      } finally {
        recorder.release()
        await audioSession.releaseSession()
      }
    },
  }
}

export function createAudioRecorder(audioSession: AudioSession): AudioRecorder {
  return {
    requestPermission: async () => (await requestRecordingPermissionsAsync()).granted,
    startRecording: async () => {
      let recorder: NativeRecorder | undefined
      try {
        await audioSession.acquireSession()
        recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS)
        await recorder.prepareToRecordAsync()
        recorder.record()
        return createRecording(recorder, audioSession)
      } catch (error) {
        recorder?.release()
        await audioSession.releaseSession()
        throw error
      }
    },
  }
}
