import type { ImportServices } from "@/lib/attachments/attachmentFiles"
import { deleteAttachment, listAttachments } from "@/lib/attachments/attachmentRepository"
import type { AttachmentSource } from "@/lib/attachments/attachmentSource"
import { importAttachments } from "@/lib/attachments/importAttachments"
import { splitIntoBatches } from "@/lib/collections/batches"
import type { Database } from "@/lib/database/database"
import { ValidationError } from "@/lib/errors/validationError"
import { assertFreeSpace } from "@/lib/files/freeSpace"
import { yieldToEventLoop, type JobContext } from "@/lib/jobs/job"
import { withBulkReindexing } from "@/lib/search/searchIndex"

import { decodeText, readWholeFile } from "./fileReading"
import { getAttachmentName, toSkippedItem, type ImportedMemo, type SkippedItem } from "./importItem"
import type { ImportPlan } from "./importPlan"
import {
  ensureImportedMemo,
  finalizeImportedMemo,
  insertImportedMemos,
  partitionByPresence,
  type TagIdCache,
} from "./importRepository"

/** With less free space, a failed write is blamed on the disk and not on the file. */
const MIN_FREE_BYTE_COUNT = 200_000_000
/** Each commit rewrites most pages of the vocabulary and of the indexes on random ids. */
const BATCHES_PER_TRANSACTION = 10

export interface ImportReport {
  memoCount: number
  attachmentCount: number
  skippedItems: SkippedItem[]
  isCancelled: boolean
}

/** Returns the attachments that `memoKey` still lacks, and removes their interrupted copies. */
async function prepareSources(
  database: Database,
  memoKey: number,
  memo: ImportedMemo,
): Promise<AttachmentSource[]> {
  const sources = memo.attachments.flatMap<AttachmentSource>(({ uri, fileName, isAudio }) =>
    uri ? { uri, fileName: fileName || null, kind: isAudio ? "audio" : undefined } : [],
  )
  for (const attachment of await listAttachments(database, memoKey)) {
    const index = sources.findIndex(source => source.fileName === attachment.fileName)
    if (index < 0) continue
    if (attachment.status === "ready") sources.splice(index, 1)
    else await deleteAttachment(database, attachment.id)
  }
  return sources
}

/**
 * Adds the memos of `plan` to the library. After a cancellation, failure or kill, what was added
 * stays, and importing the same source again adds the rest.
 */
export async function writeImportPlan(
  database: Database,
  services: ImportServices,
  plan: ImportPlan,
  { signal, reportProgress }: JobContext,
): Promise<ImportReport> {
  const report: ImportReport = {
    memoCount: 0,
    attachmentCount: 0,
    skippedItems: [...plan.skippedItems],
    isCancelled: false,
  }
  const tagIds: TagIdCache = new Map()

  async function attachFiles(memoKey: number, memo: ImportedMemo): Promise<void> {
    const sources = await prepareSources(database, memoKey, memo)
    const { attachments, failures } = await importAttachments(database, services, {
      memoKey,
      sources,
    })
    report.attachmentCount += attachments.length
    for (const { fileName, error } of failures) {
      const name = getAttachmentName(memo, fileName ?? "")
      const isRefusal = error instanceof ValidationError && error.code !== "freeSpaceInsufficient"
      if (!isRefusal) await assertFreeSpace(services.fileStore, MIN_FREE_BYTE_COUNT)
      report.skippedItems.push(
        isRefusal ? toSkippedItem(name, error) : { name, code: "importAttachmentFailed" },
      )
    }
  }

  /** Files cannot join the transaction, so the memo gets its final key only after them. */
  async function writeMemoWithFiles(memo: ImportedMemo): Promise<void> {
    const importKey = `${memo.importKey}:incomplete`
    const storedMemo = await ensureImportedMemo(database, { ...memo, importKey }, tagIds)
    await attachFiles(storedMemo.key, memo)
    // This also resets `updatedAt`, which attaching has advanced.
    await finalizeImportedMemo(database, { ...storedMemo, importKey: memo.importKey })
  }

  function addToProgress(memoCount: number): void {
    report.memoCount += memoCount
    reportProgress(report.memoCount / plan.memoCount)
  }

  /** Returns the memos that it left out because they have files. A cancellation ends it early. */
  function writeTextMemos(transaction: Database, batchUris: string[]): Promise<ImportedMemo[]> {
    return withBulkReindexing(transaction, async reindexMemos => {
      const memosWithFiles: ImportedMemo[] = []
      for (const batchUri of batchUris) {
        const bytes = await readWholeFile(services.fileStore, batchUri)
        if (signal.aborted) break
        const batch = JSON.parse(decodeText(bytes)) as ImportedMemo[]
        const { newMemos } = await partitionByPresence(transaction, batch)
        const { textOnly = [], withFiles = [] } = Object.groupBy(newMemos, memo =>
          memo.attachments.some(attachment => attachment.uri) ? "withFiles" : "textOnly",
        )
        await reindexMemos(await insertImportedMemos(transaction, textOnly, tagIds))
        addToProgress(textOnly.length)
        memosWithFiles.push(...withFiles)
      }
      return memosWithFiles
    })
  }

  try {
    for (const batchUris of splitIntoBatches(plan.batchUris, BATCHES_PER_TRANSACTION)) {
      const memosWithFiles = await database.runTransaction(transaction =>
        writeTextMemos(transaction, batchUris),
      )
      signal.throwIfAborted()
      for (const memo of memosWithFiles) {
        await yieldToEventLoop(signal)
        await writeMemoWithFiles(memo)
        addToProgress(1)
      }
    }
  } catch (error) {
    if (error !== signal.reason) throw error
    report.isCancelled = report.memoCount < plan.memoCount
  }
  return { ...report, skippedItems: [...report.skippedItems, ...plan.duplicates] }
}
