import { and, eq, gte, sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { cycleCompletions, memos, recurrenceSnapshots, schedules } from "@/lib/database/schema"
import { isInList } from "@/lib/database/sqlLists"
import {
  DAYS_PER_WEEK,
  formatEpochDay,
  listEpochDays,
  parseEpochDay,
  type EpochDay,
} from "@/lib/dates/epochDay"
import type { IsoDate } from "@/lib/dates/isoDate"
import { touchMemos, type Memo } from "@/lib/memos/memoRepository"
import type { Schedule } from "@/lib/schedules/schedule"
import { selectLastDoneOn } from "@/lib/schedules/scheduleRepository"

import {
  calculateHabitStatistics,
  listHabitDays,
  type HabitDay,
  type HabitHistory,
} from "./habitHistory"

/** The Habits tab reads older completions only for a streak that is unbroken over these days. */
const RECENT_DAY_COUNT = 90

interface StoredHistory extends HabitHistory {
  schedules: Schedule[]
}

export interface HabitSummary {
  memo: Pick<Memo, "key" | "template" | "title" | "contentExcerpt">
  schedules: Schedule[]
  currentStreak: number
  /** The last seven days, ending with today. */
  recentDays: HabitDay[]
}

/** Reads the histories of `memoKeys`, and returns the function that looks one up. */
async function readHistories(
  database: Database,
  memoKeys: number[],
  fromDate?: IsoDate,
): Promise<(memoKey: number) => StoredHistory> {
  const scheduleRows = await database
    .select()
    .from(schedules)
    .where(isInList(schedules.memoKey, memoKeys))
    .orderBy(schedules.minuteOfDay)
  const snapshotRows = await database
    .select()
    .from(recurrenceSnapshots)
    .where(isInList(recurrenceSnapshots.memoKey, memoKeys))
    .orderBy(recurrenceSnapshots.replacedOn)
  // One row per habit: thousands of single rows are slow to cross the native bridge.
  const completionRows = await database
    .select({
      memoKey: cycleCompletions.memoKey,
      daysJson: sql<string>`json_group_array(unixepoch(done_on) / 86400)`,
    })
    .from(cycleCompletions)
    .where(
      and(
        isInList(cycleCompletions.memoKey, memoKeys),
        fromDate ? gte(cycleCompletions.doneOn, fromDate) : undefined,
      ),
    )
    .groupBy(cycleCompletions.memoKey)

  const schedulesByMemoKey = Object.groupBy(scheduleRows, row => row.memoKey)
  const snapshotsByMemoKey = Object.groupBy(snapshotRows, row => row.memoKey)
  const daysJsonByMemoKey = new Map(completionRows.map(row => [row.memoKey, row.daysJson]))
  return memoKey => ({
    schedules: schedulesByMemoKey[memoKey] ?? [],
    snapshots: snapshotsByMemoKey[memoKey] ?? [],
    doneDays: JSON.parse(daysJsonByMemoKey.get(memoKey) ?? "[]") as EpochDay[],
  })
}

export async function getHabitHistory(database: Database, memoKey: number): Promise<HabitHistory> {
  const getHistory = await readHistories(database, [memoKey])
  return getHistory(memoKey)
}

function getFirstMinuteOfDay(habit: HabitSummary): number {
  return habit.schedules[0]?.minuteOfDay ?? Number.MAX_SAFE_INTEGER
}

/** Returns every Cycle memo, in the order of the day's reminders. */
export async function listHabits(database: Database, date: IsoDate): Promise<HabitSummary[]> {
  const today = parseEpochDay(date)
  const firstRecentDay = today - RECENT_DAY_COUNT
  const cycleMemos = await database
    .select({
      key: memos.key,
      template: memos.template,
      title: memos.title,
      contentExcerpt: memos.contentExcerpt,
    })
    .from(memos)
    // The literal matches the condition of a partial index.
    .where(sql`template = 'cycle'`)
  const memoKeys = cycleMemos.map(memo => memo.key)

  const getRecentHistory = await readHistories(database, memoKeys, formatEpochDay(firstRecentDay))
  const unbrokenKeys = memoKeys.filter(memoKey => {
    const recent = calculateHabitStatistics(getRecentHistory(memoKey), today, firstRecentDay)
    return recent.doneCount === recent.dueCount
  })
  const getFullHistory = await readHistories(database, unbrokenKeys)
  const lastSevenDays = listEpochDays(today - DAYS_PER_WEEK + 1, DAYS_PER_WEEK)

  return cycleMemos
    .map(memo => {
      const isUnbroken = unbrokenKeys.includes(memo.key)
      const history = isUnbroken ? getFullHistory(memo.key) : getRecentHistory(memo.key)
      const firstDay = isUnbroken ? undefined : firstRecentDay
      return {
        memo,
        schedules: history.schedules,
        currentStreak: calculateHabitStatistics(history, today, firstDay).currentStreak,
        recentDays: listHabitDays(history, lastSevenDays, today),
      }
    })
    .sort((left, right) => getFirstMinuteOfDay(left) - getFirstMinuteOfDay(right))
}

export interface CompletionInput {
  memoKey: number
  date: IsoDate
  isDone: boolean
}

/** Returns false, and changes nothing, if the day already had that state. */
export function setCompletion(
  database: Database,
  { memoKey, date, isDone }: CompletionInput,
): Promise<boolean> {
  return database.runTransaction(async transaction => {
    const changedRows = isDone
      ? await transaction
          .insert(cycleCompletions)
          .values({ memoKey, doneOn: date })
          .onConflictDoNothing()
          .returning()
      : await transaction
          .delete(cycleCompletions)
          .where(and(eq(cycleCompletions.memoKey, memoKey), eq(cycleCompletions.doneOn, date)))
          .returning()
    if (changedRows.length === 0) return false

    await transaction
      .update(schedules)
      .set({ lastDoneOn: selectLastDoneOn(memoKey) })
      .where(eq(schedules.memoKey, memoKey))
    await touchMemos(transaction, [memoKey])
    return true
  })
}
