import type { Database } from "@/lib/database/database"
import { openDatabase } from "@/lib/database/openDatabase"
import { logError } from "@/lib/errors/logError"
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
  // On a full disk the repair fails, and the memos must still be readable.
  await resolveProvisionalMemos(database).catch(logError)
  return { database, settings: await getSettings(database) }
}
