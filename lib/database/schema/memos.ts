import { sql } from "drizzle-orm"
import {
  check,
  index,
  integer,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from "drizzle-orm/sqlite-core"

import { hasLength, isBetween, isIsoDate, isOneOf } from "./constraints"

export const TEMPLATES = ["idea", "finance", "diary", "general", "cycle"] as const
export type Template = (typeof TEMPLATES)[number]

export const MAX_TITLE_LENGTH = 200
export const NOT_PINNED = 0

export const memos = sqliteTable(
  "memos",
  {
    // Never reused, so a stale reference cannot reach another memo.
    key: integer("key").primaryKey({ autoIncrement: true }),
    id: text("id").notNull().unique(),
    template: text("template", { enum: TEMPLATES }).notNull(),
    title: text("title").notNull().default(""),
    contentExcerpt: text("content_excerpt").notNull().default(""),
    eventAt: integer("event_at").notNull(),
    eventUtcOffsetMinutes: integer("event_utc_offset_minutes").notNull(),
    eventDate: text("event_date").notNull(),
    lat: real("lat"),
    lng: real("lng"),
    placeLabel: text("place_label"),
    // 0 instead of NULL keeps the list cursor a plain row-value comparison.
    pinnedAt: integer("pinned_at").notNull().default(NOT_PINNED),
    // True until the first editing session ends; such a memo is discarded if it is empty.
    isProvisional: integer("is_provisional", { mode: "boolean" }).notNull().default(false),
    importKey: text("import_key"),
    createdAt: integer("created_at").notNull(),
    updatedAt: integer("updated_at").notNull(),
  },
  table => [
    index("memos_list_order").on(
      table.pinnedAt,
      table.eventAt,
      table.key,
      table.eventDate,
      table.template,
    ),
    index("memos_event_date").on(table.eventDate, table.template),
    index("memos_coordinates")
      .on(table.lat, table.lng, table.template)
      .where(sql`lat is not null`),
    index("memos_cycle")
      .on(table.template)
      .where(sql`template = 'cycle'`),
    index("memos_provisional")
      .on(table.isProvisional)
      .where(sql`is_provisional = 1`),
    uniqueIndex("memos_import_key")
      .on(table.importKey)
      .where(sql`import_key is not null`),
    check("memos_template", isOneOf(table.template, TEMPLATES)),
    check("memos_title_length", hasLength(table.title, 0, MAX_TITLE_LENGTH)),
    check("memos_event_date_format", isIsoDate(table.eventDate)),
    check("memos_utc_offset_range", isBetween(table.eventUtcOffsetMinutes, -1080, 1080)),
    check("memos_lat_range", isBetween(table.lat, -90, 90)),
    check("memos_lng_range", isBetween(table.lng, -180, 180)),
    check("memos_coordinate_pair", sql`(${table.lat} is null) = (${table.lng} is null)`),
    check("memos_pinned_at_range", sql`${table.pinnedAt} >= 0`),
  ],
)

/** Defines the column of a row that belongs to a memo and is deleted with it. */
export function defineMemoKeyColumn() {
  return integer("memo_key")
    .notNull()
    .references(() => memos.key, { onDelete: "cascade" })
}

// Content has no length constraint: text past the limit is saved first and split afterwards.
export const memoContents = sqliteTable("memo_contents", {
  memoKey: defineMemoKeyColumn().primaryKey(),
  content: text("content").notNull(),
})
