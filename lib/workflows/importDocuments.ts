import { withAbortSignal } from "@/lib/async/timeout"
import type { Database } from "@/lib/database/database"
import { logError } from "@/lib/errors/logError"
import { ValidationError } from "@/lib/errors/validationError"
import { createTemporaryDirectoryUri } from "@/lib/files/temporaryDirectory"
import { isCsvFile } from "@/lib/importing/csv/csvDetection"
import { readCsvItems } from "@/lib/importing/csv/csvItems"
import { isCompleteMapping } from "@/lib/importing/csv/csvMapping"
import { parseCsvFile, reapplyCorrections, type ProposedCsv } from "@/lib/importing/csv/csvSource"
import { readWholeFile } from "@/lib/importing/fileReading"
import type { ImportItem } from "@/lib/importing/importItem"
import { createImportPlan, type ImportPlan } from "@/lib/importing/importPlan"
import { readNotes, type NoteSource } from "@/lib/importing/notes/readNotes"
import { stageDocuments, type StagingServices } from "@/lib/importing/stageDocuments"
import type { TextEncoding } from "@/lib/importing/textEncodings"
import type { JobContext } from "@/lib/jobs/job"
import type { FileStore, PickedDocument } from "@/lib/services/fileServices"
import { getSettings } from "@/lib/settings/settingsRepository"

interface CsvFile {
  directoryUri: string
  uri: string
  encoding?: TextEncoding
}

export type CsvSource = CsvFile & ProposedCsv & { type: "csv" }
export type ImportSource = CsvSource | NoteSource

async function readCsvSource(
  database: Database,
  fileStore: FileStore,
  file: CsvFile,
): Promise<CsvSource> {
  const { currency } = await getSettings(database)
  const bytes = await readWholeFile(fileStore, file.uri)
  return { ...file, ...parseCsvFile(bytes, currency, file.encoding), type: "csv" }
}

export async function changeCsvEncoding(
  database: Database,
  fileStore: FileStore,
  source: CsvSource,
  encoding: TextEncoding | undefined,
): Promise<CsvSource> {
  const nextSource = await readCsvSource(database, fileStore, { ...source, encoding })
  return { ...nextSource, mapping: reapplyCorrections(source, nextSource.proposal) }
}

/** Unpacks `documents`. The caller deletes the source's `directoryUri` when it is finished. */
export async function openImportSource(
  database: Database,
  services: StagingServices,
  documents: PickedDocument[],
  job: JobContext,
): Promise<ImportSource> {
  const { fileStore } = services
  const directoryUri = createTemporaryDirectoryUri({ fileStore, createId: database.createId })
  try {
    const staging = stageDocuments(services, documents, directoryUri, job)
    const files = await withAbortSignal(staging, job.signal)
    const onlyFile = files.length === 1 ? files[0] : undefined
    return onlyFile && (await isCsvFile(fileStore, onlyFile))
      ? await readCsvSource(database, fileStore, { directoryUri, uri: onlyFile.uri })
      : { type: "notes", directoryUri, files }
  } catch (error) {
    await fileStore.deleteEntry(directoryUri).catch(logError)
    throw error
  }
}

function* readCsvSourceItems(
  { table, mapping }: CsvSource,
  job: JobContext,
): Generator<ImportItem> {
  if (!isCompleteMapping(mapping)) {
    throw new ValidationError("csvMappingIncomplete", "mapping lacks a column or an answer")
  }
  let rowCount = 0
  for (const item of readCsvItems(table, mapping)) {
    job.reportProgress(rowCount++ / table.rows.length)
    yield item
  }
}

/** Parses `source` and counts what importing it would add. */
export function planImport(
  database: Database,
  fileStore: FileStore,
  source: ImportSource,
  job: JobContext,
): Promise<ImportPlan> {
  const { signal } = job
  // Rounding keeps the screen from rendering again for every item.
  const readingJob = {
    signal,
    reportProgress: (fraction: number) => job.reportProgress(Math.round(fraction * 100) / 100),
  }
  // Each plan has its own files, so a cancelled one leaves an earlier plan intact.
  const directoryUri = `${source.directoryUri}${database.createId()}/`
  const items =
    source.type === "csv"
      ? readCsvSourceItems(source, readingJob)
      : readNotes(fileStore, { ...source, directoryUri }, readingJob)
  return createImportPlan(database, fileStore, items, { directoryUri, signal })
}
