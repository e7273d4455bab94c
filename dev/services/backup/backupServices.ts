import type { BackupServices } from "@/lib/services/backupServices"
import type { CoreServices } from "@/lib/services/coreServices"
import type { FileServices } from "@/lib/services/fileServices"

export function createBackupServices(_baseServices: CoreServices & FileServices): BackupServices {
  return {}
}
