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
  /** Runs before each file is written. By then, every accepted source has its row. */
  onProgress?: (progress: ImportProgress) => void
}

export interface ImportFailure {
  fileName: string | null
  error: unknown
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

/** Takes a `writing` or `failed` row to `ready`. On an error it is `failed`, or gone if damaged. */
export async function completeAttachment(
  database: Database,
  services: ImportServices,
  attachment: Attachment,
  movesSource = false,
): Promise<Attachment> {
  try {
    const fileColumns = await writeAttachmentFiles(services, attachment, movesSource)
    const changes = { ...fileColumns, status: "ready", sourceUri: null } as const
    await updateAttachment(database, attachment.id, changes)
    return { ...attachment, ...changes }
  } catch (error) {
    const isDamaged = error instanceof ValidationError && error.code === "attachmentDamaged"
    const cleanup = isDamaged
      ? deleteAttachment(database, attachment.id)
      : updateAttachment(database, attachment.id, { status: "failed" })
    // On a full disk this write fails too, and the next launch marks the row.
    await cleanup.catch(logError)
    throw error
  }
}

/**
 * Attaches files of any kind: validate, insert as `writing`, copy or resize, mark `ready`.
 * A file that fails is reported in `failures`, and the others still go in.
 */
export async function importAttachments(
  database: Database,
  services: ImportServices,
  { memoKey, sources, onProgress }: ImportRequest,
): Promise<ImportResult> {
  const { fileStore } = services
  const result: ImportResult = { attachments: [], failures: [] }
  const validSources: ValidatedSource[] = []
  for (const source of sources) {
    try {
      validSources.push(await validateSource(fileStore, source))
    } catch (error) {
      result.failures.push({ fileName: source.fileName ?? null, error })
      const isRefusedCopy = source.isTemporary && error instanceof ValidationError
      if (isRefusedCopy) await fileStore.deleteEntry(source.uri).catch(logError)
    }
  }
  if (validSources.length === 0) return result

  // All rows come first, so that a kill during one file leaves the later ones to retry too.
  const newRows = validSources.map(source =>
    createWritingRow(database.createId(), fileStore, source),
  )
  const rows = await appendAttachments(database, memoKey, newRows)
  for (const [index, row] of rows.entries()) {
    onProgress?.({ fileNumber: index + 1, fileCount: rows.length, byteCount: row.bytes })
    await completeAttachment(database, services, row, validSources[index]?.isTemporary).then(
      attachment => result.attachments.push(attachment),
      (error: unknown) => result.failures.push({ fileName: row.fileName, error }),
    )
  }
  return result
}
