import {
  ERR_ENCRYPTED,
  ERR_INVALID_PASSWORD,
  ERR_UNSAFE_FILENAME,
  Reader,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from "@zip.js/zip.js"

import { listFilesRecursively } from "@/lib/files/directoryListing"
import { joinUri } from "@/lib/files/uris"
import { ArchiveError, type ArchiveErrorReason, type Archiver } from "@/lib/services/archiver"
import type { FileStore } from "@/lib/services/fileServices"

const ERROR_REASONS: Partial<Record<string, ArchiveErrorReason>> = {
  [ERR_ENCRYPTED]: "wrongPassword",
  [ERR_INVALID_PASSWORD]: "wrongPassword",
  [ERR_UNSAFE_FILENAME]: "unsafePath",
}

function rethrowReadError(error: Error): never {
  if (error.name === "AbortError") throw error
  throw new ArchiveError(ERROR_REASONS[error.message] ?? "unreadable", error.message)
}

/** Streams through `fileStore` alone, so it serves both Node and the browser preview. */
export function createZipArchiver(fileStore: FileStore): Archiver {
  async function openReader(uri: string): Promise<Reader<string>> {
    return Object.assign(new Reader(uri), {
      size: (await fileStore.getFileSize(uri)) ?? 0,
      readUint8Array: (offset: number, byteCount: number) =>
        fileStore.readBytes(uri, offset, byteCount),
    })
  }

  async function readEntries(archiveUri: string): Promise<FileEntry[]> {
    const zipReader = new ZipReader(await openReader(archiveUri), { useWebWorkers: false })
    const entries = await zipReader.getEntries().catch(rethrowReadError)
    return entries.filter(entry => !entry.directory)
  }

  function createWritable(uri: string): WritableStream<Uint8Array> {
    return new WritableStream({
      start: () => fileStore.writeFile(uri, ""),
      write: chunk => fileStore.appendFile(uri, chunk),
    })
  }

  return {
    createArchive: async (sourceDirectoryUris, archiveUri, options = {}) => {
      const { password, signal, onProgress } = options
      const listings = sourceDirectoryUris.map(uri => listFilesRecursively(fileStore, uri))
      const files = (await Promise.all(listings)).flat()
      const zipWriter = new ZipWriter(createWritable(archiveUri), {
        password,
        signal,
        useWebWorkers: false,
      })
      for (const [index, file] of files.entries()) {
        await zipWriter.add(file.path, await openReader(file.uri))
        onProgress?.((index + 1) / files.length)
      }
      await zipWriter.close()
    },

    listEntries: async archiveUri =>
      (await readEntries(archiveUri)).map(entry => ({
        path: entry.filename,
        byteCount: entry.uncompressedSize,
        isEncrypted: entry.encrypted,
      })),

    extractArchive: async (archiveUri, directoryUri, options = {}) => {
      const { entryPaths, password, signal, onProgress } = options
      const entries = (await readEntries(archiveUri)).filter(
        entry => entryPaths?.includes(entry.filename) ?? true,
      )
      for (const [index, entry] of entries.entries()) {
        const writable = createWritable(joinUri(directoryUri, entry.filename))
        await entry
          .getData(writable, { password, signal, checkCrc32: true })
          .catch(rethrowReadError)
        onProgress?.((index + 1) / entries.length)
      }
    },
  }
}
