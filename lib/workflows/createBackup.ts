import { withAbortSignal } from "@/lib/async/timeout"
import type { BackupArchiveServices } from "@/lib/backup/backupArchive"
import { BACKUP_FILE_NAMES, type Manifest } from "@/lib/backup/backupFormat"
import { prepareMediaDirectory } from "@/lib/backup/mediaFiles"
import { normalizePassword } from "@/lib/backup/password"
import { validateRecords } from "@/lib/backup/recordValidation"
import { writeRecords, type WrittenRecords } from "@/lib/backup/recordWriter"
import type { Database } from "@/lib/database/database"
import { ValidationError } from "@/lib/errors/validationError"
import { assertFreeSpace } from "@/lib/files/freeSpace"
import { createOutputFileName, saveVerifiedFile } from "@/lib/files/outputFile"
import { withTemporaryDirectory } from "@/lib/files/temporaryDirectory"
import type { JobContext } from "@/lib/jobs/job"
import { startStage, type StagedProgress } from "@/lib/jobs/stagedProgress"
import type { PickedDirectory } from "@/lib/services/backupServices"
import type { Services } from "@/lib/services/services"
import { updateSettings } from "@/lib/settings/settingsRepository"
import { getStorageUsage } from "@/lib/storage/storageRepository"

const STAGES = ["collecting", "compressing", "verifying", "saving"] as const

export type BackupProgress = StagedProgress<(typeof STAGES)[number]>

export interface BackupInput {
  directory: PickedDirectory
  password?: string
}

export interface BackupResult extends WrittenRecords {
  fileName: string
}

/** Reads the records back as a restore would: iOS ignores write errors while it zips. */
function verifyArchive(
  services: BackupArchiveServices,
  { uri, password, manifest }: { uri: string; password?: string; manifest: Manifest },
  job: JobContext,
): Promise<void> {
  const { archiver, fileStore } = services
  return withTemporaryDirectory(services, async directoryUri => {
    try {
      const entries = await withAbortSignal(archiver.listEntries(uri), job.signal)
      const entryPaths = Object.values(BACKUP_FILE_NAMES)
      await archiver.extractArchive(uri, directoryUri, { entryPaths, password, signal: job.signal })
      await validateRecords(fileStore, { entries, manifest, rootPath: "" }, directoryUri, job)
    } catch (error) {
      job.signal.throwIfAborted()
      throw new ValidationError("copyUnverified", `${uri} does not read back: ${String(error)}`)
    }
  })
}

/** Saves the whole library into `directory`, and sets `lastBackupAt` once that copy is verified. */
export async function createBackup(
  database: Database,
  services: BackupArchiveServices & Pick<Services, "appVersion">,
  input: BackupInput,
  job: JobContext<BackupProgress>,
): Promise<BackupResult> {
  const { archiver, fileStore } = services
  const password = normalizePassword(input.password)
  // The database holds each text twice and an index, so its size covers the records and their ZIP.
  await assertFreeSpace(fileStore, (await getStorageUsage(database)).totalByteCount)

  return withTemporaryDirectory(services, async directoryUri => {
    const recordsUri = `${directoryUri}records/`
    const collecting = startStage(job, STAGES, "collecting")
    const records = await writeRecords(database, services, recordsUri, collecting)
    const { manifest } = records

    const { signal, reportProgress } = startStage(job, STAGES, "compressing")
    const fileName = createOutputFileName("backup", manifest.createdAt, "zip")
    const uri = directoryUri + fileName
    const sourceUris = [recordsUri]
    if (manifest.counts.attachments > 0) {
      sourceUris.unshift(await prepareMediaDirectory(database, fileStore))
    }
    await archiver.createArchive(sourceUris, uri, { password, signal, onProgress: reportProgress })
    await fileStore.deleteEntry(recordsUri)

    await verifyArchive(services, { uri, password, manifest }, startStage(job, STAGES, "verifying"))

    startStage(job, STAGES, "saving")
    await saveVerifiedFile(input.directory, uri, signal)
    await updateSettings(database, { lastBackupAt: manifest.createdAt })
    return { ...records, fileName }
  })
}
