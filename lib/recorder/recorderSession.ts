import { createSerialQueue } from "@/lib/async/serialQueue"
import type { AttachmentSource } from "@/lib/attachments/attachmentSource"
import { logError } from "@/lib/errors/logError"
import type { RecordedAudio, Recording } from "@/lib/services/audioRecorder"
import type { Services } from "@/lib/services/services"

import { deleteJournalEntry, writeJournalEntry } from "./recordingJournal"
import { createRecordingSource } from "./recordingSource"

/** Android leaves an unplayable file if it stops before the first samples. */
const MIN_DURATION_MS = 500

export type RecorderNotice = "permissionDenied" | "failed" | "interrupted" | "saveFailed"

export interface RecorderState {
  status: "closed" | "active" | RecorderNotice
  /** Set while "active", once the microphone has started. */
  recording?: Recording
}

export interface RecorderSession {
  startRecording: () => Promise<void>
  saveRecording: () => Promise<void>
  /** Saves a running recording, and sets the status to "interrupted". */
  interruptRecording: () => Promise<void>
  discardRecording: () => Promise<void>
}

interface RecorderSessionOptions {
  memoKey: number
  /** Resolves to true if the attachment is ready. */
  attachSource: (source: AttachmentSource) => Promise<boolean>
  onChange: (state: RecorderState) => void
}

/** Only `discardRecording` drops audio. Commands run in order, and never reject. */
export function createRecorderSession(
  { audioRecorder, fileStore }: Pick<Services, "audioRecorder" | "fileStore">,
  { memoKey, attachSource, onChange }: RecorderSessionOptions,
): RecorderSession {
  const enqueueTask = createSerialQueue()
  let recording: Recording | null = null
  let unsavedAudio: RecordedAudio | null = null
  let isRequestingPermission = false

  function enqueueCommand(command: () => Promise<void>): Promise<void> {
    return enqueueTask(command).catch((error: unknown) => {
      logError(error)
      onChange({ status: unsavedAudio ? "saveFailed" : "failed" })
    })
  }

  async function startRecording(): Promise<void> {
    if (recording || unsavedAudio) return
    onChange({ status: "active" })
    isRequestingPermission = true
    const isGranted = await audioRecorder.requestPermission().finally(() => {
      isRequestingPermission = false
    })
    if (!isGranted) return onChange({ status: "permissionDenied" })
    recording = await audioRecorder.startRecording()
    await writeJournalEntry(fileStore, { memoKey, uri: recording.uri }).catch(logError)
    onChange({ status: "active", recording })
  }

  async function stopRecording(): Promise<RecordedAudio | null> {
    const stoppedRecording = recording
    recording = null
    if (stoppedRecording) unsavedAudio = await stoppedRecording.stopRecording()
    return unsavedAudio
  }

  async function discardRecording(): Promise<void> {
    const audio = await stopRecording()
    unsavedAudio = null
    onChange({ status: "closed" })
    if (!audio) return
    await fileStore.deleteEntry(audio.uri).catch(logError)
    await deleteJournalEntry(fileStore, audio.uri).catch(logError)
  }

  async function saveRecording(savedStatus: "closed" | "interrupted"): Promise<void> {
    // A sheet that was dragged away must pass through "closed" to reopen for a failure.
    if (savedStatus === "closed") onChange({ status: "closed" })
    const audio = await stopRecording()
    if (!audio || audio.durationMs < MIN_DURATION_MS) return discardRecording()
    const isSaved = await attachSource(createRecordingSource(audio.uri, audio.durationMs))
    // Once the import has taken the file, its failed attachment offers the retry.
    if (!isSaved && (await fileStore.getFileSize(audio.uri)) !== null) {
      return onChange({ status: "saveFailed" })
    }
    unsavedAudio = null
    onChange({ status: isSaved ? savedStatus : "closed" })
    await deleteJournalEntry(fileStore, audio.uri).catch(logError)
  }

  return {
    startRecording: () => enqueueCommand(startRecording),
    saveRecording: () => enqueueCommand(() => saveRecording("closed")),
    interruptRecording: async () => {
      // Android reports the app state "background" during its permission prompt.
      if (isRequestingPermission) return
      await enqueueCommand(async () => {
        if (recording) await saveRecording("interrupted")
      })
    },
    discardRecording: () => enqueueCommand(discardRecording),
  }
}
