import { vi } from "vitest"

import type { BackupServices, DirectoryPicker } from "@/lib/services/backupServices"
import type { FileServices } from "@/lib/services/fileServices"

import { createZipArchiver } from "../node/archiver"
import { createNodePickedDirectory } from "../node/pickedDirectory"

export function createFakeBackupServices({ fileStore }: FileServices) {
  const pickedDirectoryUri = new URL("../picked/", fileStore.documentDirectory).href
  const pickedDirectory = createNodePickedDirectory(fileStore, pickedDirectoryUri)
  const services = {
    archiver: createZipArchiver(fileStore),
    directoryPicker: {
      pickDirectory: vi.fn<DirectoryPicker["pickDirectory"]>(async () => pickedDirectory),
    },
    wakeLock: { acquireLock: vi.fn(), releaseLock: vi.fn() },
  } satisfies BackupServices
  return { ...services, pickedDirectory, pickedDirectoryUri }
}
