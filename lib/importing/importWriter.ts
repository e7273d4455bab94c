import type { ImportServices } from "@/lib/attachments/attachmentFiles"
import { deleteAttachment, listAttachments } from "@/lib/attachments/attachmentRepository"
import type { AttachmentSource } from "@/lib/attachments/attachmentSource"
import { importAttachments } from "@/lib/attachments/importAttachments"
import type { Database } from "@/lib/database/database"
import { ValidationError } from "@/lib/errors/validationError"
import { assertFreeSpace } from "@/lib/files/freeSpace"
import { yieldToEventLoop, type JobContext } from "@/lib/jobs/job"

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

  async function runStep(memoCount: number, writeMemos: () => Promise<unknown>): Promise<void> {
    await yieldToEventLoop(signal)
    await writeMemos()
    report.memoCount += memoCount
    reportProgress(report.memoCount / plan.memoCount)
  }

  try {
    for (const batchUri of plan.batchUris) {
      const bytes = await readWholeFile(services.fileStore, batchUri)
      const batch = JSON.parse(decodeText(bytes)) as ImportedMemo[]
      const { newMemos } = await partitionByPresence(database, batch)
      const { textOnly = [], withFiles = [] } = Object.groupBy(newMemos, memo =>
        memo.attachments.some(attachment => attachment.uri) ? "withFiles" : "textOnly",
      )
      await runStep(textOnly.length, () => insertImportedMemos(database, textOnly, tagIds))
      for (const memo of withFiles) await runStep(1, () => writeMemoWithFiles(memo))
    }
  } catch (error) {
    if (!signal.aborted) throw error
    report.isCancelled = report.memoCount < plan.memoCount
  }
  return { ...report, skippedItems: [...report.skippedItems, ...plan.duplicates] }
}
