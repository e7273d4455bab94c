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

/** Each `storageName` has browser storage of its own. */
export async function createPreviewServices(storageName: string): Promise<Services> {
  const baseServices = {
    ...createCoreServices(storageName),
    ...(await createFileServices(storageName)),
  }
  return {
    ...baseServices,
    ...createAttachmentServices(baseServices),
    ...createCaptureServices(baseServices),
    ...createLocationServices(),
    ...createLockServices(),
    ...createReminderServices(baseServices),
    ...createPdfServices(baseServices),
    ...createBackupServices(baseServices),
  }
}
