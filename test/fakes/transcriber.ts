import { vi } from "vitest"

import type {
  Transcriber,
  TranscriptionOutcome,
  TranscriptionResult,
} from "@/lib/services/transcriber"

export function createFakeTranscriber() {
  let activeSession: {
    onResult: (result: TranscriptionResult) => void
    resolve: (outcome: TranscriptionOutcome) => void
  } | null = null

  function endTranscription(outcome: TranscriptionOutcome = "completed") {
    activeSession?.resolve(outcome)
    activeSession = null
  }

  return {
    isActive: () => activeSession !== null,
    emitResult: (result: TranscriptionResult) => activeSession?.onResult(result),
    endTranscription,
    getAvailability: vi.fn<Transcriber["getAvailability"]>(async () => "available"),
    requestPermission: vi.fn(async () => true),
    downloadModel: vi.fn<Transcriber["downloadModel"]>(async () => undefined),
    startTranscription: vi.fn<Transcriber["startTranscription"]>(({ onResult }) => ({
      outcome: new Promise(resolve => (activeSession = { onResult, resolve })),
      stopTranscription: () => endTranscription(),
      cancelTranscription: () => endTranscription(),
    })),
  }
}
