import { and, eq, ne, sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { memos, NOT_PINNED } from "@/lib/database/schema"
import { isInList } from "@/lib/database/sqlLists"

export interface SetPinnedInput {
  memoKeys: number[]
  isPinned: boolean
}

export interface PinState {
  memoKey: number
  pinnedAt: number
}

/** Returns the previous state of each memo that changed, for `restorePinStates`. */
export function setMemosPinned(
  database: Database,
  { memoKeys, isPinned }: SetPinnedInput,
): Promise<PinState[]> {
  const needsChange = and(
    isInList(memos.key, memoKeys),
    isPinned ? eq(memos.pinnedAt, NOT_PINNED) : ne(memos.pinnedAt, NOT_PINNED),
  )
  const now = database.clock.getCurrentTime()
  // The latest pin leads the list even if the phone's clock was set back.
  const latestPinTime = sql`max(${now}, (select max(pinned_at) + 1 from memos))`

  return database.runTransaction(async transaction => {
    const previousStates = await transaction
      .select({ memoKey: memos.key, pinnedAt: memos.pinnedAt })
      .from(memos)
      .where(needsChange)
    await transaction
      .update(memos)
      .set({ pinnedAt: isPinned ? latestPinTime : NOT_PINNED, updatedAt: now })
      .where(needsChange)
    return previousStates
  })
}

export function restorePinStates(database: Database, states: PinState[]): Promise<void> {
  return database.runTransaction(async transaction => {
    await transaction.run(sql`
      update memos
      set pinned_at = state.value ->> 'pinnedAt', updated_at = ${database.clock.getCurrentTime()}
      from json_each(${JSON.stringify(states)}) as state
      where memos.key = state.value ->> 'memoKey'`)
  })
}

export async function countPinnedMemos(database: Database, memoKeys: number[]): Promise<number> {
  return database.$count(memos, and(isInList(memos.key, memoKeys), ne(memos.pinnedAt, NOT_PINNED)))
}
