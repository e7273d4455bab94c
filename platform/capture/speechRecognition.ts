import {
  ExpoSpeechRecognitionModule,
  type AudioSourceOptions,
  type ExpoSpeechRecognitionErrorCode,
} from "expo-speech-recognition"

import type {
  AudioFile,
  TranscriptionOptions,
  TranscriptionOutcome,
} from "@/lib/services/transcriber"

export const END_EVENT_TIMEOUT_MS = 3000

const OUTCOMES_BY_ERROR: Partial<Record<ExpoSpeechRecognitionErrorCode, TranscriptionOutcome>> = {
  aborted: "completed",
  "no-speech": "completed",
  "speech-timeout": "completed",
  interrupted: "interrupted",
  "service-not-allowed": "serviceDisabled",
}

export interface RecognitionRequest extends TranscriptionOptions {
  stopSignal: AbortSignal
  cancelSignal: AbortSignal
}

function createAudioSource({ uri, format }: AudioFile): AudioSourceOptions {
  return format
    ? { uri, sampleRate: format.sampleRate, audioChannels: format.channelCount }
    : { uri }
}

/** Runs one native recognition. Its events carry no identifier, so calls must not overlap. */
export async function runSpeechRecognition(
  localeTag: string,
  { audioFile, onResult, stopSignal, cancelSignal }: RecognitionRequest,
): Promise<TranscriptionOutcome> {
  const end = Promise.withResolvers<void>()
  let outcome: TranscriptionOutcome = "completed"
  let endTimer: ReturnType<typeof setTimeout> | undefined

  function abortRecognition(): void {
    ExpoSpeechRecognitionModule.abort()
  }

  function stopRecognition(): void {
    // Android ends a continuous session only with its next result, which silence never gives.
    endTimer ??= setTimeout(abortRecognition, END_EVENT_TIMEOUT_MS)
    ExpoSpeechRecognitionModule.stop()
  }

  const subscriptions = [
    ExpoSpeechRecognitionModule.addListener("result", ({ results, isFinal }) => {
      if (!cancelSignal.aborted) onResult({ text: results[0]?.transcript ?? "", isFinal })
    }),
    ExpoSpeechRecognitionModule.addListener("error", ({ error }) => {
      const isRequestedEnd = stopSignal.aborted || cancelSignal.aborted
      if (!isRequestedEnd) outcome = OUTCOMES_BY_ERROR[error] ?? "failed"
      // iOS sends no "end" when it cannot create the recognizer.
      clearTimeout(endTimer)
      endTimer = setTimeout(() => end.resolve(), END_EVENT_TIMEOUT_MS)
    }),
    ExpoSpeechRecognitionModule.addListener("end", () => end.resolve()),
  ]
  stopSignal.addEventListener("abort", stopRecognition)
  cancelSignal.addEventListener("abort", abortRecognition)

  try {
    ExpoSpeechRecognitionModule.start({
      lang: localeTag,
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
      maxAlternatives: 1,
      // The default mode, "measurement", would outlast the dictation and make playback quiet.
      iosCategory: {
        category: "playAndRecord",
        categoryOptions: ["defaultToSpeaker", "allowBluetooth"],
        mode: "default",
      },
      ...(audioFile && { audioSource: createAudioSource(audioFile) }),
    })
    await end.promise
    return outcome
  } finally {
    clearTimeout(endTimer)
    subscriptions.forEach(subscription => subscription.remove())
    stopSignal.removeEventListener("abort", stopRecognition)
    cancelSignal.removeEventListener("abort", abortRecognition)
  }
}
