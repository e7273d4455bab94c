import type { BackupServices } from "@/lib/services/backupServices"

import { archiver } from "./archiver"
import { directoryPicker } from "./directoryPicker"
import { wakeLock } from "./wakeLock"

export function createBackupServices(): BackupServices {
  return { archiver, directoryPicker, wakeLock }
}
