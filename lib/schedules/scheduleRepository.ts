import { eq, sql, type SQL } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { recurrenceSnapshots, schedules } from "@/lib/database/schema"
import { toIsoDate, type IsoDate } from "@/lib/dates/isoDate"
import { getMemo, touchMemos } from "@/lib/memos/memoRepository"

import {
  areScheduleFieldsEqual,
  findScheduleError,
  getStartTime,
  toScheduleFields,
  type Schedule,
  type ScheduleFields,
} from "./schedule"

const DEFAULT_CYCLE_MINUTE_OF_DAY = 8 * 60

export async function listSchedules(database: Database, memoKey: number): Promise<Schedule[]> {
  return database
    .select()
    .from(schedules)
    .where(eq(schedules.memoKey, memoKey))
    .orderBy(sql`rowid`)
}

export function selectLastDoneOn(memoKey: number): SQL {
  return sql`(select max(done_on) from cycle_completions where memo_key = ${memoKey})`
}

async function insertSchedule(
  transaction: Database,
  memoKey: number,
  fields: ScheduleFields,
): Promise<void> {
  await transaction.insert(schedules).values({
    ...fields,
    id: transaction.createId(),
    memoKey,
    fireAt: getStartTime(fields),
    notificationIds: [],
    enabled: true,
    lastDoneOn: selectLastDoneOn(memoKey),
  })
}

/** Adds the schedule that a Cycle memo starts with: daily at 08:00. */
export function insertDefaultCycleSchedule(
  transaction: Database,
  memoKey: number,
  startDate: IsoDate,
): Promise<void> {
  return insertSchedule(transaction, memoKey, {
    repeat: "daily",
    weekdays: null,
    startDate,
    minuteOfDay: DEFAULT_CYCLE_MINUTE_OF_DAY,
  })
}

/** Records the days on which a habit was due until today. Call it before its schedules change. */
async function snapshotRecurrences(transaction: Database, memoKey: number): Promise<void> {
  const memo = await getMemo(transaction, memoKey)
  const today = toIsoDate(transaction.clock.getCurrentTime())
  // On the day of creation, the user is still replacing the default schedule.
  if (memo.template !== "cycle" || toIsoDate(memo.createdAt) === today) return

  const recurrences = (await listSchedules(transaction, memoKey)).map(
    ({ repeat, startDate, weekdays }) => ({ repeat, startDate, weekdays }),
  )
  await transaction
    .insert(recurrenceSnapshots)
    .values({ memoKey, replacedOn: today, recurrences })
    .onConflictDoNothing()
}

export interface SaveScheduleInput {
  memoKey: number
  /** The schedule to change, which also enables it. Without it, a schedule is added. */
  scheduleId?: string
  fields: ScheduleFields
}

export function saveSchedule(
  database: Database,
  { memoKey, scheduleId, fields }: SaveScheduleInput,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const stored = (await listSchedules(transaction, memoKey)).find(({ id }) => id === scheduleId)
    // A one-off that has fired stays valid as long as it is not changed.
    if (stored && areScheduleFieldsEqual(toScheduleFields(stored), fields)) return
    const error = findScheduleError(fields, transaction.clock.getCurrentTime())
    if (error) throw error

    await snapshotRecurrences(transaction, memoKey)
    if (stored) {
      await transaction
        .update(schedules)
        .set({ ...fields, fireAt: getStartTime(fields), enabled: true })
        .where(eq(schedules.id, stored.id))
    } else {
      await insertSchedule(transaction, memoKey, fields)
    }
    await touchMemos(transaction, [memoKey])
  })
}

export type ScheduleReference = Pick<Schedule, "id" | "memoKey">

export function setScheduleEnabled(
  database: Database,
  { id, memoKey, enabled }: ScheduleReference & { enabled: boolean },
): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction.update(schedules).set({ enabled }).where(eq(schedules.id, id))
    await touchMemos(transaction, [memoKey])
  })
}

export function deleteSchedule(
  database: Database,
  { id, memoKey }: ScheduleReference,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await snapshotRecurrences(transaction, memoKey)
    await transaction.delete(schedules).where(eq(schedules.id, id))
    await touchMemos(transaction, [memoKey])
  })
}

/** Makes `notificationIds` match `idsByScheduleId`. Commits nothing when they already do. */
export async function storeNotificationIds(
  database: Database,
  idsByScheduleId: Map<string, string[]>,
): Promise<void> {
  const rows = await database
    .select({ id: schedules.id, notificationIds: schedules.notificationIds })
    .from(schedules)
    .where(sql`notification_ids <> '[]'`)
  const storedIds = new Map(rows.map(row => [row.id, row.notificationIds]))
  const changedScheduleIds = [...new Set([...storedIds.keys(), ...idsByScheduleId.keys()])].filter(
    id => storedIds.get(id)?.join() !== idsByScheduleId.get(id)?.join(),
  )
  if (changedScheduleIds.length === 0) return

  await database.runTransaction(async transaction => {
    for (const id of changedScheduleIds) {
      await transaction
        .update(schedules)
        .set({ notificationIds: idsByScheduleId.get(id) ?? [] })
        .where(eq(schedules.id, id))
    }
  })
}
