import { and, count, eq, getTableColumns, sql, type SQL } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { memos, moneyEntries } from "@/lib/database/schema"
import { UNBOUNDED_DATE_RANGE, type MemoFilter } from "@/lib/filter/memoFilter"
import type { MoneyEntry } from "@/lib/money/moneyEntry"
import { resolveEntryCondition } from "@/lib/statistics/entrySql"

const ENTRY_BATCH_SIZE = 2000
/** What a small file occupies on disk. */
const FILE_BLOCK_BYTE_COUNT = 4096

export interface ExportedEntry extends MoneyEntry {
  memoTitle: string
  tagIds: string[]
}

interface MemoMeasurement {
  memoCount: number
  textByteCount: number
  fileByteCount: number
}

export async function measureMemos(
  database: Database,
  condition: SQL | undefined,
): Promise<MemoMeasurement> {
  const [measurement] = await database
    .select({
      memoCount: count(),
      textByteCount: sql<number>`total(${FILE_BLOCK_BYTE_COUNT} +
        (select octet_length(content) from memo_contents where memo_key = memos.key))`,
      fileByteCount: sql<number>`total(
        (select total(bytes) from attachments where memo_key = memos.key))`,
    })
    .from(memos)
    .where(condition)
  return measurement ?? { memoCount: 0, textByteCount: 0, fileByteCount: 0 }
}

export async function countExportedEntries(
  database: Database,
  filter: MemoFilter,
): Promise<number> {
  const criteria = { dateRange: UNBOUNDED_DATE_RANGE }
  return database.$count(moneyEntries, await resolveEntryCondition(database, criteria, filter))
}

/** Yields the entries that match `filter` in batches, oldest first. */
export async function* streamExportedEntries(
  database: Database,
  filter: MemoFilter,
): AsyncGenerator<ExportedEntry[]> {
  const condition = await resolveEntryCondition(
    database,
    { dateRange: UNBOUNDED_DATE_RANGE },
    filter,
  )
  const { occurredOn, key } = moneyEntries
  const tagIds = sql`(select json_group_array(tag_id) from memo_tags
    where memo_tags.memo_key = memos.key)`.mapWith((json: string) => JSON.parse(json) as string[])

  async function readBatch(after?: MoneyEntry): Promise<ExportedEntry[]> {
    const isAfterCursor =
      after && sql`(${occurredOn}, ${key}) > (${after.occurredOn}, ${after.key})`
    return database
      .select({ ...getTableColumns(moneyEntries), memoTitle: memos.title, tagIds })
      .from(moneyEntries)
      .innerJoin(memos, eq(memos.key, moneyEntries.memoKey))
      .where(and(isAfterCursor, condition))
      .orderBy(occurredOn, key)
      .limit(ENTRY_BATCH_SIZE)
  }

  for (let batch = await readBatch(); batch.length > 0; batch = await readBatch(batch.at(-1))) {
    yield batch
  }
}
