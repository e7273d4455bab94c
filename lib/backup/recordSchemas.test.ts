import { getTableColumns, getTableName } from "drizzle-orm"
import { expect, it } from "vitest"

import { TABLES } from "@/test/backupBuilders"

import {
  budgetRecordSchema,
  memoRecordSchema,
  settingsRecordSchema,
  tagRecordSchema,
} from "./recordSchemas"

const { shape } = memoRecordSchema

/** A row's `memoKey` is expressed by nesting it in its memo. */
const BACKED_UP_COLUMNS: Partial<Record<string, string[]>> = {
  attachments: ["memoKey", ...Object.keys(shape.attachments.element.shape)],
  budgets: Object.keys(budgetRecordSchema.shape),
  content_revisions: ["memoKey", ...Object.keys(shape.contentRevisions.element.shape)],
  cycle_completions: ["memoKey", ...Object.keys(shape.cycleCompletions.element.shape)],
  memo_contents: ["memoKey", "content"],
  memo_tags: ["memoKey", "tagId"],
  memos: Object.keys(shape),
  money_entries: ["memoKey", ...Object.keys(shape.moneyEntries.element.shape)],
  recurrence_snapshots: ["memoKey", ...Object.keys(shape.recurrenceSnapshots.element.shape)],
  schedules: ["memoKey", ...Object.keys(shape.schedules.element.shape)],
  settings: Object.keys(settingsRecordSchema.shape),
  tags: Object.keys(tagRecordSchema.shape),
}

/** A restore computes these from the columns above. */
const DERIVED_COLUMNS: Partial<Record<string, string[]>> = {
  budgets: ["normalizedCategory"],
  memo_search_texts: ["memoKey", "indexedText"],
  memos: ["key", "contentExcerpt"],
  money_entries: ["key", "normalizedCategory"],
  search_words: ["key", "word", "referenceCount"],
  tags: ["name", "normalizedName", "parentId"],
}

/** These mean nothing on another phone. */
const DEVICE_COLUMNS: Partial<Record<string, string[]>> = {
  attachments: ["status", "sourceUri", "originalUri", "recognitionAttemptCount"],
  memos: ["isProvisional"],
  pending_file_deletions: ["path"],
  schedules: ["notificationIds"],
  settings: ["key", "isLockEnabled", "lastBackupAt"],
}

it.each(TABLES.map(table => [getTableName(table), table] as const))(
  "backs up or explicitly excludes every column of %s",
  (tableName, table) => {
    const knownColumns = [BACKED_UP_COLUMNS, DERIVED_COLUMNS, DEVICE_COLUMNS].flatMap(
      columnsByTable => columnsByTable[tableName] ?? [],
    )

    const columns = Object.keys(getTableColumns(table))

    expect(columns.filter(column => !knownColumns.includes(column))).toEqual([])
  },
)
