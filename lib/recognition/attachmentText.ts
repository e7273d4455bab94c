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

/** Prefers the full-size original, because small print is unreadable in the stored image. */
async function findImageUri(
  { fileStore }: RecognitionServices,
  attachment: Attachment,
): Promise<string | null> {
  for (const path of [attachment.originalUri, attachment.fileUri]) {
    const uri = path && resolveStoredPath(fileStore, path)
    if (uri && (await fileStore.getFileSize(uri)) !== null) return uri
  }
  return null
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

  const imageUri = attachment && (await findImageUri(services, attachment))
  if (!imageUri) {
    throw new ValidationError("textSourceMissing", `attachmentId ${attachmentId} has no file`)
  }
  const heightToWidthRatio = (attachment.height ?? 1) / (attachment.width ?? 1)
  const lines = await recognizeImage(services.textRecognizer, imageUri, heightToWidthRatio).catch(
    (error: unknown) => {
      throw new ValidationError("textRecognitionFailed", `imageUri ${imageUri}: ${String(error)}`)
    },
  )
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
