import { randomUUID } from "node:crypto"

import { vi } from "vitest"

import type { Recording, RecordingStatus } from "@/lib/services/audioRecorder"
import type { FileStore } from "@/lib/services/fileServices"

import { FILE_HEADERS } from "../attachmentBuilders"

export function createFakeAudioRecorder(fileStore: FileStore) {
  const outputDirectory = `${fileStore.documentDirectory}Audio/`
  const status: RecordingStatus = { state: "ended", durationMs: 0, levelDb: -20 }
  const setStatus = (changes: Partial<RecordingStatus>) => void Object.assign(status, changes)

  async function startRecording(): Promise<Recording> {
    const uri = `${outputDirectory}${randomUUID()}.m4a`
    await fileStore.writeFile(uri, FILE_HEADERS.audio)
    setStatus({ state: "recording", durationMs: 1000 })
    return {
      uri,
      getStatus: () => ({ ...status }),
      pauseRecording: () => setStatus({ state: "paused" }),
      resumeRecording: () => setStatus({ state: "recording" }),
      stopRecording: async () => {
        setStatus({ state: "ended" })
        return { uri, durationMs: status.durationMs }
      },
    }
  }

  return {
    /** Simulates elapsed time, or a pause or an end that the system causes. */
    setStatus,
    requestPermission: vi.fn(async () => true),
    startRecording: vi.fn(startRecording),
  }
}
