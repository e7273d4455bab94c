import { and, eq, sql } from "drizzle-orm"
import type { SQLiteTable } from "drizzle-orm/sqlite-core"

import type { Database } from "@/lib/database/database"
import { insertRows, upsertRows } from "@/lib/database/insertRows"
import {
  attachments,
  budgets,
  contentRevisions,
  cycleCompletions,
  memoContents,
  memos,
  memoTags,
  moneyEntries,
  recurrenceSnapshots,
  schedules,
} from "@/lib/database/schema"
import { isInList } from "@/lib/database/sqlLists"
import { createExcerpt } from "@/lib/memos/content"
import { normalizeName } from "@/lib/text/names"

import { toStoredPath } from "./mediaFiles"
import type { BudgetRecord, MemoChildren, MemoRecord } from "./recordSchemas"

export type WithMemoKey<Fields> = Fields & { memoKey: number }

function listChildRows<Child>(
  parents: WithMemoKey<MemoChildren>[],
  getChildren: (parent: MemoChildren) => Child[],
): WithMemoKey<Child>[] {
  return parents.flatMap(parent =>
    getChildren(parent).map(child => ({ ...child, memoKey: parent.memoKey })),
  )
}

function listEntryRows(parents: WithMemoKey<MemoChildren>[]): (typeof moneyEntries.$inferInsert)[] {
  return listChildRows(parents, parent => parent.moneyEntries).map(entry => ({
    ...entry,
    normalizedCategory: normalizeName(entry.category),
  }))
}

function listAttachmentRows(
  parents: WithMemoKey<MemoChildren>[],
): (typeof attachments.$inferInsert)[] {
  return listChildRows(parents, parent => parent.attachments).map(attachment => ({
    ...attachment,
    status: "ready",
    fileUri: toStoredPath(attachment.fileUri),
    posterUri: attachment.posterUri && toStoredPath(attachment.posterUri),
  }))
}

function listScheduleRows(parents: WithMemoKey<MemoChildren>[]): (typeof schedules.$inferInsert)[] {
  return listChildRows(parents, parent => parent.schedules).map(schedule => ({
    ...schedule,
    notificationIds: [],
  }))
}

export async function insertChildRows(
  transaction: Database,
  parents: WithMemoKey<MemoChildren>[],
): Promise<void> {
  const insertMissingRows = <Table extends SQLiteTable>(
    table: Table,
    rows: Table["$inferInsert"][],
  ): Promise<void> => insertRows(transaction, table, rows, { skipsConflicts: true })

  const tagLinks = listChildRows(parents, parent => parent.tagIds.map(tagId => ({ tagId })))
  const completions = listChildRows(parents, parent => parent.cycleCompletions)
  const snapshots = listChildRows(parents, parent => parent.recurrenceSnapshots)
  const revisions = listChildRows(parents, parent => parent.contentRevisions)
  await insertMissingRows(memoTags, tagLinks)
  await insertMissingRows(moneyEntries, listEntryRows(parents))
  await insertMissingRows(attachments, listAttachmentRows(parents))
  await insertMissingRows(schedules, listScheduleRows(parents))
  await insertMissingRows(cycleCompletions, completions)
  await insertMissingRows(recurrenceSnapshots, snapshots)
  await insertMissingRows(contentRevisions, revisions)
}

/** Sets what a user can edit, in stored memos and in their child rows with `storedChildIds`. */
export async function overwriteMemos(
  transaction: Database,
  records: WithMemoKey<MemoRecord>[],
  storedChildIds: Set<string>,
): Promise<void> {
  const isStored = (row: { id: string }): boolean => storedChildIds.has(row.id)
  const memoRows = records.map(record => ({
    ...record,
    key: record.memoKey,
    contentExcerpt: createExcerpt(record.content),
  }))
  await upsertRows(transaction, memos, memoRows, {
    target: memos.key,
    retainedColumns: [memos.id, memos.importKey, memos.createdAt],
  })
  await upsertRows(transaction, memoContents, records, { target: memoContents.memoKey })
  await upsertRows(transaction, moneyEntries, listEntryRows(records).filter(isStored), {
    target: moneyEntries.id,
    retainedColumns: [moneyEntries.key],
  })
  await upsertRows(transaction, attachments, listAttachmentRows(records).filter(isStored), {
    target: attachments.id,
    retainedColumns: [attachments.originalUri, attachments.recognizedLines],
  })
  await upsertRows(transaction, schedules, listScheduleRows(records).filter(isStored), {
    target: schedules.id,
    retainedColumns: [schedules.notificationIds],
  })
}

/** Recomputes the columns that depend on rows from both sides of a merge. */
export async function reconcileChildRows(transaction: Database, memoKeys: number[]): Promise<void> {
  await transaction
    .update(moneyEntries)
    .set({ occurredOn: sql`(select event_date from memos where key = money_entries.memo_key)` })
    .where(and(isInList(moneyEntries.memoKey, memoKeys), eq(moneyEntries.hasCustomDate, false)))
  await transaction
    .update(schedules)
    .set({
      lastDoneOn: sql`(select max(done_on) from cycle_completions
        where memo_key = schedules.memo_key)`,
    })
    .where(isInList(schedules.memoKey, memoKeys))
}

/** A stored budget for the same category and currency stays as it is. */
export function mergeBudgets(transaction: Database, records: BudgetRecord[]): Promise<void> {
  const rows = records.map(record => ({
    ...record,
    normalizedCategory: record.category && normalizeName(record.category),
  }))
  return insertRows(transaction, budgets, rows, { skipsConflicts: true })
}
