import { NOT_PINNED } from "@/lib/database/schema"

import type { MemoSummary } from "./memoSummary"

export interface GroupedMemo {
  memo: MemoSummary
  isFirstInGroup: boolean
  isLastInGroup: boolean
}

export function isMemoPinned(memo: { pinnedAt: number }): boolean {
  return memo.pinnedAt !== NOT_PINNED
}

/** Returns "pinned", or the month as YYYY-MM. */
export function getListGroupId(memo: MemoSummary): string {
  return isMemoPinned(memo) ? "pinned" : memo.eventDate.slice(0, 7)
}

/** Marks where each run of memos with the same group id starts and ends. */
export function groupMemos(
  memos: MemoSummary[],
  getGroupId: (memo: MemoSummary) => string,
): GroupedMemo[] {
  const groupIds = memos.map(getGroupId)
  return memos.map((memo, index) => ({
    memo,
    isFirstInGroup: groupIds[index - 1] !== groupIds[index],
    isLastInGroup: groupIds[index + 1] !== groupIds[index],
  }))
}
