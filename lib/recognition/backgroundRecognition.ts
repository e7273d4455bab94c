import { and, not } from "drizzle-orm"

import { createSerialQueue } from "@/lib/async/serialQueue"
import {
  AWAITS_RECOGNITION,
  storeRecognizedLines,
  updateAttachment,
  type Attachment,
} from "@/lib/attachments/attachmentRepository"
import type { Database } from "@/lib/database/database"
import { attachments } from "@/lib/database/schema"
import { isInList } from "@/lib/database/sqlLists"
import { logError } from "@/lib/errors/logError"

import { getAttachmentLines, type RecognitionServices } from "./attachmentText"

export const MAX_ATTEMPT_COUNT = 3

async function recognizePhoto(
  database: Database,
  services: RecognitionServices,
  { id, recognizedLines, recognitionAttemptCount }: Attachment,
): Promise<void> {
  if (recognizedLines || recognitionAttemptCount >= MAX_ATTEMPT_COUNT) {
    // This only deletes the original. "Extract text" can still read the stored image.
    return storeRecognizedLines(database, id, recognizedLines)
  }
  // Counted first, so that a photo that crashes the process cannot crash every launch.
  await updateAttachment(database, id, { recognitionAttemptCount: recognitionAttemptCount + 1 })
  await getAttachmentLines(database, services, id)
}

/** Recognizes each pending photo that is not in `failedIds`, and adds those that fail to it. */
export async function recognizePendingPhotos(
  database: Database,
  services: RecognitionServices,
  failedIds = new Set<string>(),
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const [photo] = await database
      .select()
      .from(attachments)
      .where(and(AWAITS_RECOGNITION, not(isInList(attachments.id, [...failedIds]))))
      .orderBy(attachments.createdAt)
      .limit(1)
    if (!photo) return
    await recognizePhoto(database, services, photo).catch((error: unknown) => {
      failedIds.add(photo.id)
      logError(error)
    })
  }
}

/** Runs now and after each commit, trying a photo once per launch. Returns the stop function. */
export function startBackgroundRecognition(
  database: Database,
  services: RecognitionServices,
): () => void {
  const controller = new AbortController()
  const failedIds = new Set<string>()
  const enqueueTask = createSerialQueue()
  let isScheduled = false

  function scheduleRun(): void {
    if (isScheduled) return
    isScheduled = true
    enqueueTask(() => {
      isScheduled = false
      return recognizePendingPhotos(database, services, failedIds, controller.signal)
    }).catch(logError)
  }

  const removeListener = database.addCommitListener(scheduleRun)
  scheduleRun()
  return () => {
    removeListener()
    controller.abort()
  }
}
