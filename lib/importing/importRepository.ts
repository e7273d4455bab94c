import { and, eq, isNotNull, or } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { insertRows } from "@/lib/database/insertRows"
import { memos, memoTags, moneyEntries, NOT_PINNED } from "@/lib/database/schema"
import { isInList } from "@/lib/database/sqlLists"
import { createEventTime } from "@/lib/dates/eventTime"
import { insertMemoBatch, type NewMemo } from "@/lib/memos/memoBatchRepository"
import type { Memo } from "@/lib/memos/memoRepository"
import { resolveCategorySpelling } from "@/lib/money/moneyEntryRepository"
import { reindexMemos } from "@/lib/search/searchIndex"
import { ensureTagPath } from "@/lib/tags/tagRepository"
import { normalizeName } from "@/lib/text/names"

import type { ImportedMemo } from "./importItem"

type MemoRow = NewMemo & ImportedMemo
type InsertedMemo = MemoRow & { memoKey: number }

/** Tag ids by path, shared by the batches of one import. */
export type TagIdCache = Map<string, string>

/** Separates the memos that the library has, by an earlier import or as their export's origin. */
export async function partitionByPresence(
  database: Database,
  batch: ImportedMemo[],
): Promise<{ newMemos: ImportedMemo[]; duplicates: ImportedMemo[] }> {
  const importKeys = batch.map(memo => memo.importKey)
  const ids = batch.flatMap(memo => memo.exportedId ?? [])
  const memoRows = await database
    .select({ id: memos.id, importKey: memos.importKey })
    .from(memos)
    .where(
      or(
        and(isNotNull(memos.importKey), isInList(memos.importKey, importKeys)),
        isInList(memos.id, ids),
      ),
    )
  const entryRows = await database
    .select({ id: moneyEntries.id })
    .from(moneyEntries)
    .where(isInList(moneyEntries.id, ids))
  const knownKeys = new Set<unknown>([
    ...memoRows.flatMap(row => [row.id, row.importKey]),
    ...entryRows.map(row => row.id),
  ])
  const { newMemos = [], duplicates = [] } = Object.groupBy(batch, memo =>
    knownKeys.has(memo.importKey) || knownKeys.has(memo.exportedId) ? "duplicates" : "newMemos",
  )
  return { newMemos, duplicates }
}

function toMemoRow(database: Database, memo: ImportedMemo): MemoRow {
  const now = database.clock.getCurrentTime()
  const eventTime = memo.eventTime ?? createEventTime(now)
  const createdAt = Math.min(memo.createdAt ?? eventTime.eventAt, now)
  return {
    ...memo,
    ...eventTime,
    id: database.createId(),
    lat: memo.location?.lat,
    lng: memo.location?.lng,
    placeLabel: memo.location?.label,
    pinnedAt: memo.isPinned ? now : NOT_PINNED,
    createdAt,
    // An import is not an edit: in a restore, an edited copy of this memo must be the newer one.
    updatedAt: createdAt,
  }
}

async function insertTagLinks(
  transaction: Database,
  batch: InsertedMemo[],
  tagIds: TagIdCache,
): Promise<void> {
  const links: (typeof memoTags.$inferInsert)[] = []
  for (const { memoKey, tagPaths } of batch) {
    for (const path of tagPaths) {
      const pathKey = path.join("\n")
      const tagId = tagIds.get(pathKey) ?? (await ensureTagPath(transaction, path)).id
      tagIds.set(pathKey, tagId)
      links.push({ memoKey, tagId })
    }
  }
  await insertRows(transaction, memoTags, links, { skipsConflicts: true })
}

async function insertMoneyEntries(transaction: Database, batch: InsertedMemo[]): Promise<void> {
  const spellings = new Map<string, string>()
  const rows: (typeof moneyEntries.$inferInsert)[] = []
  for (const { memoKey, eventDate, moneyEntries: entries } of batch) {
    for (const { customDate, ...fields } of entries) {
      const id = transaction.createId()
      const normalizedCategory = normalizeName(fields.category)
      const category =
        spellings.get(normalizedCategory) ??
        (await resolveCategorySpelling(transaction, fields.category, id))
      spellings.set(normalizedCategory, category)
      const occurredOn = customDate ?? eventDate
      rows.push({
        ...fields,
        id,
        memoKey,
        category,
        normalizedCategory,
        occurredOn,
        hasCustomDate: occurredOn !== eventDate,
      })
    }
  }
  await insertRows(transaction, moneyEntries, rows)
}

/** Inserts the memos with their tags and amounts. Returns the keys, which the caller reindexes. */
export async function insertImportedMemos(
  transaction: Database,
  batch: ImportedMemo[],
  tagIds: TagIdCache,
): Promise<number[]> {
  const rows = batch.map(memo => toMemoRow(transaction, memo))
  const insertedMemos = await insertMemoBatch(transaction, rows)
  await insertTagLinks(transaction, insertedMemos, tagIds)
  await insertMoneyEntries(transaction, insertedMemos)
  return insertedMemos.map(memo => memo.memoKey)
}

/** Returns the stored memo with the `importKey` of `memo`, inserting it if there is none. */
export async function ensureImportedMemo(
  database: Database,
  memo: ImportedMemo,
  tagIds: TagIdCache,
): Promise<Memo> {
  const [storedMemo] = await database
    .select()
    .from(memos)
    .where(eq(memos.importKey, memo.importKey))
  if (storedMemo) return storedMemo
  await database.runTransaction(async transaction =>
    reindexMemos(transaction, await insertImportedMemos(transaction, [memo], tagIds)),
  )
  return ensureImportedMemo(database, memo, tagIds)
}

export function finalizeImportedMemo(
  database: Database,
  { key, importKey, updatedAt }: Pick<Memo, "key" | "importKey" | "updatedAt">,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction.update(memos).set({ importKey, updatedAt }).where(eq(memos.key, key))
  })
}
