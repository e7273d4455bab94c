import { and, eq, getTableColumns, gt, sql, type SQL } from "drizzle-orm"
import type { SQLiteColumn, SQLiteTable } from "drizzle-orm/sqlite-core"

import type { Database } from "@/lib/database/database"
import {
  attachments,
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

import type { Memo } from "./memoRepository"

const MAX_BATCH_MEMO_COUNT = 500
const MAX_BATCH_BYTE_COUNT = 1_000_000

/** A memo with its Content and every row that belongs to it. */
export interface MemoAggregate extends Memo {
  content: string
  tagIds: string[]
  moneyEntries: (typeof moneyEntries.$inferSelect)[]
  attachments: (typeof attachments.$inferSelect)[]
  schedules: (typeof schedules.$inferSelect)[]
  cycleCompletions: (typeof cycleCompletions.$inferSelect)[]
  recurrenceSnapshots: (typeof recurrenceSnapshots.$inferSelect)[]
  contentRevisions: (typeof contentRevisions.$inferSelect)[]
}

export async function readMemoAggregates(
  database: Database,
  condition: SQL | undefined,
): Promise<MemoAggregate[]> {
  const memoRows = await database
    .select({ ...getTableColumns(memos), content: memoContents.content })
    .from(memos)
    .innerJoin(memoContents, eq(memoContents.memoKey, memos.key))
    .where(condition)
  if (memoRows.length === 0) return []
  const memoKeys = memoRows.map(memo => memo.key)

  async function readChildRows<Table extends SQLiteTable & { memoKey: SQLiteColumn }>(
    table: Table,
    order: SQLiteColumn | SQL = sql`rowid`,
  ): Promise<Partial<Record<number, Table["$inferSelect"][]>>> {
    const rows = await database
      .select()
      .from<SQLiteTable>(table)
      .where(isInList(table.memoKey, memoKeys))
      .orderBy(table.memoKey, order)
    return Object.groupBy(
      rows as (Table["$inferSelect"] & { memoKey: number })[],
      row => row.memoKey,
    )
  }

  const tagLinksByKey = await readChildRows(memoTags, memoTags.tagId)
  const entriesByKey = await readChildRows(moneyEntries)
  const attachmentsByKey = await readChildRows(attachments, attachments.sortIndex)
  const schedulesByKey = await readChildRows(schedules)
  const completionsByKey = await readChildRows(cycleCompletions, cycleCompletions.doneOn)
  const snapshotsByKey = await readChildRows(recurrenceSnapshots, recurrenceSnapshots.replacedOn)
  const revisionsByKey = await readChildRows(contentRevisions)
  return memoRows.map(memo => ({
    ...memo,
    tagIds: tagLinksByKey[memo.key]?.map(link => link.tagId) ?? [],
    moneyEntries: entriesByKey[memo.key] ?? [],
    attachments: attachmentsByKey[memo.key] ?? [],
    schedules: schedulesByKey[memo.key] ?? [],
    cycleCompletions: completionsByKey[memo.key] ?? [],
    recurrenceSnapshots: snapshotsByKey[memo.key] ?? [],
    contentRevisions: revisionsByKey[memo.key] ?? [],
  }))
}

async function listBatchKeys(database: Database, condition: SQL | undefined): Promise<number[]> {
  // `octet_length` reads a value's size without loading the value.
  const byteCount = sql<number>`
    (select total(octet_length(content)) from memo_contents where memo_key = memos.key) +
    (select total(octet_length(content)) from content_revisions where memo_key = memos.key)`
  const rows = await database
    .select({ key: memos.key, byteCount })
    .from(memos)
    .where(condition)
    .orderBy(memos.key)
    .limit(MAX_BATCH_MEMO_COUNT)

  const memoKeys: number[] = []
  let batchByteCount = 0
  for (const row of rows) {
    if (batchByteCount >= MAX_BATCH_BYTE_COUNT) break
    memoKeys.push(row.key)
    batchByteCount += row.byteCount
  }
  return memoKeys
}

/** Yields the memos that match `condition`, in batches whose text has a bounded size. */
export async function* streamMemoAggregates(
  database: Database,
  condition?: SQL,
): AsyncGenerator<MemoAggregate[]> {
  let memoKeys = await listBatchKeys(database, condition)
  while (memoKeys.length > 0) {
    yield await readMemoAggregates(database, isInList(memos.key, memoKeys))
    memoKeys = await listBatchKeys(database, and(gt(memos.key, Math.max(...memoKeys)), condition))
  }
}
