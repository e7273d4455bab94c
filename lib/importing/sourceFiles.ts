import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding.js"

import { ValidationError } from "@/lib/errors/validationError"
import type { ListedFile } from "@/lib/files/directoryListing"
import type { FileStore } from "@/lib/services/fileServices"

const MAX_WHOLE_FILE_MEGABYTES = 100
const MAX_WHOLE_FILE_BYTE_COUNT = MAX_WHOLE_FILE_MEGABYTES * 1_000_000

const FILE_TYPE_PATTERNS = [
  ["zip", /\.zip$/i],
  ["json", /\.json$/i],
  ["enex", /\.enex$/i],
  ["csv", /\.[ct]sv$/i],
  ["text", /\.(md|markdown|mdown|txt|text)$/i],
] as const

export type FileType = (typeof FILE_TYPE_PATTERNS)[number][0]

export interface SourceFile extends ListedFile {
  modifiedAt?: number
}

export function getFileType(path: string): FileType | undefined {
  return FILE_TYPE_PATTERNS.find(([, pattern]) => pattern.test(path))?.[0]
}

export function getDirectoryPath(path: string): string {
  return path.slice(0, path.lastIndexOf("/") + 1)
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf("/") + 1)
}

export function getStem(path: string): string {
  return getBaseName(path).replace(/\.[^.]+$/, "")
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

/** Refuses bytes that are invalid in `encoding`, so that no character is replaced silently. */
export async function readTextFile(
  fileStore: FileStore,
  uri: string,
  encoding = "utf-8",
): Promise<string> {
  const bytes = await readWholeFile(fileStore, uri)
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true }).decode(bytes)
  } catch {
    throw new ValidationError("importEncodingInvalid", `uri ${uri} is not valid ${encoding}`)
  }
}
