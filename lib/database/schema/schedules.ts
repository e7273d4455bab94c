import { check, index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core"

import { isBetween, isIsoDate, isOneOf } from "./constraints"
import { defineMemoKeyColumn } from "./memos"

export const REPEATS = ["none", "daily", "weekly", "monthly"] as const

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
