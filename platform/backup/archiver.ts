import { File } from "expo-file-system"
import {
  BEST_SPEED,
  EncryptionMethods,
  ErrorCodes,
  listContents,
  subscribe,
  unzip,
  unzipWithPassword,
  zip,
  zipWithPassword,
} from "react-native-zip-archive"

import {
  ArchiveError,
  type ArchiveErrorReason,
  type ArchiveOptions,
  type Archiver,
} from "@/lib/services/archiver"

const ERROR_REASONS: Partial<Record<string, ArchiveErrorReason>> = {
  [ErrorCodes.WRONG_PASSWORD]: "wrongPassword",
  [ErrorCodes.UNSAFE_PATH]: "unsafePath",
  [ErrorCodes.CORRUPT_ARCHIVE]: "unreadable",
  [ErrorCodes.UNZIP]: "unreadable",
  // iOS reports this for a file that exists but is not a ZIP.
  [ErrorCodes.FILE_NOT_FOUND]: "unreadable",
}

/** The library strips the scheme without percent-decoding. */
function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, "").replace(/\/$/, ""))
}

function rethrowReadError(error: Error & { code?: string }): never {
  const reason = ERROR_REASONS[error.code ?? ""]
  throw reason ? new ArchiveError(reason, error.message) : error
}

async function trackProgress(
  onProgress: ArchiveOptions["onProgress"],
  runOperation: () => Promise<unknown>,
): Promise<void> {
  const subscription = subscribe(({ progress }) => onProgress?.(progress))
  try {
    await runOperation()
  } finally {
    subscription.remove()
  }
}

export const archiver: Archiver = {
  createArchive: (sourceDirectoryUris, archiveUri, { password, signal, onProgress } = {}) =>
    trackProgress(onProgress, () => {
      new File(archiveUri).parentDirectory.create({ intermediates: true, idempotent: true })
      const sourcePaths = sourceDirectoryUris.map(convertUriToPath)
      const archivePath = convertUriToPath(archiveUri)
      // Most of the bytes are media, which a higher level would not shrink.
      const options = { compressionLevel: BEST_SPEED, signal }
      return password
        ? zipWithPassword(sourcePaths, archivePath, password, {
            ...options,
            encryptionMethod: EncryptionMethods.AES_256,
          })
        : zip(sourcePaths, archivePath, options)
    }),

  listEntries: async archiveUri => {
    const entries = await listContents(convertUriToPath(archiveUri)).catch(rethrowReadError)
    return entries
      .filter(entry => !entry.isDirectory)
      .map(({ path, size, isEncrypted }) => ({ path, byteCount: size, isEncrypted }))
  },

  extractArchive: (archiveUri, directoryUri, { entryPaths, password, signal, onProgress } = {}) =>
    trackProgress(onProgress, () => {
      const archivePath = convertUriToPath(archiveUri)
      const directoryPath = convertUriToPath(directoryUri)
      const options = { entries: entryPaths, signal }
      return password
        ? unzipWithPassword(archivePath, directoryPath, password, options)
        : unzip(archivePath, directoryPath, options)
    }).catch(rethrowReadError),
}
