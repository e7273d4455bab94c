import type { BackupServices } from "@/lib/services/backupServices"
import type { FileServices } from "@/lib/services/fileServices"
import { createZipArchiver } from "@/test/node/archiver"

export function createBackupServices({ fileStore }: FileServices): BackupServices {
  return { archiver: createZipArchiver(fileStore) }
}
