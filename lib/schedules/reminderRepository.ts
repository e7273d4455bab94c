import { subDays } from "date-fns/subDays"
import { and, between, eq, inArray, or, sql, type SQL } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { memos, schedules } from "@/lib/database/schema"
import { getLocalTime, parseEpochDay } from "@/lib/dates/epochDay"
import { toIsoDate, type IsoDate } from "@/lib/dates/isoDate"
import { ValidationError } from "@/lib/errors/validationError"
import { resolveMemoFilter } from "@/lib/filter/filterSql"
import { UNBOUNDED_DATE_RANGE, type MemoFilter } from "@/lib/filter/memoFilter"
import type { Memo } from "@/lib/memos/memoRepository"
import { FIRST_CATEGORY_COLUMN } from "@/lib/memos/memoSummary"

import { createDayRule, findNextDueDay } from "./recurrence"
import { findNextFireTime, toScheduleFields, type ScheduleTiming } from "./schedule"

/** Android discards an alarm that passes while the phone is off, so it stays listed this long. */
const PAST_DAY_COUNT = 7

/** An enabled schedule with its memo. */
export interface Reminder extends ScheduleTiming {
  scheduleId: string
  /** Whether the habit is done on the day for which the reminder was read. */
  isDone: boolean
  memo: Pick<Memo, "key" | "id" | "template" | "title" | "contentExcerpt"> & {
    firstCategory: string | null
  }
}

export interface ReminderOccurrence {
  reminder: Reminder
  time: number
}

export interface ReminderAgenda {
  /** The next occurrence of each schedule, soonest first. */
  upcoming: ReminderOccurrence[]
  /** The one-offs of the last days, latest first. */
  past: ReminderOccurrence[]
}

interface ReminderScope {
  date: IsoDate
  /** Limits one-offs only. */
  fromTime: number
  toTime?: number
  memoCondition?: SQL
}

/** Returns one JSON text, which a caller can compare with the previous one without parsing it. */
export async function readRemindersJson(
  database: Database,
  { date, fromTime, toTime = Number.MAX_SAFE_INTEGER, memoCondition }: ReminderScope,
): Promise<string> {
  const isInScope = or(
    inArray(schedules.repeat, ["daily", "weekly", "monthly"]),
    and(eq(schedules.repeat, "none"), between(schedules.fireAt, fromTime, toTime)),
  )
  const isDone = sql`exists (select 1 from cycle_completions
    where memo_key = memos.key and done_on = ${date})`
  // A cross join fixes the join order, so that a filter never makes SQLite scan the memos.
  const [row] = await database.values<[string]>(sql`
    select json_group_array(json_object(
      'scheduleId', schedules.id, 'repeat', repeat, 'fireAt', fire_at, 'startDate', start_date,
      'minuteOfDay', minute_of_day, 'weekdays', json(weekdays),
      'isDone', json(iif(${isDone}, 'true', 'false')),
      'memo', json_object(
        'key', memos.key, 'id', memos.id, 'template', template, 'title', title,
        'contentExcerpt', content_excerpt, 'firstCategory', ${FIRST_CATEGORY_COLUMN})))
    from schedules cross join memos on memos.key = schedules.memo_key
    where ${and(eq(schedules.enabled, true), isInScope, memoCondition)}`)
  return row?.[0] ?? "[]"
}

export function parseReminders(json: string): Reminder[] {
  return JSON.parse(json) as Reminder[]
}

async function listReminders(database: Database, scope: ReminderScope): Promise<Reminder[]> {
  return parseReminders(await readRemindersJson(database, scope))
}

/** A notification names its memo by UUID, because a restore gives memos new keys. */
export async function getNotifiedMemo(database: Database, memoId: string): Promise<Memo> {
  const [memo] = await database.select().from(memos).where(eq(memos.id, memoId))
  if (!memo) throw new ValidationError("memoNotFound", `memoId ${memoId} does not exist`)
  return memo
}

function compareByTime(left: ReminderOccurrence, right: ReminderOccurrence): number {
  return left.time - right.time
}

/** Returns the reminders that belong to no habit. */
export async function getReminderAgenda(database: Database, now: number): Promise<ReminderAgenda> {
  const reminders = await listReminders(database, {
    date: toIsoDate(now),
    fromTime: subDays(now, PAST_DAY_COUNT).getTime(),
    memoCondition: sql`memos.template <> 'cycle'`,
  })
  const occurrences = reminders
    .map(reminder => ({ reminder, time: findNextFireTime(reminder, now) ?? reminder.fireAt }))
    .sort(compareByTime)
  return {
    upcoming: occurrences.filter(({ time }) => time > now),
    past: occurrences.filter(({ time }) => time <= now).reverse(),
  }
}

/** Returns the reminders on `date`. The filter's date range applies to `date`, not to the memo. */
export async function listDayReminders(
  database: Database,
  date: IsoDate,
  filter: MemoFilter,
): Promise<ReminderOccurrence[]> {
  const { startDate, endDate } = filter.dateRange
  if (date < (startDate ?? date) || date > (endDate ?? date)) return []

  const day = parseEpochDay(date)
  const { condition } = await resolveMemoFilter(database, {
    ...filter,
    dateRange: UNBOUNDED_DATE_RANGE,
  })
  const reminders = await listReminders(database, {
    date,
    fromTime: getLocalTime(day, 0),
    toTime: getLocalTime(day + 1, 0) - 1,
    memoCondition: condition,
  })
  return reminders
    .flatMap(reminder => {
      const fields = toScheduleFields(reminder)
      const isDue = findNextDueDay(createDayRule(fields), day) === day
      return isDue ? [{ reminder, time: getLocalTime(day, fields.minuteOfDay) }] : []
    })
    .sort(compareByTime)
}
