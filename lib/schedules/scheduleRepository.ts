import { eq } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { schedules } from "@/lib/database/schema"
import { toLocalDate, type IsoDate } from "@/lib/dates/isoDate"

const DEFAULT_CYCLE_MINUTE_OF_DAY = 8 * 60

export type Schedule = typeof schedules.$inferSelect

export async function listSchedules(database: Database, memoKey: number): Promise<Schedule[]> {
  return database.select().from(schedules).where(eq(schedules.memoKey, memoKey))
}

/** Adds the schedule that a Cycle memo starts with: daily at 08:00. */
export async function insertDefaultCycleSchedule(
  transaction: Database,
  memoKey: number,
  startDate: IsoDate,
): Promise<void> {
  await transaction.insert(schedules).values({
    id: transaction.createId(),
    memoKey,
    repeat: "daily",
    fireAt: toLocalDate(startDate, DEFAULT_CYCLE_MINUTE_OF_DAY).getTime(),
    startDate,
    minuteOfDay: DEFAULT_CYCLE_MINUTE_OF_DAY,
    notificationIds: [],
    enabled: true,
  })
}
