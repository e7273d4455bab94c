import type { FileStore } from "@/lib/services/fileServices"

type Directories = Pick<FileStore, "documentDirectory" | "cacheDirectory">

/** Holds stored files and posters. Like every stored path, it is relative to the documents. */
const ATTACHMENT_DIRECTORY = "media/attachments/"
/** Outside media/, so that a backup leaves the full-size photos out. */
const ORIGINAL_DIRECTORY = "originals/"

const CACHE_PREFIX = "cache:"
const DOCUMENT_PREFIX = "documents:"

export function createFilePath(attachmentId: string, extension: string): string {
  return `${ATTACHMENT_DIRECTORY}${attachmentId}.${extension}`
}

export function createPosterPath(attachmentId: string): string {
  return createFilePath(attachmentId, "poster.jpg")
}

export function createOriginalPath(attachmentId: string, extension: string): string {
  return `${ORIGINAL_DIRECTORY}${attachmentId}.${extension}`
}

/** Returns the absolute URI of a row's `fileUri`, `posterUri` or `originalUri`. */
export function resolveStoredPath(
  fileStore: Pick<FileStore, "documentDirectory">,
  path: string,
): string {
  return fileStore.documentDirectory + path
}

function replacePrefix(text: string, prefix: string, replacement: string): string {
  return text.startsWith(prefix) ? replacement + text.slice(prefix.length) : text
}

/** Makes a URI inside the sandbox independent of its location, which iOS changes on update. */
export function encodeSourceUri(directories: Directories, uri: string): string {
  const cacheRelativeUri = replacePrefix(uri, directories.cacheDirectory, CACHE_PREFIX)
  return replacePrefix(cacheRelativeUri, directories.documentDirectory, DOCUMENT_PREFIX)
}

export function decodeSourceUri(directories: Directories, sourceUri: string): string {
  const uri = replacePrefix(sourceUri, CACHE_PREFIX, directories.cacheDirectory)
  return replacePrefix(uri, DOCUMENT_PREFIX, directories.documentDirectory)
}
