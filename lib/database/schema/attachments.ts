import { sql } from "drizzle-orm"
import { check, index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core"

import type { RecognizedLine } from "@/lib/services/textRecognizer"

import { isOneOf } from "./constraints"
import { defineMemoKeyColumn } from "./memos"

export const ATTACHMENT_KINDS = ["image", "drawing", "video", "audio", "pdf", "usdz"] as const
export const ATTACHMENT_STATUSES = ["writing", "ready", "failed"] as const

export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number]

export const attachments = sqliteTable(
  "attachments",
  {
    id: text("id").primaryKey(),
    memoKey: defineMemoKeyColumn(),
    kind: text("kind", { enum: ATTACHMENT_KINDS }).notNull(),
    status: text("status", { enum: ATTACHMENT_STATUSES }).notNull(),
    // Relative to the document directory, which iOS moves when the app is updated.
    fileUri: text("file_uri").notNull(),
    posterUri: text("poster_uri"),
    // What Retry copies from, until the status is `ready`.
    sourceUri: text("source_uri"),
    fileName: text("file_name"),
    mime: text("mime").notNull(),
    bytes: integer("bytes").notNull(),
    width: integer("width"),
    height: integer("height"),
    durationMs: integer("duration_ms"),
    sortIndex: integer("sort_index").notNull(),
    createdAt: integer("created_at").notNull(),
    recognizedLines: text("recognized_lines", { mode: "json" }).$type<RecognizedLine[]>(),
    // The full-size photo, kept only until its text is recognized.
    originalUri: text("original_uri"),
    // Counted before each attempt, so that a photo that crashes recognition cannot do so forever.
    recognitionAttemptCount: integer("recognition_attempt_count").notNull().default(0),
    // From EXIF, which the stored image no longer has. The time is a local YYYY-MM-DDTHH:MM:SS.
    capturedAt: text("captured_at"),
    capturedUtcOffsetMinutes: integer("captured_utc_offset_minutes"),
    capturedLat: real("captured_lat"),
    capturedLng: real("captured_lng"),
  },
  table => [
    index("attachments_memo").on(table.memoKey, table.sortIndex),
    index("attachments_status").on(table.status),
    index("attachments_original")
      .on(table.createdAt)
      .where(sql`original_uri is not null`),
    check("attachments_kind", isOneOf(table.kind, ATTACHMENT_KINDS)),
    check("attachments_status", isOneOf(table.status, ATTACHMENT_STATUSES)),
    check("attachments_bytes_range", sql`${table.bytes} >= 0`),
  ],
)

/** Triggers add the paths of a deleted attachment, in the transaction that deletes its row. */
export const pendingFileDeletions = sqliteTable("pending_file_deletions", {
  path: text("path").primaryKey(),
})
