import { useEffect, useEffectEvent, useState } from "react"

import type { Recording } from "@/lib/services/audioRecorder"

const POLL_INTERVAL_MS = 100
const LEVEL_COUNT = 40
/** About the level of a quiet room, which the meter shows as silence. */
const NOISE_FLOOR_DB = -55

interface RecordingMeter {
  isPaused: boolean
  durationMs: number
  /** The latest input levels from 0 to 1, oldest first. */
  levels: number[]
}

const INITIAL_METER: RecordingMeter = {
  isPaused: false,
  durationMs: 0,
  levels: Array<number>(LEVEL_COUNT).fill(0),
}

/** Polls `recording`, because the system pauses and resumes it without an event. */
export function useRecordingMeter(
  recording: Recording | null,
  onEnded: () => void,
): RecordingMeter {
  const [meter, setMeter] = useState(INITIAL_METER)
  const handleEnded = useEffectEvent(onEnded)

  useEffect(() => {
    if (!recording) return
    const timer = setInterval(() => {
      const { state, durationMs, levelDb } = recording.getStatus()
      if (state === "ended") {
        clearInterval(timer)
        handleEnded()
        return
      }
      const isPaused = state === "paused"
      const level = Math.min(1, Math.max(0, 1 - levelDb / NOISE_FLOOR_DB))
      setMeter(({ levels }) => ({
        isPaused,
        durationMs,
        levels: isPaused ? levels : [...levels.slice(1), level],
      }))
    }, POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [recording])

  return meter
}
