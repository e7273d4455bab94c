import { expect, it } from "vitest"

import { updateSettings } from "@/lib/settings/settingsRepository"
import { insertMemo } from "@/test/builders"
import { createTestDatabase } from "@/test/database"
import { createFakeClock } from "@/test/fakes/clock"

import { isBackupDue } from "./backupReminder"

it.each([
  { changedOn: null, backedUpOn: null, isDue: false },
  { changedOn: "2027-03-02", backedUpOn: null, isDue: false },
  { changedOn: "2027-03-01", backedUpOn: null, isDue: true },
  { changedOn: "2026-01-01", backedUpOn: "2026-01-02", isDue: false },
  { changedOn: "2027-03-10", backedUpOn: "2027-03-02", isDue: false },
  { changedOn: "2027-03-10", backedUpOn: "2027-03-01", isDue: true },
])(
  "is $isDue on 2027-03-31 after a change on $changedOn and a backup on $backedUpOn",
  async ({ changedOn, backedUpOn, isDue }) => {
    const clock = createFakeClock(changedOn ?? undefined)
    const database = await createTestDatabase(clock)
    if (changedOn) await insertMemo(database)
    if (backedUpOn) await updateSettings(database, { lastBackupAt: Date.parse(backedUpOn) })
    clock.setTime("2027-03-31")

    expect(await isBackupDue(database)).toBe(isDue)
  },
)
