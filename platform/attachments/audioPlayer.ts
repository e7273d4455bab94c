import { createAudioPlayer as createExpoAudioPlayer } from "expo-audio"

import type { AudioPlaybackStatus, AudioPlayer } from "@/lib/services/mediaPlayback"

import { setAudioMode } from "../capture/audioMode"

const STATUS_INTERVAL_MS = 100
const LOAD_TIMEOUT_MS = 3000

function convertToMilliseconds(seconds: number): number {
  return Number.isFinite(seconds) && seconds > 0 ? Math.round(seconds * 1000) : 0
}

export function createAudioPlayer(
  uri: string,
  onStatus: (status: AudioPlaybackStatus) => void,
): AudioPlayer {
  const player = createExpoAudioPlayer({ uri }, { updateInterval: STATUS_INTERVAL_MS })
  const subscription = player.addListener("playbackStatusUpdate", status => {
    if (status.didJustFinish) {
      // The player stays at the end, and on Android a later seek would resume it.
      player.pause()
      void player.seekTo(0)
    }
    onStatus({
      isPlaying: status.playing && !status.didJustFinish,
      positionMs: status.didJustFinish ? 0 : convertToMilliseconds(status.currentTime),
      durationMs: convertToMilliseconds(status.duration),
      hasError: Boolean(status.error),
    })
  })
  let isReleased = false

  return {
    play: async () => {
      await setAudioMode({ allowsRecording: false })
      if (!isReleased) player.play()
    },
    pause: () => player.pause(),
    seekTo: positionMs => player.seekTo(positionMs / 1000, 0, 0),
    release: () => {
      isReleased = true
      subscription.remove()
      player.pause()
      player.remove()
      player.release()
    },
  }
}

export async function getAudioDurationMs(uri: string): Promise<number | null> {
  const { promise, resolve } = Promise.withResolvers<number | null>()
  const timer = setTimeout(() => resolve(null), LOAD_TIMEOUT_MS)
  const player = createAudioPlayer(uri, ({ durationMs, hasError }) => {
    if (hasError) resolve(null)
    else if (durationMs > 0) resolve(durationMs)
  })
  const durationMs = await promise
  clearTimeout(timer)
  player.release()
  return durationMs
}
