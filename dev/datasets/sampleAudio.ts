import { createWavBytes } from "../wavFile"

const TONE_FREQUENCIES_HZ = [392, 440, 523, 587, 523, 440]

/** Returns a WAV file with one decaying tone per second. */
export function createSampleAudio(durationMs: number): Uint8Array {
  return createWavBytes(durationMs, seconds => {
    const frequency = TONE_FREQUENCIES_HZ[Math.floor(seconds) % TONE_FREQUENCIES_HZ.length] ?? 0
    const envelope = 0.4 * Math.exp(-4 * (seconds % 1))
    return envelope * Math.sin(2 * Math.PI * frequency * seconds)
  })
}
