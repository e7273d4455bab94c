import { randomUUID } from "node:crypto"

import { openDatabase } from "@/lib/database/openDatabase"
import type { Clock } from "@/lib/services/coreServices"
import { initializeSettings } from "@/lib/settings/settingsRepository"

import { createFakeClock } from "./fakes/clock"
import { openNodeSqlConnection } from "./node/sqlConnection"

/** Returns an in-memory database with the real migrations applied. */
export async function createTestDatabase(clock: Clock = createFakeClock()) {
  const database = await openDatabase({
    clock,
    createId: randomUUID,
    openSqlConnection: async () => openNodeSqlConnection(),
  })
  await initializeSettings(database, { currencyCode: "USD", weekStart: 0 })
  return database
}
