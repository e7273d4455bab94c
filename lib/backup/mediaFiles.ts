import { resolveStoredPath } from "@/lib/attachments/attachmentPaths"
import type { Attachment } from "@/lib/attachments/attachmentRepository"
import { deleteQueuedFiles } from "@/lib/attachments/fileDeletion"
import type { Database } from "@/lib/database/database"
import type { FileStore } from "@/lib/services/fileServices"

import { MEDIA_DIRECTORY } from "./backupFormat"

export function toStoredPath(archivePath: string): string {
  return MEDIA_DIRECTORY + archivePath
}

function toArchivePath(storedPath: string): string {
  return storedPath.slice(MEDIA_DIRECTORY.length)
}

/** Returns the media directory for archiving in place, without the files of deleted attachments. */
export async function prepareMediaDirectory(
  database: Database,
  fileStore: FileStore,
): Promise<string> {
  await deleteQueuedFiles(database, fileStore)
  return resolveStoredPath(fileStore, MEDIA_DIRECTORY)
}

/** Returns the attachments that have a complete file, with their paths inside an archive. */
export async function listArchivableAttachments(
  fileStore: FileStore,
  attachments: Attachment[],
): Promise<Attachment[]> {
  const getStoredSize = (path: string): Promise<number | null> =>
    fileStore.getFileSize(resolveStoredPath(fileStore, path))

  const archivableAttachments: Attachment[] = []
  for (const attachment of attachments) {
    const { status, fileUri, posterUri } = attachment
    const bytes = status === "ready" ? await getStoredSize(fileUri) : null
    if (bytes === null) continue
    const hasPoster = posterUri !== null && (await getStoredSize(posterUri)) !== null
    archivableAttachments.push({
      ...attachment,
      bytes,
      fileUri: toArchivePath(fileUri),
      posterUri: hasPoster ? toArchivePath(posterUri) : null,
    })
  }
  return archivableAttachments
}
