import { ImageManipulator, SaveFormat } from "expo-image-manipulator"
import { createVideoPlayer, type VideoPlayer } from "expo-video"

import type { EncodedImage, VideoProperties } from "@/lib/services/mediaProcessing"

import { saveRendering } from "./imageProcessor"

const LOAD_TIMEOUT_MS = 10_000
const POLL_INTERVAL_MS = 25
const POSTER_QUALITY = 0.8

/** Polls, because no one event marks on both platforms that the duration is known. */
async function waitUntilLoaded(player: VideoPlayer): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < LOAD_TIMEOUT_MS; elapsedMs += POLL_INTERVAL_MS) {
    if (player.status === "error" || player.duration > 0) return
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS))
  }
  throw new Error(`video did not load within ${LOAD_TIMEOUT_MS} ms`)
}

async function savePoster(player: VideoPlayer, maxSidePx: number): Promise<EncodedImage | null> {
  const bounds = { maxWidth: maxSidePx, maxHeight: maxSidePx }
  // A video that plays is worth keeping, even if no frame can be extracted from it.
  const [frame] = await player.generateThumbnailsAsync([0], bounds).catch(() => [])
  if (!frame) return null
  const context = ImageManipulator.manipulate(frame)
  try {
    return await saveRendering(context, { format: SaveFormat.JPEG, compress: POSTER_QUALITY })
  } finally {
    context.release()
    frame.release()
  }
}

export async function inspectVideo(
  uri: string,
  maxPosterSidePx: number,
): Promise<VideoProperties | null> {
  const player = createVideoPlayer(uri)
  try {
    await waitUntilLoaded(player)
    if (player.status === "error") return null
    const durationMs = Math.round(player.duration * 1000)
    return { durationMs, poster: await savePoster(player, maxPosterSidePx) }
  } finally {
    player.release()
  }
}
