import type { Database } from "@/lib/database/database"
import type { Repeat } from "@/lib/database/schema"
import { setCompletion } from "@/lib/habits/habitRepository"
import { toWallClockFields, type ScheduleFields } from "@/lib/schedules/schedule"
import { saveSchedule } from "@/lib/schedules/scheduleRepository"

import { insertMemo, type MemoOptions } from "./builders"

/** `localStart` is a date and time in the current time zone, such as "2027-04-01T08:00". */
export function buildSchedule(
  repeat: Repeat,
  localStart: string,
  weekdays: number[] | null = null,
) {
  return { repeat, weekdays, ...toWallClockFields(new Date(localStart)) }
}

export interface ScheduledMemoOptions extends MemoOptions {
  schedules?: ScheduleFields[]
  doneDates?: string[]
}

export async function insertScheduledMemo(database: Database, options: ScheduledMemoOptions) {
  const { schedules = [], doneDates = [], ...memoOptions } = options
  const memo = await insertMemo(database, memoOptions)
  for (const fields of schedules) await saveSchedule(database, { memoKey: memo.key, fields })
  for (const date of doneDates) {
    await setCompletion(database, { memoKey: memo.key, date, isDone: true })
  }
  return memo
}

/** Inserts "Stretch", daily at 20:00 since 2027-04-10, unless `options` differ. */
export function insertHabit(database: Database, options: ScheduledMemoOptions = {}) {
  const schedules = [buildSchedule("daily", "2027-04-10T20:00")]
  return insertScheduledMemo(database, {
    template: "cycle",
    title: "Stretch",
    schedules,
    ...options,
  })
}
