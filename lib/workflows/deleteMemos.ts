import type { Database } from "@/lib/database/database"
import { attachments, memos, moneyEntries, schedules } from "@/lib/database/schema"
import { isInList } from "@/lib/database/sqlLists"
import { releaseMemoWords } from "@/lib/search/searchIndex"

export interface DependentCounts {
  attachmentCount: number
  moneyEntryCount: number
  scheduleCount: number
}

/** Counts the rows that `deleteMemos` would delete with the memos. */
export async function countDependents(
  database: Database,
  memoKeys: number[],
): Promise<DependentCounts> {
  return {
    attachmentCount: await database.$count(attachments, isInList(attachments.memoKey, memoKeys)),
    moneyEntryCount: await database.$count(moneyEntries, isInList(moneyEntries.memoKey, memoKeys)),
    scheduleCount: await database.$count(schedules, isInList(schedules.memoKey, memoKeys)),
  }
}

/** Deletes the memos. Foreign keys and triggers delete every row that belongs to them. */
export function deleteMemos(database: Database, memoKeys: number[]): Promise<void> {
  return database.runTransaction(async transaction => {
    await releaseMemoWords(transaction, memoKeys)
    await transaction.delete(memos).where(isInList(memos.key, memoKeys))
  })
}
