import type { AttachmentServices } from "./attachmentServices"
import type { BackupServices } from "./backupServices"
import type { CaptureServices } from "./captureServices"
import type { CoreServices } from "./coreServices"
import type { FileServices } from "./fileServices"
import type { LocationServices } from "./locationServices"
import type { LockServices } from "./lockServices"
import type { PdfServices } from "./pdfServices"
import type { ReminderServices } from "./reminderServices"

/** Everything that the app needs from the device. An entry point hands it to `App`. */
export type Services = CoreServices &
  FileServices &
  AttachmentServices &
  CaptureServices &
  LocationServices &
  LockServices &
  ReminderServices &
  PdfServices &
  BackupServices
