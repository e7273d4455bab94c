import type { Services } from "@/lib/services/services"

import { createAttachmentServices } from "./attachments/attachmentServices"
import { createBackupServices } from "./backup/backupServices"
import { createCaptureServices } from "./capture/captureServices"
import { createCoreServices } from "./core/coreServices"
import { createFileServices } from "./files/fileServices"
import { createLocationServices } from "./location/locationServices"
import { createLockServices } from "./lock/lockServices"
import { createPdfServices } from "./pdf/pdfServices"
import { createReminderServices } from "./reminders/reminderServices"

export function createDeviceServices(): Services {
  return {
    ...createCoreServices(),
    ...createFileServices(),
    ...createAttachmentServices(),
    ...createCaptureServices(),
    ...createLocationServices(),
    ...createLockServices(),
    ...createReminderServices(),
    ...createPdfServices(),
    ...createBackupServices(),
  }
}
