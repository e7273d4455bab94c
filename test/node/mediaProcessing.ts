import { randomUUID } from "node:crypto"
import { readFile } from "node:fs/promises"

import type { ImportServices } from "@/lib/attachments/attachmentFiles"
import type { FileStore } from "@/lib/services/fileServices"
import type { ImageProcessor, MediaInspector } from "@/lib/services/mediaProcessing"

import { loadCanvasKit, renderImage } from "./canvasKit"

const POSTER_SIZE = { width: 64, height: 36 }
const DURATION_MS = 42_000

async function writeCacheFile(fileStore: FileStore, bytes: Uint8Array) {
  const uri = fileStore.cacheDirectory + randomUUID()
  await fileStore.writeFile(uri, bytes)
  return uri
}

/** Decodes, resizes and encodes real pixels. It cannot decode HEIC. */
function createNodeImageProcessor(fileStore: FileStore): ImageProcessor {
  return {
    encodeImage: async (sourceUri, encoding) => {
      const canvasKit = await loadCanvasKit()
      const image = canvasKit.MakeImageFromEncoded(await readFile(new URL(sourceUri)))
      if (!image) return null
      const size = encoding.calculateSize({ width: image.width(), height: image.height() })
      const bytes = await renderImage({ ...size, ...encoding }, canvas => {
        if (encoding.flattensAlpha) canvas.clear(canvasKit.WHITE)
        canvas.scale(size.width / image.width(), size.height / image.height())
        canvas.drawImage(image, 0, 0)
      })
      image.delete()
      return { ...size, uri: await writeCacheFile(fileStore, bytes) }
    },
  }
}

/** Node has no audio or video decoder, so every file lasts 42 s and has a blue poster. */
function createNodeMediaInspector(fileStore: FileStore): MediaInspector {
  return {
    inspectVideo: async () => {
      const bytes = await renderImage(
        { ...POSTER_SIZE, format: "jpeg", quality: 0.5 },
        (canvas, canvasKit) => canvas.clear(canvasKit.BLUE),
      )
      const uri = await writeCacheFile(fileStore, bytes)
      return { durationMs: DURATION_MS, poster: { ...POSTER_SIZE, uri } }
    },
    getAudioDurationMs: async () => DURATION_MS,
  }
}

export function createNodeImportServices(fileStore: FileStore): ImportServices {
  return {
    fileStore,
    imageProcessor: createNodeImageProcessor(fileStore),
    mediaInspector: createNodeMediaInspector(fileStore),
  }
}
