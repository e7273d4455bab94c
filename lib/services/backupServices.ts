import type { Archiver } from "./archiver"

export interface SavedFile {
  /** True if it was read back with the checksum of its source. */
  isIdentical: boolean
  deleteFile: () => Promise<void>
}

/** A directory outside the app's sandbox, possibly of a cloud provider. */
export interface PickedDirectory {
  /** Moves the source here under its own name. Rejects rather than replace a file. */
  saveFile: (sourceUri: string) => Promise<SavedFile>
}

export interface DirectoryPicker {
  /** Resolves to null if the user cancels. */
  pickDirectory: () => Promise<PickedDirectory | null>
}

/** Keeps the screen on while any tag is held: a locked phone suspends the app and its jobs. */
export interface WakeLock {
  acquireLock: (tag: string) => void
  releaseLock: (tag: string) => void
}

export interface BackupServices {
  archiver: Archiver
  directoryPicker: DirectoryPicker
  wakeLock: WakeLock
}
