export interface ArchiveEntry {
  path: string
  /** The uncompressed size that the archive declares. */
  byteCount: number
  isEncrypted: boolean
}

export interface ArchiveOptions {
  /** A new archive is encrypted with AES-256. */
  password?: string
  signal?: AbortSignal
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void
}

export interface ExtractOptions extends ArchiveOptions {
  /** Extracts only these entries. Must not be empty. */
  entryPaths?: string[]
}

export type ArchiveErrorReason = "unreadable" | "unsafePath" | "wrongPassword"

/** A failure that is caused by the archive being read, not by the device. */
export class ArchiveError extends Error {
  override name = "ArchiveError"
  readonly reason: ArchiveErrorReason

  constructor(reason: ArchiveErrorReason, message: string) {
    super(message)
    this.reason = reason
  }
}

/** Reads and writes local ZIP files off the JavaScript thread, one operation at a time. */
export interface Archiver {
  /**
   * Puts the contents of each existing source directory at the archive's root.
   * `archiveUri` must not exist. Its parent directories are created.
   */
  createArchive: (
    sourceDirectoryUris: string[],
    archiveUri: string,
    options?: ArchiveOptions,
  ) => Promise<void>
  /** Lists files, not directories. Needs no password. */
  listEntries: (archiveUri: string) => Promise<ArchiveEntry[]>
  extractArchive: (
    archiveUri: string,
    directoryUri: string,
    options?: ExtractOptions,
  ) => Promise<void>
}
