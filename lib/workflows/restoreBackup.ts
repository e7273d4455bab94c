import { sql } from "drizzle-orm"

import { deleteQueuedFiles } from "@/lib/attachments/fileDeletion"
import type { BackupArchiveServices, UnlockedBackup } from "@/lib/backup/backupArchive"
import { BACKUP_FILE_NAMES, createDamagedBackupError } from "@/lib/backup/backupFormat"
import { streamJsonLines } from "@/lib/backup/jsonLines"
import { mergeMemos, type MergeCounts } from "@/lib/backup/mergeMemos"
import { mergeBudgets } from "@/lib/backup/mergeRepository"
import { mergeTags } from "@/lib/backup/mergeTags"
import { memoRecordSchema, type MemoRecord } from "@/lib/backup/recordSchemas"
import { validateRecords, type ValidatedRecords } from "@/lib/backup/recordValidation"
import { deleteUncommittedFiles, installRestoredFiles } from "@/lib/backup/restoredFiles"
import type { Database } from "@/lib/database/database"
import { memos } from "@/lib/database/schema"
import { getRootCause } from "@/lib/errors/errorMessage"
import { logError } from "@/lib/errors/logError"
import { ValidationError } from "@/lib/errors/validationError"
import { extractArchive } from "@/lib/files/archives"
import { sumByteCounts } from "@/lib/files/byteCounts"
import { assertFreeSpace } from "@/lib/files/freeSpace"
import { withTemporaryDirectory } from "@/lib/files/temporaryDirectory"
import { joinUri } from "@/lib/files/uris"
import type { JobContext } from "@/lib/jobs/job"
import { startStage, type StagedProgress } from "@/lib/jobs/stagedProgress"
import { withBulkReindexing } from "@/lib/search/searchIndex"
import { updateSettings } from "@/lib/settings/settingsRepository"

const STAGES = ["extracting", "validating", "merging"] as const
/** Database bytes per record byte: text, search text and index, in both the log and the file. */
const DATABASE_GROWTH_FACTOR = 5

export type RestoreProgress = StagedProgress<(typeof STAGES)[number]>

interface MergeInput extends ValidatedRecords {
  createdAt: number
  memoBatches: AsyncIterable<MemoRecord[]>
}

function estimateRequiredByteCount({ entries }: UnlockedBackup): number {
  const recordEntries = entries.filter(entry => entry.path.endsWith(".jsonl"))
  return sumByteCounts(entries) + sumByteCounts(recordEntries) * DATABASE_GROWTH_FACTOR
}

async function mergeRecords(transaction: Database, input: MergeInput): Promise<MergeCounts> {
  // A library in use keeps its settings. An empty one becomes exactly what the backup holds.
  if ((await transaction.$count(memos)) === 0) {
    await updateSettings(transaction, { ...input.settings, lastBackupAt: input.createdAt })
  }
  await mergeBudgets(transaction, input.budgets)
  const storedTagIds = await mergeTags(transaction, input.tags)

  const totals = { addedCount: 0, updatedCount: 0 }
  await withBulkReindexing(transaction, async reindexMemos => {
    for await (const records of input.memoBatches) {
      const retaggedRecords = records.map(record => ({
        ...record,
        tagIds: record.tagIds.flatMap(tagId => storedTagIds.get(tagId) ?? []),
      }))
      const { addedCount, updatedCount } = await mergeMemos(
        transaction,
        retaggedRecords,
        reindexMemos,
      )
      totals.addedCount += addedCount
      totals.updatedCount += updatedCount
    }
  })
  return totals
}

/** The password has opened the manifest. iOS also reports a damaged entry as a wrong password. */
function rethrowExtractionError(error: unknown): never {
  const isPasswordError = error instanceof ValidationError && error.code === "archiveWrongPassword"
  throw isPasswordError ? createDamagedBackupError(error.message) : error
}

/** Only the database detects two records with one id. */
function rethrowMergeError(error: unknown): never {
  const message = String(getRootCause(error))
  throw message.includes("constraint failed") ? createDamagedBackupError(message) : error
}

/** Merges `backup` into the library without deleting anything. It applies entirely or not at all. */
export async function restoreBackup(
  database: Database,
  services: BackupArchiveServices,
  backup: UnlockedBackup,
  job: JobContext<RestoreProgress>,
): Promise<MergeCounts> {
  const { fileStore } = services
  // A file that is about to be deleted must not count as present.
  await deleteQueuedFiles(database, fileStore)
  await deleteUncommittedFiles(database, fileStore)
  await assertFreeSpace(fileStore, estimateRequiredByteCount(backup))

  return withTemporaryDirectory(services, async directoryUri => {
    const { signal, reportProgress } = startStage(job, STAGES, "extracting")
    const options = { password: backup.password, signal, onProgress: reportProgress }
    await extractArchive(services, backup.uri, directoryUri, options).catch(rethrowExtractionError)

    const rootUri = joinUri(directoryUri, backup.rootPath)
    const validating = startStage(job, STAGES, "validating")
    const records = await validateRecords(fileStore, backup, rootUri, validating)

    const merging = startStage(job, STAGES, "merging")
    const memosUri = rootUri + BACKUP_FILE_NAMES.memos
    const memoBatches = streamJsonLines(fileStore, memosUri, memoRecordSchema, merging)
    const input = { ...records, createdAt: backup.manifest.createdAt, memoBatches }
    try {
      await installRestoredFiles(fileStore, rootUri, records.files, signal)
      return await database
        .runTransaction(transaction => mergeRecords(transaction, input))
        .catch(rethrowMergeError)
    } finally {
      await deleteUncommittedFiles(database, fileStore).catch(logError)
      // The log has grown to the size of the whole transaction, and would keep that size.
      await database.run(sql`pragma wal_checkpoint(truncate)`).catch(logError)
    }
  })
}
