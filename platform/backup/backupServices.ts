import type { BackupServices } from "@/lib/services/backupServices"

export function createBackupServices(): BackupServices {
  return {}
}
