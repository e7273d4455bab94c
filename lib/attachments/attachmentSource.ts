import type { AttachmentKind } from "@/lib/database/schema"
import { ValidationError } from "@/lib/errors/validationError"
import { BYTES_PER_MEGABYTE } from "@/lib/files/byteCounts"
import type { FileStore } from "@/lib/services/fileServices"

import type { Attachment } from "./attachmentRepository"
import {
  detectFileFormat,
  hasSupportedExtension,
  HEADER_BYTE_COUNT,
  type FileFormat,
} from "./fileFormats"

const SIZE_LIMITS = {
  video: { limitMb: 200, code: "videoTooLarge" },
  pdf: { limitMb: 50, code: "documentTooLarge" },
  usdz: { limitMb: 50, code: "documentTooLarge" },
  image: null,
  drawing: null,
  audio: null,
} as const

export type PhotoMetadata = Pick<
  Attachment,
  "capturedAt" | "capturedUtcOffsetMinutes" | "capturedLat" | "capturedLng"
>

export interface AttachmentSource {
  /** An absolute URI. */
  uri: string
  /** The name that the user knows the file by. */
  fileName?: string | null
  /** Needed only where the content cannot tell: a drawing, or audio in a video container. */
  kind?: AttachmentKind
  /** The file is Sheaf's own copy, so the import moves it instead of copying it. */
  isTemporary?: boolean
  /** The user has the file nowhere else, so no failure may delete it. */
  isOnlyCopy?: boolean
  /** Of audio. Without it, the duration is read from the file. */
  durationMs?: number
  photoMetadata?: PhotoMetadata
}

export interface ValidatedSource extends AttachmentSource {
  kind: AttachmentKind
  format: FileFormat
  byteCount: number
}

export function createDamagedFileError(uri: string): ValidationError {
  return new ValidationError("attachmentDamaged", `uri ${uri} cannot be decoded`)
}

export function createMissingSourceError(uri: string | null): ValidationError {
  return new ValidationError("attachmentSourceMissing", `sourceUri ${uri} does not exist`)
}

/** Checks type and size from the file's header, before anything is copied. */
export async function validateSource(
  fileStore: FileStore,
  source: AttachmentSource,
): Promise<ValidatedSource> {
  const { uri } = source
  const byteCount = await fileStore.getFileSize(uri)
  if (byteCount === null) throw createMissingSourceError(uri)
  if (byteCount === 0) throw new ValidationError("attachmentEmpty", `uri ${uri} has 0 bytes`)

  const fileName = source.fileName ?? uri
  const header = await fileStore.readBytes(uri, 0, HEADER_BYTE_COUNT)
  const format = detectFileFormat(header, fileName, source.kind)
  if (!format) {
    if (hasSupportedExtension(fileName)) throw createDamagedFileError(uri)
    throw new ValidationError("attachmentUnsupported", `uri ${uri} has no known signature`)
  }

  const limit = SIZE_LIMITS[format.kind]
  if (limit && byteCount > limit.limitMb * BYTES_PER_MEGABYTE) {
    const { code, limitMb } = limit
    throw new ValidationError(code, `byteCount ${byteCount} exceeds ${limitMb} MB`, { limitMb })
  }
  const isDrawing = source.kind === "drawing" && format.kind === "image"
  return { ...source, kind: isDrawing ? "drawing" : format.kind, format, byteCount }
}
