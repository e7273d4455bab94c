import type { AudioRecorder, RecordingStatus } from "@/lib/services/audioRecorder"
import type { FileStore } from "@/lib/services/fileServices"

import { createWavBytes } from "../../wavFile"

/** Rises and falls like syllables within phrases. */
function simulateLevelDb(durationMs: number): number {
  return -50 + 46 * Math.abs(Math.sin(durationMs / 83) * Math.sin(durationMs / 470))
}

/** Records silence. Set localStorage's "microphone" to "denied" or "busy" to simulate that. */
export function createAudioRecorder(fileStore: FileStore): AudioRecorder {
  return {
    requestPermission: () => Promise.resolve(localStorage.getItem("microphone") !== "denied"),
    startRecording: () => {
      if (localStorage.getItem("microphone") === "busy") {
        return Promise.reject(new Error('microphone is "busy"'))
      }
      const uri = `${fileStore.cacheDirectory}${crypto.randomUUID()}.wav`
      let state: RecordingStatus["state"] = "recording"
      let durationMs = 0
      let updatedAt = performance.now()

      function updateState(nextState: RecordingStatus["state"]): RecordingStatus {
        if (state === "recording") durationMs += performance.now() - updatedAt
        updatedAt = performance.now()
        state = nextState
        return { state, durationMs, levelDb: simulateLevelDb(durationMs) }
      }

      return Promise.resolve({
        uri,
        getStatus: () => updateState(state),
        pauseRecording: () => void updateState("paused"),
        resumeRecording: () => void updateState("recording"),
        stopRecording: async () => {
          updateState("ended")
          await fileStore.writeFile(uri, createWavBytes(durationMs))
          return { uri, durationMs }
        },
      })
    },
  }
}
