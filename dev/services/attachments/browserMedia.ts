import { calculateStoredSize } from "@/lib/attachments/imageSizing"
import type { EncodedImage, ImageSize, VideoProperties } from "@/lib/services/mediaProcessing"

const POSTER_QUALITY = 0.8

function encodeJpeg(
  source: CanvasImageSource,
  { width, height }: ImageSize,
  quality: number,
): EncodedImage {
  const canvas = Object.assign(document.createElement("canvas"), { width, height })
  const context = canvas.getContext("2d")
  if (!context) throw new Error("canvas has no 2d context")
  context.fillStyle = "white"
  context.fillRect(0, 0, width, height)
  context.drawImage(source, 0, 0, width, height)
  return { width, height, uri: canvas.toDataURL("image/jpeg", quality) }
}

export async function flattenToJpeg(source: EncodedImage, quality: number): Promise<EncodedImage> {
  const image = Object.assign(new Image(), { src: source.uri })
  await image.decode()
  return encodeJpeg(image, source, quality)
}

export function inspectVideo(uri: string): Promise<VideoProperties | null> {
  return new Promise(resolve => {
    const video = Object.assign(document.createElement("video"), { src: uri, preload: "auto" })
    video.onerror = () => resolve(null)
    // A frame can be drawn only after a seek.
    video.onloadeddata = () => (video.currentTime = 0.001)
    video.onseeked = () => {
      const size = calculateStoredSize({ width: video.videoWidth, height: video.videoHeight })
      const durationMs = Number.isFinite(video.duration) ? Math.round(video.duration * 1000) : 0
      resolve({ durationMs, poster: encodeJpeg(video, size, POSTER_QUALITY) })
    }
  })
}
