import { gt, lte } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { memos } from "@/lib/database/schema"
import { getSettings } from "@/lib/settings/settingsRepository"

const REMINDER_DELAY_MS = 30 * 24 * 60 * 60 * 1000

/** True if memos have changed, and 30 days have passed since the last backup or the first memo. */
export async function isBackupDue(database: Database): Promise<boolean> {
  const { lastBackupAt } = await getSettings(database)
  const cutoffTime = database.clock.getCurrentTime() - REMINDER_DELAY_MS
  if (lastBackupAt !== null && lastBackupAt > cutoffTime) return false

  const rows = await database
    .select({ key: memos.key })
    .from(memos)
    .where(
      lastBackupAt === null ? lte(memos.createdAt, cutoffTime) : gt(memos.updatedAt, lastBackupAt),
    )
    .limit(1)
  return rows.length > 0
}
