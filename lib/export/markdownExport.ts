import { resolveStoredPath } from "@/lib/attachments/attachmentPaths"
import {
  listArchivableAttachments,
  prepareMediaDirectory,
  toStoredPath,
} from "@/lib/backup/mediaFiles"
import type { Database } from "@/lib/database/database"
import { ValidationError } from "@/lib/errors/validationError"
import { createSafeFileName } from "@/lib/files/fileNames"
import { assertFreeSpace } from "@/lib/files/freeSpace"
import { createOutputFileName } from "@/lib/files/outputFile"
import { createTemporaryDirectoryUri, withTemporaryDirectory } from "@/lib/files/temporaryDirectory"
import { resolveMemoFilter } from "@/lib/filter/filterSql"
import type { MemoFilter } from "@/lib/filter/memoFilter"
import { yieldToEventLoop, type JobContext } from "@/lib/jobs/job"
import { startStage } from "@/lib/jobs/stagedProgress"
import { streamMemoAggregates, type MemoAggregate } from "@/lib/memos/memoAggregateRepository"
import type { Services } from "@/lib/services/services"
import { getTagTree } from "@/lib/tags/tagRepository"

import { measureMemos } from "./exportRepository"
import type { ExportedFile, ExportProgress } from "./exportTypes"
import { createFileNameAllocator } from "./fileNameAllocator"
import { formatMemoAsMarkdown } from "./markdownFormat"

const STAGES = ["collecting", "compressing"] as const

function createBaseName({ eventDate, title, contentExcerpt }: MemoAggregate): string {
  return createSafeFileName(`${eventDate} ${title.trim() || contentExcerpt.split("\n")[0]}`)
}

/** Writes a ZIP with one Markdown file for each memo that matches `filter`, and their files. */
export async function exportMarkdown(
  database: Database,
  services: Pick<Services, "archiver" | "createId" | "fileStore">,
  filter: MemoFilter,
  job: JobContext<ExportProgress>,
): Promise<ExportedFile> {
  const { archiver, fileStore } = services
  const { signal, reportProgress } = startStage(job, STAGES, "collecting")
  const { condition } = await resolveMemoFilter(database, filter)
  // The archiver takes whole directories, so only a subset of the attachments needs copying.
  const copiesAttachments = condition !== undefined
  const { memoCount, textByteCount, fileByteCount } = await measureMemos(database, condition)
  if (memoCount === 0) throw new ValidationError("exportEmpty", "filter matches no memo")
  await assertFreeSpace(fileStore, 2 * textByteCount + (copiesAttachments ? 2 : 1) * fileByteCount)

  /** Returns the number of attachments that the files link to. */
  async function writeMemoFiles(directoryUri: string): Promise<number> {
    const tagTree = await getTagTree(database)
    const allocateName = createFileNameAllocator()
    let writtenCount = 0
    let attachmentCount = 0
    for await (const memos of streamMemoAggregates(database, condition)) {
      for (const memo of memos) {
        const attachments = await listArchivableAttachments(fileStore, memo.attachments)
        const uri = `${directoryUri}${encodeURIComponent(allocateName(createBaseName(memo)))}.md`
        await fileStore.writeFile(uri, formatMemoAsMarkdown({ ...memo, attachments }, tagTree))
        for (const { fileUri } of copiesAttachments ? attachments : []) {
          const storedUri = resolveStoredPath(fileStore, toStoredPath(fileUri))
          await fileStore.copyFile(storedUri, directoryUri + fileUri)
        }
        attachmentCount += attachments.length
        writtenCount += 1
        reportProgress(writtenCount / memoCount)
        await yieldToEventLoop(signal)
      }
    }
    return attachmentCount
  }

  return withTemporaryDirectory(services, async directoryUri => {
    const memosUri = `${directoryUri}memos/`
    const sourceUris = [memosUri]
    if ((await writeMemoFiles(memosUri)) > 0 && !copiesAttachments) {
      sourceUris.push(await prepareMediaDirectory(database, fileStore))
    }
    const onProgress = startStage(job, STAGES, "compressing").reportProgress
    const fileName = createOutputFileName("memos", database.clock.getCurrentTime(), "zip")
    await archiver.createArchive(sourceUris, directoryUri + fileName, { signal, onProgress })
    const uri = createTemporaryDirectoryUri(services) + fileName
    await fileStore.moveFile(directoryUri + fileName, uri)
    return { uri, mime: "application/zip" }
  })
}
