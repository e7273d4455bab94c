import { getFileName } from "@/lib/files/uris"
import type { BackupServices, PickedDirectory } from "@/lib/services/backupServices"
import type { FileServices } from "@/lib/services/fileServices"
import { createZipArchiver } from "@/test/node/archiver"

import { downloadFile } from "../files/downloadFile"

/** A browser can neither read back nor delete a download. */
const downloadDirectory: PickedDirectory = {
  saveFile: async sourceUri => {
    await downloadFile(sourceUri, getFileName(sourceUri))
    return { isIdentical: true, deleteFile: () => Promise.resolve() }
  },
}

export function createBackupServices({ fileStore }: FileServices): BackupServices {
  return {
    archiver: createZipArchiver(fileStore),
    directoryPicker: { pickDirectory: () => Promise.resolve(downloadDirectory) },
    wakeLock: { acquireLock: () => undefined, releaseLock: () => undefined },
  }
}
