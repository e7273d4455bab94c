import type { BackupServices } from "@/lib/services/backupServices"
import type { FileServices } from "@/lib/services/fileServices"

import { createZipArchiver } from "../node/archiver"

export function createFakeBackupServices({ fileStore }: FileServices) {
  return { archiver: createZipArchiver(fileStore) } satisfies BackupServices
}
