import { useEffect, useRef, useState } from "react"
import { useTranslation } from "react-i18next"

import { useShowToast } from "@/components/ui/Toast"
import { getErrorMessage } from "@/lib/errors/errorMessage"
import { logError } from "@/lib/errors/logError"
import type { AudioPlaybackStatus, AudioPlayer } from "@/lib/services/mediaPlayback"
import { useServices } from "@/lib/services/servicesContext"

const INITIAL_STATUS = { isPlaying: false, positionMs: 0, durationMs: 0, hasError: false }

interface AudioPlayback extends AudioPlaybackStatus {
  togglePlayback: () => void
  seekTo: (positionMs: number) => void
}

/** Holds a player for as long as `isEnabled` is true. */
export function useAudioPlayback(
  uri: string,
  storedDurationMs: number | null,
  isEnabled: boolean,
): AudioPlayback {
  const { t } = useTranslation()
  const showToast = useShowToast()
  const { createAudioPlayer } = useServices()
  const playerRef = useRef<AudioPlayer>(null)
  const [status, setStatus] = useState(INITIAL_STATUS)
  const durationMs = status.durationMs || (storedDurationMs ?? 0)

  useEffect(() => {
    if (!isEnabled) return
    const player = createAudioPlayer(uri, setStatus)
    playerRef.current = player
    return () => {
      playerRef.current = null
      player.release()
      setStatus(INITIAL_STATUS)
    }
  }, [createAudioPlayer, uri, isEnabled])

  function togglePlayback(): void {
    if (status.isPlaying) return playerRef.current?.pause()
    playerRef.current
      ?.play()
      .catch((error: unknown) => showToast({ message: getErrorMessage(error, t) }))
  }

  function seekTo(requestedPositionMs: number): void {
    const positionMs = Math.max(0, Math.min(durationMs, requestedPositionMs))
    // Without this, the thumb would jump back until the player reports its new position.
    setStatus(current => ({ ...current, positionMs }))
    playerRef.current?.seekTo(positionMs).catch(logError)
  }

  return { ...status, durationMs, togglePlayback, seekTo }
}
