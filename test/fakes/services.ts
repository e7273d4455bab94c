import { createFakeAttachmentServices } from "./attachmentServices"
import { createFakeBackupServices } from "./backupServices"
import { createFakeCaptureServices } from "./captureServices"
import { createFakeCoreServices } from "./coreServices"
import { createFakeFileServices } from "./fileServices"
import { createFakeLocationServices } from "./locationServices"
import { createFakeLockServices } from "./lockServices"
import { createFakePdfServices } from "./pdfServices"
import { createFakeReminderServices } from "./reminderServices"

export function createFakeServices() {
  const baseServices = { ...createFakeCoreServices(), ...createFakeFileServices() }
  return {
    ...baseServices,
    ...createFakeAttachmentServices(baseServices),
    ...createFakeCaptureServices(baseServices),
    ...createFakeLocationServices(),
    ...createFakeLockServices(),
    ...createFakeReminderServices(baseServices),
    ...createFakePdfServices(baseServices),
    ...createFakeBackupServices(baseServices),
  }
}

export type FakeServices = ReturnType<typeof createFakeServices>
