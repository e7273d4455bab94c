export interface DirectoryEntry {
  name: string
  uri: string
  isDirectory: boolean
}

/**
 * Every URI is absolute and percent-encoded, and a directory's URI ends with a slash.
 * Writing creates missing parent directories and replaces an existing file.
 */
export interface FileStore {
  documentDirectory: string
  cacheDirectory: string
  /** Resolves to null if the file does not exist. */
  getFileSize: (uri: string) => Promise<number | null>
  /** Resolves to null if the system does not report it. */
  getFreeByteCount: () => Promise<number | null>
  /** A missing directory has no entries. */
  listEntries: (directoryUri: string) => Promise<DirectoryEntry[]>
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes: (uri: string, offset: number, byteCount: number) => Promise<Uint8Array>
  readBase64: (uri: string) => Promise<string>
  writeFile: (uri: string, data: string | Uint8Array) => Promise<void>
  appendFile: (uri: string, data: string | Uint8Array) => Promise<void>
  copyFile: (sourceUri: string, destinationUri: string) => Promise<void>
  moveFile: (sourceUri: string, destinationUri: string) => Promise<void>
  /** Deletes a file, or a directory with its contents. A missing entry is not an error. */
  deleteEntry: (uri: string) => Promise<void>
}

export interface PickedDocument {
  uri: string
  fileName: string
  mime: string | null
  byteCount: number | null
  /** Milliseconds since the Unix epoch. */
  modifiedAt?: number
  /** True for a copy that the picker made, which the app may move. */
  isTemporary?: boolean
}

export interface DocumentPicker {
  /** Offers files of every type. Resolves to an empty list if the user cancels. */
  pickDocuments: (options: { allowsMultiple: boolean }) => Promise<PickedDocument[]>
}

/** The share sheet does not report whether the user shared or cancelled. */
export interface ShareSheet {
  shareFile: (file: { uri: string; mime: string }) => Promise<void>
  shareText: (text: string) => Promise<void>
}

export interface FileServices {
  documentPicker: DocumentPicker
  fileStore: FileStore
  shareSheet: ShareSheet
}
