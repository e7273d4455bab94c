import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding.js"

import { ValidationError } from "@/lib/errors/validationError"
import type { FileStore } from "@/lib/services/fileServices"

import type { SourceFile } from "./sourceFiles"

const MAX_WHOLE_FILE_MEGABYTES = 100
const MAX_WHOLE_FILE_BYTE_COUNT = MAX_WHOLE_FILE_MEGABYTES * 1_000_000
const PREFETCH_FILE_COUNT = 64
const PREFETCH_BYTE_COUNT = 8192

export interface PrefetchedFile {
  file: SourceFile
  index: number
  /** The whole content, if the file is small. */
  bytes?: Uint8Array
}

export function assertWholeFileSize(byteCount: number): void {
  if (byteCount <= MAX_WHOLE_FILE_BYTE_COUNT) return
  const message = `byteCount ${byteCount} exceeds ${MAX_WHOLE_FILE_BYTE_COUNT}`
  throw new ValidationError("importFileTooLarge", message, { megabytes: MAX_WHOLE_FILE_MEGABYTES })
}

export async function getNonzeroFileSize(fileStore: FileStore, uri: string): Promise<number> {
  const byteCount = await fileStore.getFileSize(uri)
  if (!byteCount) throw new ValidationError("importFileEmpty", `uri ${uri} has no bytes`)
  return byteCount
}

export async function readWholeFile(fileStore: FileStore, uri: string): Promise<Uint8Array> {
  const byteCount = await getNonzeroFileSize(fileStore, uri)
  assertWholeFileSize(byteCount)
  return fileStore.readBytes(uri, 0, byteCount)
}

/** Reads small files concurrently: with a file for each note, waiting would dominate the import. */
export async function* prefetchFiles(
  fileStore: FileStore,
  files: SourceFile[],
): AsyncGenerator<PrefetchedFile> {
  for (let start = 0; start < files.length; start += PREFETCH_FILE_COUNT) {
    yield* await Promise.all(
      files.slice(start, start + PREFETCH_FILE_COUNT).map(async (file, offset) => {
        const bytes = await fileStore.readBytes(file.uri, 0, PREFETCH_BYTE_COUNT)
        const isWhole = bytes.length > 0 && bytes.length < PREFETCH_BYTE_COUNT
        return { file, index: start + offset, bytes: isWhole ? bytes : undefined }
      }),
    )
  }
}

/** Refuses bytes that are invalid in `encoding`, so that no character is replaced silently. */
export function decodeText(bytes: Uint8Array, encoding = "utf-8"): string {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true }).decode(bytes)
  } catch {
    throw new ValidationError("importEncodingInvalid", `bytes are not valid ${encoding}`)
  }
}
