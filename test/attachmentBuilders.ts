import { randomUUID } from "node:crypto"

import {
  storeRecognizedLines,
  updateAttachment,
  type NewAttachment,
} from "@/lib/attachments/attachmentRepository"
import { deleteQueuedFiles } from "@/lib/attachments/fileDeletion"
import { importAttachments } from "@/lib/attachments/importAttachments"
import type { Database } from "@/lib/database/database"
import type { AttachmentKind } from "@/lib/database/schema"
import type { FileStore } from "@/lib/services/fileServices"

import { renderImage } from "./node/canvasKit"
import { createNodeImportServices } from "./node/mediaProcessing"

/** The shortest content that passes validation, for the kinds that Node does not decode. */
export const FILE_HEADERS = {
  video: "\0\0\0\x18ftypmp42",
  audio: "\0\0\0\x18ftypM4A ",
  pdf: "%PDF-1.7\n",
  usdz: `PK\x03\x04${"\0".repeat(26)}model.usdc`,
}

export function createImageBytes(width: number, height: number, format: "jpeg" | "png" = "jpeg") {
  return renderImage({ width, height, format, quality: 0.9 }, (canvas, canvasKit) =>
    canvas.clear(canvasKit.RED),
  )
}

/** Writes a file into the cache directory, as a picker does. */
export async function writeSourceFile(
  fileStore: FileStore,
  fileName: string,
  data: string | Uint8Array,
) {
  const uri = `${fileStore.cacheDirectory}${randomUUID()}/${encodeURIComponent(fileName)}`
  await fileStore.writeFile(uri, data)
  return { uri, fileName, exif: null, mime: null, byteCount: null }
}

interface AttachmentOptions extends Partial<Omit<NewAttachment, "width" | "height">> {
  memoKey: number
  kind?: AttachmentKind
  width?: number
  height?: number
  /** Leaves a photo's `originalUri` set, as it is until its text is recognized. */
  keepsOriginal?: boolean
}

/** Inserts a ready attachment with its files: by default, a 64×48 photo. */
export async function insertAttachment(
  database: Database,
  fileStore: FileStore,
  options: AttachmentOptions,
) {
  const { memoKey, kind = "image", width = 64, height = 48, keepsOriginal, ...columns } = options
  const isImage = kind === "image" || kind === "drawing"
  const data = isImage ? await createImageBytes(width, height) : FILE_HEADERS[kind]
  const { uri } = await writeSourceFile(fileStore, "source", data)
  const result = await importAttachments(database, createNodeImportServices(fileStore), {
    memoKey,
    sources: [{ uri, kind, isTemporary: true }],
  })
  const [attachment] = result.attachments
  if (!attachment) throw result.failures[0]?.error

  if (!keepsOriginal) {
    await storeRecognizedLines(database, attachment.id, columns.recognizedLines ?? null)
    attachment.originalUri = null
  }
  await updateAttachment(database, attachment.id, { kind, ...columns })
  await deleteQueuedFiles(database, fileStore)
  return { ...attachment, ...columns }
}
