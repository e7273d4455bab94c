import type { BackupServices } from "@/lib/services/backupServices"

import { archiver } from "./archiver"

export function createBackupServices(): BackupServices {
  return { archiver }
}
