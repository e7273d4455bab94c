import { z } from "zod"

import { ValidationError } from "@/lib/errors/validationError"

export const FORMAT_NAME = "sheaf-backup"
/** Raise this whenever an older app would drop or misread something in a new backup. */
export const FORMAT_VERSION = 1

export const BACKUP_FILE_NAMES = {
  manifest: "manifest.json",
  settings: "settings.jsonl",
  tags: "tags.jsonl",
  budgets: "budgets.jsonl",
  memos: "memos.jsonl",
}

/** The directory whose contents are at the archive's root, relative to the document directory. */
export const MEDIA_DIRECTORY = "media/"

/** The range of a Date, less a day for any UTC offset. */
const MAX_TIME = 8.64e15 - 8.64e7

export const timeSchema = z.number().min(-MAX_TIME).max(MAX_TIME)

/** The part of the manifest that every format version has. */
export const manifestHeaderSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
})

export const COUNTED_RECORDS = [
  "memos",
  "attachments",
  "moneyEntries",
  "schedules",
  "tags",
  "budgets",
] as const

export const manifestSchema = manifestHeaderSchema.extend({
  appVersion: z.string(),
  createdAt: timeSchema,
  counts: z.record(z.enum(COUNTED_RECORDS), z.int().nonnegative()),
})

export type Manifest = z.infer<typeof manifestSchema>
export type RecordCounts = Manifest["counts"]

export function createDamagedBackupError(message: string): ValidationError {
  return new ValidationError("backupDamaged", message)
}
