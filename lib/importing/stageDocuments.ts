import { ValidationError } from "@/lib/errors/validationError"
import { readArchiveEntryTimes } from "@/lib/files/archiveEntryTimes"
import { extractArchive, inspectArchive } from "@/lib/files/archives"
import { listFilesRecursively } from "@/lib/files/directoryListing"
import { ensureLocalFile } from "@/lib/files/localFile"
import type { JobContext } from "@/lib/jobs/job"
import type { PickedDocument } from "@/lib/services/fileServices"
import type { Services } from "@/lib/services/services"

import { assertWholeFileSize } from "./fileReading"
import { getFileType, type SourceFile } from "./sourceFiles"

export type StagingServices = Pick<Services, "archiver" | "fileStore">

/** Metadata of the system or of a notes app. Notes in .trash are reported as trashed instead. */
const HIDDEN_PATH_PATTERN = /\/(__MACOSX\/|\.(?!trash\/)[^/]*\/|\._|\.\w+$)/

async function unpackArchive(
  services: StagingServices,
  archiveUri: string,
  directoryUri: string,
  { signal, reportProgress }: JobContext,
): Promise<SourceFile[]> {
  const entries = await inspectArchive(services, archiveUri)
  const paths = entries.map(entry => entry.path)
  if (paths.includes("manifest.json") && paths.some(path => path.endsWith(".jsonl"))) {
    throw new ValidationError("importIsBackup", `archiveUri ${archiveUri} is a Sheaf backup`)
  }
  if (entries.some(entry => entry.isEncrypted)) {
    throw new ValidationError("importArchiveEncrypted", `archiveUri ${archiveUri} is encrypted`)
  }
  await extractArchive(services, archiveUri, directoryUri, { signal, onProgress: reportProgress })
  const timesByPath = await readArchiveEntryTimes(services.fileStore, archiveUri)
  const files = await listFilesRecursively(services.fileStore, directoryUri)
  return files.map(file => ({ ...file, modifiedAt: timesByPath.get(file.path.normalize("NFC")) }))
}

/** Makes `documents` locally readable under `directoryUri`, with each ZIP replaced by its files. */
export async function stageDocuments(
  services: StagingServices,
  documents: PickedDocument[],
  directoryUri: string,
  job: JobContext,
): Promise<SourceFile[]> {
  for (const { fileName, byteCount } of documents) {
    const fileType = getFileType(fileName)
    if (fileType && fileType !== "zip" && fileType !== "enex") assertWholeFileSize(byteCount ?? 0)
  }

  const listings: SourceFile[][] = []
  for (const [index, pickedDocument] of documents.entries()) {
    const { fileName, mime, modifiedAt } = pickedDocument
    job.signal.throwIfAborted()
    const localUri = await ensureLocalFile(
      services.fileStore,
      pickedDocument,
      `${directoryUri}sources/${index}/`,
    )
    if (getFileType(fileName) === "zip" || mime === "application/zip") {
      const outputUri = `${directoryUri}archives/${index}/`
      const files = await unpackArchive(services, localUri, outputUri, job)
      listings.push(files.map(file => ({ ...file, path: `${index}/${file.path}` })))
    } else {
      listings.push([{ path: fileName, uri: localUri, modifiedAt }])
    }
  }
  return listings.flat().filter(file => !HIDDEN_PATH_PATTERN.test(file.path))
}
