import type { ImportServices } from "@/lib/attachments/attachmentFiles"
import { createFilePath, encodeSourceUri } from "@/lib/attachments/attachmentPaths"
import {
  appendAttachments,
  listAttachments,
  type Attachment,
} from "@/lib/attachments/attachmentRepository"
import { importAttachments } from "@/lib/attachments/importAttachments"
import { ensureMemoKey } from "@/lib/attachments/recoveryMemo"
import type { Database } from "@/lib/database/database"
import { logError } from "@/lib/errors/logError"
import { readAudioFormat } from "@/lib/recognition/audioFormat"

import { deleteJournalEntry, listJournalEntries, type JournalEntry } from "./recordingJournal"
import { createRecordingSource } from "./recordingSource"

/** True for the failed attachment that stands for an unplayable recording. It has no source. */
export function isLostRecording({ kind, status, bytes }: Attachment): boolean {
  return kind === "audio" && status === "failed" && bytes === 0
}

/** An MP4 file gets its index when the recorder stops, and cannot be decoded without it. */
async function isPlayable(services: ImportServices, uri: string): Promise<boolean> {
  // The answer decides a deletion, so either source of evidence is enough.
  const format = await readAudioFormat(services.fileStore, uri).catch(() => null)
  return format !== null || (await services.mediaInspector.getAudioDurationMs(uri)) !== null
}

async function recoverRecording(
  database: Database,
  services: ImportServices,
  entry: JournalEntry,
): Promise<void> {
  const { fileStore } = services
  const { uri } = entry
  // The file was already imported or discarded.
  if ((await fileStore.getFileSize(uri)) === null) return

  // The editor discards a new, empty memo when it closes with a recording that failed to save.
  const memoKey = await ensureMemoKey(database, entry.memoKey)
  const sourceUri = encodeSourceUri(fileStore, uri)
  const hasRow = (await listAttachments(database, memoKey)).some(row => row.sourceUri === sourceUri)

  if (await isPlayable(services, uri)) {
    if (hasRow) return
    const sources = [createRecordingSource(uri)]
    const { failures } = await importAttachments(database, services, { memoKey, sources })
    if (failures[0]) throw failures[0].error
    return
  }

  if (!hasRow) {
    const id = database.createId()
    const fileUri = createFilePath(id, "m4a")
    await appendAttachments(database, memoKey, [
      { id, kind: "audio", status: "failed", fileUri, sourceUri, mime: "audio/mp4", bytes: 0 },
    ])
  }
  await fileStore.deleteEntry(uri)
}

/**
 * At launch, attaches each recording that the previous run did not save. An unplayable one becomes
 * a failed attachment, and its file is deleted. After an error, the entry stays for the next launch.
 */
export async function recoverRecordings(
  database: Database,
  services: ImportServices,
): Promise<void> {
  for (const entry of await listJournalEntries(services.fileStore)) {
    await recoverRecording(database, services, entry)
      .then(() => deleteJournalEntry(services.fileStore, entry.uri))
      .catch(logError)
  }
}
