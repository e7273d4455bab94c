import type { Database } from "@/lib/database/database"
import { settings, SETTINGS_ROW_KEY } from "@/lib/database/schema"
import { isKnownCurrency } from "@/lib/money/currencies"
import type { DeviceLocale } from "@/lib/services/coreServices"

const FALLBACK_CURRENCY = "USD"

export type Settings = Omit<typeof settings.$inferSelect, "key">

/** Stores the phone's currency and week start on the first launch, and changes nothing later. */
export async function initializeSettings(
  database: Database,
  { currencyCode, weekStart }: Pick<DeviceLocale, "currencyCode" | "weekStart">,
): Promise<void> {
  // A later launch must not depend on a write, which fails on a full disk.
  if ((await database.$count(settings)) > 0) return
  const currency = currencyCode && isKnownCurrency(currencyCode) ? currencyCode : FALLBACK_CURRENCY
  await database.runTransaction(async transaction => {
    await transaction
      .insert(settings)
      .values({ key: SETTINGS_ROW_KEY, currency, weekStart })
      .onConflictDoNothing()
  })
}

export async function getSettings(database: Database): Promise<Settings> {
  const [row] = await database.select().from(settings)
  if (!row) throw new Error("the settings row is missing: initializeSettings has not run")
  return row
}

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction.update(settings).set(changes)
  })
}
