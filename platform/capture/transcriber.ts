import { ExpoSpeechRecognitionModule } from "expo-speech-recognition"
import { Platform } from "react-native"

import type { Transcriber, TranscriptionOutcome } from "@/lib/services/transcriber"

import type { AudioSession } from "./audioSession"
import { resolveSpeechLocale } from "./speechLocale"
import { runSpeechRecognition, type RecognitionRequest } from "./speechRecognition"

export function createTranscriber(audioSession: AudioSession): Transcriber {
  let previousOutcome: Promise<unknown> = Promise.resolve()
  // Android reports a first refusal just like an expired "Only this time" grant.
  let wasPermissionRefused = false

  async function transcribeSpeech(request: RecognitionRequest): Promise<TranscriptionOutcome> {
    // iOS reads the format from the file. Android would take any file for 16 kHz mono.
    if (Platform.OS === "android" && request.audioFile?.format === null) return "unsupportedFormat"
    try {
      await audioSession.acquireSession()
      const locale = await resolveSpeechLocale()
      // Without on-device support, iOS would silently use the network.
      if (locale.availability !== "available") return "failed"
      if (request.stopSignal.aborted || request.cancelSignal.aborted) return "completed"
      return await runSpeechRecognition(locale.localeTag, request)
    } catch (error) {
      console.warn(error)
      return "failed"
    } finally {
      await audioSession.releaseSession()
    }
  }

  return {
    getAvailability: async () => {
      const { availability } = await resolveSpeechLocale()
      if (availability !== "available") return availability
      const { granted, canAskAgain } = await ExpoSpeechRecognitionModule.getPermissionsAsync()
      return granted || (canAskAgain && !wasPermissionRefused) ? "available" : "permissionDenied"
    },
    requestPermission: async () => {
      const { granted } = await ExpoSpeechRecognitionModule.requestPermissionsAsync()
      wasPermissionRefused = !granted
      return granted
    },
    downloadModel: async () => {
      const locale = await resolveSpeechLocale()
      if (locale.availability !== "modelMissing") return
      await ExpoSpeechRecognitionModule.androidTriggerOfflineModelDownload({
        locale: locale.localeTag,
      })
    },
    startTranscription: options => {
      const stopController = new AbortController()
      const cancelController = new AbortController()
      const signals = { stopSignal: stopController.signal, cancelSignal: cancelController.signal }
      const outcome = previousOutcome.then(() => transcribeSpeech({ ...options, ...signals }))
      previousOutcome = outcome
      return {
        outcome,
        stopTranscription: () => stopController.abort(),
        cancelTranscription: () => cancelController.abort(),
      }
    },
  }
}
