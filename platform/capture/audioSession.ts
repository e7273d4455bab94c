import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake"

import { setAudioMode } from "./audioMode"

const KEEP_AWAKE_TAG = "audio-session"

export interface AudioSession {
  /** Pair each call with one call of `releaseSession`, also if it rejects. */
  acquireSession: () => Promise<void>
  /** Never rejects. */
  releaseSession: () => Promise<void>
}

/**
 * Allows recording and prevents auto-lock, which would end it. It counts references, because
 * a dictation that ends late would otherwise stop the recording that has started since.
 */
export function createAudioSession(): AudioSession {
  let referenceCount = 0
  return {
    acquireSession: async () => {
      referenceCount += 1
      await Promise.all([
        setAudioMode({ allowsRecording: true }),
        activateKeepAwakeAsync(KEEP_AWAKE_TAG),
      ])
    },
    releaseSession: async () => {
      referenceCount -= 1
      if (referenceCount > 0) return
      await Promise.all([
        setAudioMode({ allowsRecording: false }),
        deactivateKeepAwake(KEEP_AWAKE_TAG),
      ]).catch(console.warn)
    },
  }
}
