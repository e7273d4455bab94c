import { sql } from "drizzle-orm"
import { check, index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core"

import { isOneOf } from "./constraints"
import { defineMemoKeyColumn } from "./memos"

export const ATTACHMENT_KINDS = ["image", "drawing", "video", "audio", "pdf", "usdz"] as const
export const ATTACHMENT_STATUSES = ["writing", "ready", "failed"] as const

export const attachments = sqliteTable(
  "attachments",
  {
    id: text("id").primaryKey(),
    memoKey: defineMemoKeyColumn(),
    kind: text("kind", { enum: ATTACHMENT_KINDS }).notNull(),
    status: text("status", { enum: ATTACHMENT_STATUSES }).notNull(),
    // Relative to the document directory, which iOS moves when the app is updated.
    fileUri: text("file_uri").notNull(),
    sourceUri: text("source_uri"),
    fileName: text("file_name"),
    mime: text("mime").notNull(),
    bytes: integer("bytes").notNull(),
    width: integer("width"),
    height: integer("height"),
    durationMs: integer("duration_ms"),
    sortIndex: integer("sort_index").notNull(),
    createdAt: integer("created_at").notNull(),
    recognizedLines: text("recognized_lines", { mode: "json" }).$type<{ text: string }[]>(),
  },
  table => [
    index("attachments_memo").on(table.memoKey, table.sortIndex),
    index("attachments_status").on(table.status),
    check("attachments_kind", isOneOf(table.kind, ATTACHMENT_KINDS)),
    check("attachments_status", isOneOf(table.status, ATTACHMENT_STATUSES)),
    check("attachments_bytes_range", sql`${table.bytes} >= 0`),
  ],
)
