import { failInterruptedWrites } from "@/lib/attachments/attachmentRepository"
import { recordInterruptedPick } from "@/lib/attachments/pendingPick"
import { deleteUncommittedFiles } from "@/lib/backup/restoredFiles"
import type { Database } from "@/lib/database/database"
import { openDatabase } from "@/lib/database/openDatabase"
import { logError } from "@/lib/errors/logError"
import { deleteTemporaryDirectories } from "@/lib/files/temporaryDirectory"
import { recoverRecordings } from "@/lib/recorder/recordingRecovery"
import type { Services } from "@/lib/services/services"
import { getSettings, initializeSettings, type Settings } from "@/lib/settings/settingsRepository"

import { resolveProvisionalMemos } from "./editingSession"

export interface StartupResult {
  database: Database
  settings: Settings
}

export async function startApp(services: Services): Promise<StartupResult> {
  const database = await openDatabase(services)
  await initializeSettings(database, services.getDeviceLocale())
  await deleteTemporaryDirectories(services.fileStore).catch(logError)
  await deleteUncommittedFiles(database, services.fileStore).catch(logError)
  // On a full disk the repairs fail, and the memos must still be readable.
  await failInterruptedWrites(database).catch(logError)
  // These two come first, because their attachments keep an otherwise empty memo.
  await recordInterruptedPick(database, services.flagStore).catch(logError)
  await recoverRecordings(database, services).catch(logError)
  await resolveProvisionalMemos(database).catch(logError)
  return { database, settings: await getSettings(database) }
}
