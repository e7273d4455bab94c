// Files must be in place before the transaction that adds their rows commits. A journal names
// them first, so that after a failure or a kill exactly those without a row are deleted.
import { resolveStoredPath } from "@/lib/attachments/attachmentPaths"
import type { Database } from "@/lib/database/database"
import { attachments } from "@/lib/database/schema"
import { isInList } from "@/lib/database/sqlLists"
import { yieldToEventLoop } from "@/lib/jobs/job"
import type { FileStore } from "@/lib/services/fileServices"

import { toStoredPath } from "./mediaFiles"
import type { AttachmentFile } from "./recordValidation"

const JOURNAL_FILE_NAME = "restore-journal.json"

function getStoredUri(fileStore: FileStore, file: AttachmentFile): string {
  return resolveStoredPath(fileStore, toStoredPath(file.archivePath))
}

/** Moves the files that the library lacks out of `directoryUri`. */
export async function installRestoredFiles(
  fileStore: FileStore,
  directoryUri: string,
  files: AttachmentFile[],
  signal: AbortSignal,
): Promise<void> {
  const missingFiles: AttachmentFile[] = []
  for (const file of files) {
    if ((await fileStore.getFileSize(getStoredUri(fileStore, file))) === null)
      missingFiles.push(file)
    await yieldToEventLoop(signal)
  }

  // The move makes the journal appear whole or not at all.
  const temporaryJournalUri = directoryUri + JOURNAL_FILE_NAME
  await fileStore.writeFile(temporaryJournalUri, JSON.stringify(missingFiles))
  await fileStore.moveFile(temporaryJournalUri, resolveStoredPath(fileStore, JOURNAL_FILE_NAME))

  for (const file of missingFiles) {
    await fileStore.moveFile(directoryUri + file.archivePath, getStoredUri(fileStore, file))
    await yieldToEventLoop(signal)
  }
}

/** Deletes the journaled files that got no row. It runs after every restore, and at launch. */
export async function deleteUncommittedFiles(
  database: Database,
  fileStore: FileStore,
): Promise<void> {
  const journalUri = resolveStoredPath(fileStore, JOURNAL_FILE_NAME)
  const journalSize = await fileStore.getFileSize(journalUri)
  if (journalSize === null) return

  const journal = new TextDecoder().decode(await fileStore.readBytes(journalUri, 0, journalSize))
  const files = JSON.parse(journal) as AttachmentFile[]
  const attachmentIds = files.map(file => file.attachmentId)
  const rows = await database
    .select({ id: attachments.id })
    .from(attachments)
    .where(isInList(attachments.id, attachmentIds))
  const committedIds = new Set(rows.map(row => row.id))
  for (const file of files) {
    if (!committedIds.has(file.attachmentId))
      await fileStore.deleteEntry(getStoredUri(fileStore, file))
  }
  await fileStore.deleteEntry(journalUri)
}
