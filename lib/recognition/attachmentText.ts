import { eq } from "drizzle-orm"

import { createSerialQueue, type EnqueueTask } from "@/lib/async/serialQueue"
import { resolveStoredPath } from "@/lib/attachments/attachmentPaths"
import { storeRecognizedLines, type Attachment } from "@/lib/attachments/attachmentRepository"
import type { Database } from "@/lib/database/database"
import { attachments } from "@/lib/database/schema"
import { ValidationError } from "@/lib/errors/validationError"
import type { Services } from "@/lib/services/services"
import type { RecognizedLine } from "@/lib/services/textRecognizer"

import { recognizeImage } from "./imageRecognition"

export type RecognitionServices = Pick<Services, "fileStore" | "textRecognizer">

// One image at a time bounds the memory in use, and keeps an image from being recognized twice.
const queuesByDatabase = new WeakMap<Database, EnqueueTask>()

const TRANSPARENT_FORMAT_PATTERN = /\.(png|webp|gif)$/

/** The original comes first, because small print is unreadable in the stored image. */
async function listImageUris(
  { fileStore }: RecognitionServices,
  attachment: Attachment,
): Promise<string[]> {
  const uris: string[] = []
  for (const path of [attachment.originalUri, attachment.fileUri]) {
    const uri = path && resolveStoredPath(fileStore, path)
    if (uri && (await fileStore.getFileSize(uri)) !== null) uris.push(uri)
  }
  return uris
}

async function recognizeAttachment(
  services: RecognitionServices,
  attachment: Attachment,
): Promise<RecognizedLine[] | null> {
  const heightToWidthRatio = (attachment.height ?? 1) / (attachment.width ?? 1)
  const recognizeFile = (uri: string): Promise<RecognizedLine[]> =>
    recognizeImage(services.textRecognizer, uri, heightToWidthRatio).catch((error: unknown) => {
      throw new ValidationError("textRecognitionFailed", `uri ${uri}: ${String(error)}`)
    })

  const [imageUri, flattenedUri] = await listImageUris(services, attachment)
  if (!imageUri) return null
  const lines = await recognizeFile(imageUri)
  // A recognizer may read transparent pixels as black. The stored image has them as white.
  const mayHideText = lines.length === 0 && TRANSPARENT_FORMAT_PATTERN.test(imageUri)
  return mayHideText && flattenedUri ? recognizeFile(flattenedUri) : lines
}

async function ensureLines(
  database: Database,
  services: RecognitionServices,
  attachmentId: string,
): Promise<RecognizedLine[]> {
  const [attachment] = await database
    .select()
    .from(attachments)
    .where(eq(attachments.id, attachmentId))
  if (attachment?.recognizedLines) return attachment.recognizedLines

  const lines = attachment && (await recognizeAttachment(services, attachment))
  if (!lines) {
    throw new ValidationError("textSourceMissing", `attachmentId ${attachmentId} has no file`)
  }
  await storeRecognizedLines(database, attachmentId, lines)
  return lines
}

/**
 * Returns the lines of a ready image or drawing, recognizing and storing them if there are none
 * yet. Call it outside a transaction.
 */
export function getAttachmentLines(
  database: Database,
  services: RecognitionServices,
  attachmentId: string,
): Promise<RecognizedLine[]> {
  const enqueueTask = queuesByDatabase.get(database) ?? createSerialQueue()
  queuesByDatabase.set(database, enqueueTask)
  return enqueueTask(() => ensureLines(database, services, attachmentId))
}
