import { sql } from "drizzle-orm"
import { check, index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core"

import { isBetween, isIsoDate, isOneOf } from "./constraints"
import { defineMemoKeyColumn } from "./memos"

export const REPEATS = ["none", "daily", "weekly", "monthly"] as const
export type Repeat = (typeof REPEATS)[number]

/** The days on which a schedule is due. */
export interface Recurrence {
  repeat: Repeat
  startDate: string
  /** 0 is Sunday. Null unless `repeat` is weekly. */
  weekdays: number[] | null
}

export const schedules = sqliteTable(
  "schedules",
  {
    id: text("id").primaryKey(),
    memoKey: defineMemoKeyColumn(),
    repeat: text("repeat", { enum: REPEATS }).notNull(),
    fireAt: integer("fire_at").notNull(),
    // `fireAt` on the local wall clock, which a repeat follows across time zones.
    startDate: text("start_date").notNull(),
    minuteOfDay: integer("minute_of_day").notNull(),
    weekdays: text("weekdays", { mode: "json" }).$type<number[]>(),
    notificationIds: text("notification_ids", { mode: "json" }).$type<string[]>().notNull(),
    enabled: integer("enabled", { mode: "boolean" }).notNull(),
    lastDoneOn: text("last_done_on"),
  },
  table => [
    index("schedules_memo").on(table.memoKey),
    index("schedules_upcoming").on(table.repeat, table.fireAt),
    index("schedules_pending")
      .on(table.id)
      .where(sql`notification_ids <> '[]'`),
    check("schedules_repeat", isOneOf(table.repeat, REPEATS)),
    check("schedules_start_date_format", isIsoDate(table.startDate)),
    check("schedules_minute_of_day_range", isBetween(table.minuteOfDay, 0, 1439)),
    check("schedules_last_done_on_format", isIsoDate(table.lastDoneOn)),
  ],
)

export const cycleCompletions = sqliteTable(
  "cycle_completions",
  {
    memoKey: defineMemoKeyColumn(),
    doneOn: text("done_on").notNull(),
  },
  table => [
    primaryKey({ columns: [table.memoKey, table.doneOn] }),
    check("cycle_completions_done_on_format", isIsoDate(table.doneOn)),
  ],
)

// The recurrences that a habit had before `replacedOn`, so that an edit leaves past streaks intact.
export const recurrenceSnapshots = sqliteTable(
  "recurrence_snapshots",
  {
    memoKey: defineMemoKeyColumn(),
    replacedOn: text("replaced_on").notNull(),
    recurrences: text("recurrences", { mode: "json" }).$type<Recurrence[]>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.memoKey, table.replacedOn] }),
    check("recurrence_snapshots_replaced_on_format", isIsoDate(table.replacedOn)),
  ],
)
