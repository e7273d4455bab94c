import type { BackupServices } from "@/lib/services/backupServices"
import type { CoreServices } from "@/lib/services/coreServices"
import type { FileServices } from "@/lib/services/fileServices"

export function createFakeBackupServices(_baseServices: CoreServices & FileServices) {
  return {} satisfies BackupServices
}
