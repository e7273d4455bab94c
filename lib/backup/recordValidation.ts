import type { JobContext } from "@/lib/jobs/job"
import type { FileStore } from "@/lib/services/fileServices"

import type { UnlockedBackup } from "./backupArchive"
import { BACKUP_FILE_NAMES, createDamagedBackupError, type RecordCounts } from "./backupFormat"
import { readJsonLines, streamJsonLines } from "./jsonLines"
import { addMemoToCounts, EMPTY_RECORD_COUNTS } from "./recordCounts"
import {
  budgetRecordSchema,
  memoRecordSchema,
  settingsRecordSchema,
  tagRecordSchema,
  type AttachmentRecord,
  type BudgetRecord,
  type SettingsRecord,
  type TagRecord,
} from "./recordSchemas"

export interface AttachmentFile {
  attachmentId: string
  archivePath: string
}

/** Everything in a backup but the memos, which are too many to hold. */
export interface ValidatedRecords {
  settings: SettingsRecord
  tags: TagRecord[]
  budgets: BudgetRecord[]
  files: AttachmentFile[]
}

function assertIntact(condition: unknown, message: string): asserts condition {
  if (!condition) throw createDamagedBackupError(message)
}

function assertCountsMatch(counts: RecordCounts, expectedCounts: RecordCounts): void {
  for (const name of Object.keys(counts) as (keyof RecordCounts)[]) {
    const message = `Found ${counts[name]} ${name}, but the manifest has ${expectedCounts[name]}`
    assertIntact(counts[name] === expectedCounts[name], message)
  }
}

/** Checks every record in `directoryUri`, and that the archive has each file that they name. */
export async function validateRecords(
  fileStore: FileStore,
  backup: Pick<UnlockedBackup, "entries" | "manifest" | "rootPath">,
  directoryUri: string,
  job: JobContext,
): Promise<ValidatedRecords> {
  const sizesByPath = new Map(backup.entries.map(entry => [entry.path, entry.byteCount]))

  function assertEntryExists(path: string): void {
    assertIntact(sizesByPath.has(backup.rootPath + path), `The archive has no entry ${path}`)
  }

  function listFiles({ id, fileUri, posterUri, bytes }: AttachmentRecord): AttachmentFile[] {
    const paths = posterUri === null ? [fileUri] : [fileUri, posterUri]
    paths.forEach(assertEntryExists)
    const entrySize = sizesByPath.get(backup.rootPath + fileUri)
    assertIntact(entrySize === bytes, `${fileUri} has ${entrySize} bytes instead of ${bytes}`)
    return paths.map(archivePath => ({ attachmentId: id, archivePath }))
  }

  Object.values(BACKUP_FILE_NAMES).forEach(assertEntryExists)
  const getUri = (name: keyof typeof BACKUP_FILE_NAMES): string =>
    directoryUri + BACKUP_FILE_NAMES[name]
  const { signal } = job
  const [settings] = await readJsonLines(
    fileStore,
    getUri("settings"),
    settingsRecordSchema,
    signal,
  )
  assertIntact(settings, "The settings record is missing")
  const budgets = await readJsonLines(fileStore, getUri("budgets"), budgetRecordSchema, signal)
  const tags = await readJsonLines(fileStore, getUri("tags"), tagRecordSchema, signal)
  const tagIds = new Set(tags.map(tag => tag.id))

  const fileBatches: AttachmentFile[][] = []
  let counts = { ...EMPTY_RECORD_COUNTS, tags: tags.length, budgets: budgets.length }
  for await (const memos of streamJsonLines(fileStore, getUri("memos"), memoRecordSchema, job)) {
    const unknownTagId = memos.flatMap(memo => memo.tagIds).find(tagId => !tagIds.has(tagId))
    assertIntact(unknownTagId === undefined, `tagId ${unknownTagId} has no record`)
    fileBatches.push(memos.flatMap(memo => memo.attachments).flatMap(listFiles))
    counts = memos.reduce(addMemoToCounts, counts)
  }
  assertCountsMatch(counts, backup.manifest.counts)
  return { settings, tags, budgets, files: fileBatches.flat() }
}
