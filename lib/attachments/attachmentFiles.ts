import { withTimeout } from "@/lib/async/timeout"
import { assertFreeSpace } from "@/lib/files/freeSpace"
import type { FileStore } from "@/lib/services/fileServices"
import type { Services } from "@/lib/services/services"

import { createPosterPath, decodeSourceUri, resolveStoredPath } from "./attachmentPaths"
import type { Attachment } from "./attachmentRepository"
import { createDamagedFileError, createMissingSourceError } from "./attachmentSource"
import { calculateStoredSize, MAX_IMAGE_SIDE_PX } from "./imageSizing"

export type ImportServices = Pick<Services, "fileStore" | "imageProcessor" | "mediaInspector">

const JPEG_QUALITY = 0.85
/** Checked beforehand, because Android's encoder leaves a truncated file on a full disk. */
const ENCODING_BYTE_COUNT = 5_000_000
/** A cloud provider downloads the source during the copy. */
const COPY_TIMEOUT_MS = 300_000

/** Where the source goes first: an image to `originalUri`, any other kind to `fileUri`. */
function getStagedUri(fileStore: FileStore, attachment: Attachment): string {
  return resolveStoredPath(fileStore, attachment.originalUri ?? attachment.fileUri)
}

/** Finds a complete source of a row that is not ready. An earlier attempt may have staged it. */
export async function findSourceUri(
  fileStore: FileStore,
  attachment: Attachment,
): Promise<string | null> {
  if (attachment.sourceUri === null) return null
  const sourceUri = decodeSourceUri(fileStore, attachment.sourceUri)
  for (const uri of [getStagedUri(fileStore, attachment), sourceUri]) {
    // Android throws once the grant for a picked document has expired.
    const byteCount = await fileStore.getFileSize(uri).catch(() => null)
    if (byteCount === attachment.bytes) return uri
  }
  return null
}

async function stageSource(
  fileStore: FileStore,
  attachment: Attachment,
  movesSource: boolean,
): Promise<string> {
  const stagedUri = getStagedUri(fileStore, attachment)
  const sourceUri = await findSourceUri(fileStore, attachment)
  if (sourceUri === null) throw createMissingSourceError(attachment.sourceUri)
  if (sourceUri === stagedUri) return stagedUri

  if (movesSource) {
    await fileStore.moveFile(sourceUri, stagedUri)
  } else {
    await assertFreeSpace(fileStore, attachment.bytes)
    await withTimeout(fileStore.copyFile(sourceUri, stagedUri), { timeoutMs: COPY_TIMEOUT_MS })
  }
  return stagedUri
}

async function writeImage(
  { fileStore, imageProcessor }: ImportServices,
  attachment: Attachment,
  originalUri: string,
): Promise<Partial<Attachment>> {
  await assertFreeSpace(fileStore, ENCODING_BYTE_COUNT)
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
  await assertFreeSpace(fileStore, ENCODING_BYTE_COUNT)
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
  const stagedUri = await stageSource(services.fileStore, attachment, movesSource)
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
