import { ValidationError } from "@/lib/errors/validationError"
import type { Services } from "@/lib/services/services"

import { createPosterPath, decodeSourceUri, resolveStoredPath } from "./attachmentPaths"
import type { Attachment } from "./attachmentRepository"
import { createDamagedFileError, createMissingSourceError } from "./attachmentSource"
import { calculateStoredSize, MAX_IMAGE_SIDE_PX } from "./imageSizing"

export type ImportServices = Pick<Services, "fileStore" | "imageProcessor" | "mediaInspector">

const JPEG_QUALITY = 0.85

/**
 * Brings the source into the document directory: an image to `originalUri`, any other kind to
 * `fileUri`. It does nothing if an interrupted attempt got that far.
 */
async function stageSource(
  { fileStore }: ImportServices,
  attachment: Attachment,
  movesSource: boolean,
): Promise<string> {
  const stagedUri = resolveStoredPath(fileStore, attachment.originalUri ?? attachment.fileUri)
  if ((await fileStore.getFileSize(stagedUri)) === attachment.bytes) return stagedUri

  const sourceUri = attachment.sourceUri && decodeSourceUri(fileStore, attachment.sourceUri)
  // Android throws once the grant for a picked document has expired.
  const sourceSize = sourceUri && (await fileStore.getFileSize(sourceUri).catch(() => null))
  if (!sourceUri || sourceSize !== attachment.bytes) throw createMissingSourceError(sourceUri)

  if (movesSource) {
    await fileStore.moveFile(sourceUri, stagedUri)
    return stagedUri
  }
  // A partial copy would count against the free space.
  await fileStore.deleteEntry(stagedUri)
  const freeByteCount = (await fileStore.getFreeByteCount()) ?? Infinity
  if (freeByteCount < attachment.bytes) {
    const message = `bytes ${attachment.bytes} exceeds freeByteCount ${freeByteCount}`
    throw new ValidationError("storageFull", message)
  }
  await fileStore.copyFile(sourceUri, stagedUri)
  return stagedUri
}

async function writeImage(
  { fileStore, imageProcessor }: ImportServices,
  attachment: Attachment,
  originalUri: string,
): Promise<Partial<Attachment>> {
  const isPhoto = attachment.kind === "image"
  const image = await imageProcessor.encodeImage(originalUri, {
    format: isPhoto ? "jpeg" : "png",
    quality: JPEG_QUALITY,
    calculateSize: calculateStoredSize,
    flattensAlpha: isPhoto && !originalUri.endsWith(".jpg"),
  })
  if (!image) throw createDamagedFileError(originalUri)

  const fileUri = resolveStoredPath(fileStore, attachment.fileUri)
  await fileStore.moveFile(image.uri, fileUri)
  return {
    width: image.width,
    height: image.height,
    bytes: (await fileStore.getFileSize(fileUri)) ?? 0,
    originalUri: isPhoto ? attachment.originalUri : null,
  }
}

async function writePoster(
  { fileStore, mediaInspector }: ImportServices,
  attachment: Attachment,
  videoUri: string,
): Promise<Partial<Attachment>> {
  const video = await mediaInspector.inspectVideo(videoUri, MAX_IMAGE_SIDE_PX)
  if (!video) throw createDamagedFileError(videoUri)

  const { poster, durationMs } = video
  if (!poster) return { durationMs, posterUri: null }
  const posterUri = createPosterPath(attachment.id)
  await fileStore.moveFile(poster.uri, resolveStoredPath(fileStore, posterUri))
  return { durationMs, posterUri, width: poster.width, height: poster.height }
}

/** Writes the files of a row that is not ready, and returns the columns that describe them. */
export async function writeAttachmentFiles(
  services: ImportServices,
  attachment: Attachment,
  movesSource: boolean,
): Promise<Partial<Attachment>> {
  const stagedUri = await stageSource(services, attachment, movesSource)
  switch (attachment.kind) {
    case "image":
    case "drawing":
      return writeImage(services, attachment, stagedUri)
    case "video":
      return writePoster(services, attachment, stagedUri)
    case "audio":
      return {
        durationMs:
          attachment.durationMs ?? (await services.mediaInspector.getAudioDurationMs(stagedUri)),
      }
    case "pdf":
    case "usdz":
      return {}
  }
}
