import { useEffect, useRef, useState } from "react"

import type { MemoDraft } from "@/lib/drafts/memoDraft"
import { logError } from "@/lib/errors/logError"
import { useAppStateChange } from "@/lib/react/useAppStateChange"
import { useServices } from "@/lib/services/servicesContext"
import type { Transcription, TranscriptionOutcome } from "@/lib/services/transcriber"

import { readAudioFormat } from "./audioFormat"
import { EMPTY_TRANSCRIPT, startDraftTranscription, type Transcript } from "./draftTranscription"
import { useRefreshSpeechStatus } from "./speechQueries"

export type TranscriptionStatus = "idle" | "running" | "cancelled" | TranscriptionOutcome

interface TranscriptionControls extends Omit<Transcription, "outcome"> {
  status: TranscriptionStatus
  transcript: Transcript
  startTranscription: () => void
}

/** Transcribes `audioUri`, or else the microphone, into `draft`. Unmounting cancels it. */
export function useTranscription(draft: MemoDraft, audioUri?: string): TranscriptionControls {
  const { fileStore, transcriber } = useServices()
  const refreshSpeechStatus = useRefreshSpeechStatus()
  const [status, setStatus] = useState<TranscriptionStatus>("idle")
  const [transcript, setTranscript] = useState(EMPTY_TRANSCRIPT)
  const controllerRef = useRef<AbortController | null>(null)
  const transcriptionRef = useRef<Transcription | null>(null)

  async function runTranscription(signal: AbortSignal): Promise<TranscriptionStatus> {
    if (!(await transcriber.requestPermission())) {
      await refreshSpeechStatus()
      return "idle"
    }
    const audioFile = audioUri
      ? { uri: audioUri, format: await readAudioFormat(fileStore, audioUri) }
      : undefined
    if (signal.aborted) return "idle"
    setTranscript(EMPTY_TRANSCRIPT)
    setStatus("running")
    const options = { draft, audioFile, onProgress: setTranscript }
    const transcription = startDraftTranscription(transcriber, options)
    transcriptionRef.current = transcription
    signal.addEventListener("abort", transcription.cancelTranscription)
    const outcome = await transcription.outcome
    return signal.aborted ? "cancelled" : outcome
  }

  async function startTranscription(): Promise<void> {
    if (controllerRef.current) return
    controllerRef.current = new AbortController()
    const finalStatus = await runTranscription(controllerRef.current.signal).catch(logError)
    controllerRef.current = null
    transcriptionRef.current = null
    setStatus(finalStatus ?? "failed")
  }

  useEffect(() => () => controllerRef.current?.abort(), [])

  useAppStateChange(appState => {
    // Android's permission prompt also reports "background", before anything has started.
    if (appState !== "background" || !transcriptionRef.current) return
    controllerRef.current?.abort()
    void draft.flushChanges()
  })

  return {
    status,
    transcript,
    startTranscription: () => void startTranscription(),
    stopTranscription: () => transcriptionRef.current?.stopTranscription(),
    cancelTranscription: () => controllerRef.current?.abort(),
  }
}
