import type { Database } from "@/lib/database/database"
import { attachments, budgets } from "@/lib/database/schema"
import { yieldToEventLoop, type JobContext } from "@/lib/jobs/job"
import { streamMemoAggregates } from "@/lib/memos/memoAggregateRepository"
import type { FileStore } from "@/lib/services/fileServices"
import type { Services } from "@/lib/services/services"
import { getSettings } from "@/lib/settings/settingsRepository"
import { getTagTree } from "@/lib/tags/tagRepository"
import { getTagPath } from "@/lib/tags/tagTree"

import { BACKUP_FILE_NAMES, FORMAT_NAME, FORMAT_VERSION, type Manifest } from "./backupFormat"
import { formatJsonLines } from "./jsonLines"
import { listArchivableAttachments } from "./mediaFiles"
import { countStoredRecords } from "./recordCounts"
import {
  budgetRecordSchema,
  memoRecordSchema,
  settingsRecordSchema,
  tagRecordSchema,
  type MemoRecord,
} from "./recordSchemas"

export interface WrittenRecords {
  manifest: Manifest
  /** Attachments that were never saved completely, or whose file is gone. */
  skippedAttachmentCount: number
}

async function writeLibraryRecords(
  database: Database,
  fileStore: FileStore,
  directoryUri: string,
): Promise<void> {
  const { nodesById } = await getTagTree(database)
  const budgetRows = await database.select().from(budgets)
  const recordsByFileName = {
    [BACKUP_FILE_NAMES.settings]: [settingsRecordSchema.parse(await getSettings(database))],
    [BACKUP_FILE_NAMES.budgets]: budgetRows.map(row => budgetRecordSchema.parse(row)),
    [BACKUP_FILE_NAMES.tags]: Array.from(nodesById.values(), node =>
      tagRecordSchema.parse({ ...node, path: getTagPath(node) }),
    ),
  }
  for (const [fileName, records] of Object.entries(recordsByFileName)) {
    await fileStore.writeFile(directoryUri + fileName, formatJsonLines(records))
  }
}

/** Reports the number of memos written so far, and returns the number of attachments written. */
async function writeMemoRecords(
  database: Database,
  fileStore: FileStore,
  uri: string,
  { signal, reportProgress }: JobContext,
): Promise<number> {
  let memoCount = 0
  let attachmentCount = 0
  await fileStore.writeFile(uri, "")
  for await (const memos of streamMemoAggregates(database)) {
    const records: MemoRecord[] = []
    for (const memo of memos) {
      const archivableAttachments = await listArchivableAttachments(fileStore, memo.attachments)
      records.push(memoRecordSchema.parse({ ...memo, attachments: archivableAttachments }))
      attachmentCount += archivableAttachments.length
      await yieldToEventLoop(signal)
    }
    await fileStore.appendFile(uri, formatJsonLines(records))
    memoCount += records.length
    reportProgress(memoCount)
  }
  return attachmentCount
}

/** Writes the manifest and the record files. The transaction makes them one consistent snapshot. */
export function writeRecords(
  database: Database,
  { appVersion, fileStore }: Pick<Services, "appVersion" | "fileStore">,
  directoryUri: string,
  job: JobContext,
): Promise<WrittenRecords> {
  return database.runTransaction(async transaction => {
    const counts = await countStoredRecords(transaction)
    await writeLibraryRecords(transaction, fileStore, directoryUri)
    const memosUri = directoryUri + BACKUP_FILE_NAMES.memos
    const attachmentCount = await writeMemoRecords(transaction, fileStore, memosUri, {
      signal: job.signal,
      reportProgress: memoCount => job.reportProgress(memoCount / counts.memos),
    })
    const manifest: Manifest = {
      format: FORMAT_NAME,
      formatVersion: FORMAT_VERSION,
      appVersion,
      createdAt: database.clock.getCurrentTime(),
      counts: { ...counts, attachments: attachmentCount },
    }
    const manifestUri = directoryUri + BACKUP_FILE_NAMES.manifest
    await fileStore.writeFile(manifestUri, JSON.stringify(manifest, null, 2))
    const skippedAttachmentCount = (await transaction.$count(attachments)) - attachmentCount
    return { manifest, skippedAttachmentCount }
  })
}
