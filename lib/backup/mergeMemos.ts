import { or } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { memos } from "@/lib/database/schema"
import { isInList } from "@/lib/database/sqlLists"
import { readMemoAggregates, type MemoAggregate } from "@/lib/memos/memoAggregateRepository"
import { insertMemoBatch } from "@/lib/memos/memoBatchRepository"
import type { ReindexMemos } from "@/lib/search/searchIndex"

import { insertChildRows, overwriteMemos, reconcileChildRows } from "./mergeRepository"
import { isRecordNewer, listMissingChildren } from "./mergeRules"
import type { MemoRecord } from "./recordSchemas"

export interface MergeCounts {
  addedCount: number
  updatedCount: number
}

interface MemoMatch {
  record: MemoRecord
  stored: MemoAggregate
}

/** A record matches by id, or by `importKey` if both libraries imported the same item. */
async function matchRecords(transaction: Database, records: MemoRecord[]): Promise<MemoMatch[]> {
  const ids = records.map(record => record.id)
  const importKeys = records.flatMap(record => record.importKey ?? [])
  const storedMemos = await readMemoAggregates(
    transaction,
    or(isInList(memos.id, ids), isInList(memos.importKey, importKeys)),
  )
  const memosById = new Map(storedMemos.map(memo => [memo.id, memo]))
  const memosByImportKey = new Map(storedMemos.map(memo => [memo.importKey, memo]))
  memosByImportKey.delete(null)
  return records.flatMap(record => {
    const stored = memosById.get(record.id) ?? memosByImportKey.get(record.importKey)
    return stored ? { record, stored } : []
  })
}

async function addMemos(transaction: Database, records: MemoRecord[]): Promise<number[]> {
  const addedMemos = await insertMemoBatch(transaction, records)
  await insertChildRows(transaction, addedMemos)
  return addedMemos.map(memo => memo.memoKey)
}

/** Returns the keys of the memos that changed. */
async function updateMemos(transaction: Database, matches: MemoMatch[]): Promise<number[]> {
  const newerMatches = matches.filter(({ record, stored }) => isRecordNewer(record, stored))
  const newerRecords = newerMatches.map(({ record, stored }) => ({
    ...record,
    memoKey: stored.key,
  }))
  const storedChildIds = newerMatches
    .flatMap(({ stored }) => [...stored.moneyEntries, ...stored.attachments, ...stored.schedules])
    .map(child => child.id)
  const additions = matches.flatMap(({ record, stored }) => {
    const children = listMissingChildren(record, stored, transaction)
    const hasRows = Object.values(children).some(rows => rows.length > 0)
    return hasRows ? { ...children, memoKey: stored.key } : []
  })

  await overwriteMemos(transaction, newerRecords, new Set(storedChildIds))
  await insertChildRows(transaction, additions)
  const memoKeys = [...new Set([...newerRecords, ...additions].map(change => change.memoKey))]
  await reconcileChildRows(transaction, memoKeys)
  return memoKeys
}

/** Merges one batch of records, whose `tagIds` must already be those of stored tags. */
export async function mergeMemos(
  transaction: Database,
  records: MemoRecord[],
  reindexMemos: ReindexMemos,
): Promise<MergeCounts> {
  const matches = await matchRecords(transaction, records)
  const matchedRecords = new Set(matches.map(match => match.record))
  const missingRecords = records.filter(record => !matchedRecords.has(record))
  const updatedKeys = await updateMemos(transaction, matches)
  const addedKeys = await addMemos(transaction, missingRecords)
  await reindexMemos([...updatedKeys, ...addedKeys])
  return { addedCount: addedKeys.length, updatedCount: updatedKeys.length }
}
