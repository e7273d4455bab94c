import type { Database } from "@/lib/database/database"
import { logError } from "@/lib/errors/logError"
import { ValidationError } from "@/lib/errors/validationError"
import type { FileStore } from "@/lib/services/fileServices"

import { writeAttachmentFiles, type ImportServices } from "./attachmentFiles"
import {
  createFilePath,
  createOriginalPath,
  createPosterPath,
  encodeSourceUri,
} from "./attachmentPaths"
import {
  appendAttachments,
  deleteAttachment,
  updateAttachment,
  type Attachment,
  type NewAttachment,
} from "./attachmentRepository"
import { validateSource, type AttachmentSource, type ValidatedSource } from "./attachmentSource"
import { JPEG_FORMAT, PNG_FORMAT } from "./fileFormats"

export interface ImportProgress {
  /** Starts at 1. */
  fileNumber: number
  fileCount: number
  byteCount: number
}

export interface ImportRequest {
  memoKey: number
  sources: AttachmentSource[]
  /** Runs once every accepted source has its `writing` row. */
  onRowsInserted?: () => Promise<void>
  /** Runs before each file is written. */
  onProgress?: (progress: ImportProgress) => void
}

export interface ImportFailure {
  fileName: string | null
  error: unknown
  /** Set for a video with `isOnlyCopy` that is too large, so that the user can save it elsewhere. */
  retainedUri?: string
}

export interface ImportResult {
  attachments: Attachment[]
  failures: ImportFailure[]
}

function createWritingRow(
  id: string,
  fileStore: FileStore,
  source: ValidatedSource,
): NewAttachment {
  const { kind, format } = source
  const imageFormat = kind === "drawing" ? PNG_FORMAT : JPEG_FORMAT
  const storedFormat = format.kind === "image" ? imageFormat : format
  return {
    ...source.photoMetadata,
    id,
    kind,
    status: "writing",
    fileUri: createFilePath(id, storedFormat.extensions[0]),
    posterUri: kind === "video" ? createPosterPath(id) : null,
    originalUri: format.kind === "image" ? createOriginalPath(id, format.extensions[0]) : null,
    sourceUri: encodeSourceUri(fileStore, source.uri),
    fileName: source.fileName,
    mime: storedFormat.mime,
    bytes: source.byteCount,
    durationMs: source.durationMs && Math.round(source.durationMs),
  }
}

/** Takes a `writing` or `failed` row to `ready`. */
export async function completeAttachment(
  database: Database,
  services: ImportServices,
  attachment: Attachment,
  movesSource = false,
): Promise<Attachment> {
  const fileColumns = await writeAttachmentFiles(services, attachment, movesSource)
  const changes = { ...fileColumns, status: "ready", sourceUri: null } as const
  await updateAttachment(database, attachment.id, changes)
  return { ...attachment, ...changes }
}

async function rejectSource(
  fileStore: FileStore,
  source: AttachmentSource,
  error: unknown,
): Promise<ImportFailure> {
  const failure = { fileName: source.fileName ?? null, error }
  if (!(error instanceof ValidationError)) return failure
  if (source.isOnlyCopy) {
    return error.code === "videoTooLarge" ? { ...failure, retainedUri: source.uri } : failure
  }
  if (source.isTemporary) await fileStore.deleteEntry(source.uri).catch(logError)
  return failure
}

/**
 * Attaches files of any kind: validate, insert as `writing`, copy or resize, mark `ready`.
 * A file that fails is reported in `failures`, and the others still go in.
 */
export async function importAttachments(
  database: Database,
  services: ImportServices,
  { memoKey, sources, onRowsInserted, onProgress }: ImportRequest,
): Promise<ImportResult> {
  const { fileStore } = services
  const result: ImportResult = { attachments: [], failures: [] }
  const validSources: ValidatedSource[] = []
  for (const source of sources) {
    try {
      validSources.push(await validateSource(fileStore, source))
    } catch (error) {
      result.failures.push(await rejectSource(fileStore, source, error))
    }
  }
  if (validSources.length === 0) return result

  // All rows come first, so that a kill during one file leaves the later ones to retry too.
  const newRows = validSources.map(source =>
    createWritingRow(database.createId(), fileStore, source),
  )
  const rows = await appendAttachments(database, memoKey, newRows)
  await onRowsInserted?.().catch(logError)

  for (const [index, row] of rows.entries()) {
    const source = validSources[index]
    onProgress?.({ fileNumber: index + 1, fileCount: rows.length, byteCount: row.bytes })
    try {
      result.attachments.push(
        await completeAttachment(database, services, row, source?.isTemporary),
      )
    } catch (error) {
      result.failures.push({ fileName: row.fileName, error })
      const isDamaged = error instanceof ValidationError && error.code === "attachmentDamaged"
      const rowUpdate =
        isDamaged && !source?.isOnlyCopy
          ? deleteAttachment(database, row.id)
          : updateAttachment(database, row.id, { status: "failed" })
      // On a full disk this write fails too, and the next launch marks the row.
      await rowUpdate.catch(logError)
    }
  }
  return result
}
