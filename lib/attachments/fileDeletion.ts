import { gt } from "drizzle-orm"

import { createSerialQueue } from "@/lib/async/serialQueue"
import type { Database } from "@/lib/database/database"
import { pendingFileDeletions } from "@/lib/database/schema"
import { isInList } from "@/lib/database/sqlLists"
import { logError } from "@/lib/errors/logError"
import type { FileStore } from "@/lib/services/fileServices"

import { resolveStoredPath } from "./attachmentPaths"

const BATCH_SIZE = 200

/**
 * Deletes the files that the triggers have queued. It never infers from the absence of a row that
 * a file is unused, so an empty or replaced database deletes nothing.
 */
export async function deleteQueuedFiles(
  database: Database,
  fileStore: FileStore,
  afterPath = "",
): Promise<void> {
  const rows = await database
    .select()
    .from(pendingFileDeletions)
    .where(gt(pendingFileDeletions.path, afterPath))
    .orderBy(pendingFileDeletions.path)
    .limit(BATCH_SIZE)
  const lastRow = rows.at(-1)
  if (!lastRow) return

  const deletedPaths: string[] = []
  for (const { path } of rows) {
    // A path that fails stays in the queue, and does not block the others.
    await fileStore
      .deleteEntry(resolveStoredPath(fileStore, path))
      .then(() => deletedPaths.push(path), logError)
  }
  if (deletedPaths.length > 0) {
    await database.runTransaction(async transaction => {
      await transaction
        .delete(pendingFileDeletions)
        .where(isInList(pendingFileDeletions.path, deletedPaths))
    })
  }
  await deleteQueuedFiles(database, fileStore, lastRow.path)
}

/** Drains the queue now and after each commit. Returns the function that stops it. */
export function startFileDeletion(database: Database, fileStore: FileStore): () => void {
  const enqueueTask = createSerialQueue()
  const scheduleDeletion = (): void =>
    void enqueueTask(() => deleteQueuedFiles(database, fileStore)).catch(logError)
  scheduleDeletion()
  return database.addCommitListener(scheduleDeletion)
}
