import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query"

import { useDatabaseMutation, type Mutation } from "@/lib/database/useDatabaseMutation"
import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"
import { usePagedDatabaseQuery } from "@/lib/database/usePagedDatabaseQuery"
import type { MemoFilter } from "@/lib/filter/memoFilter"

import {
  countMemos,
  getLibrarySummary,
  listMemoKeys,
  listMemoPage,
  type LibrarySummary,
  type MemoCursor,
} from "./memoListRepository"
import { findMemo, setMemoEventTime, type Memo, type SetEventTimeInput } from "./memoRepository"
import type { MemoSummary } from "./memoSummary"
import {
  countPinnedMemos,
  restorePinStates,
  setMemosPinned,
  type PinState,
  type SetPinnedInput,
} from "./pinRepository"

export function useMemoList(filter: MemoFilter): UseInfiniteQueryResult<MemoSummary[]> {
  return usePagedDatabaseQuery<MemoSummary, MemoCursor>(["memoList", filter], (database, cursor) =>
    listMemoPage(database, filter, cursor),
  )
}

export function useMemoCount(filter: MemoFilter): UseQueryResult<number> {
  return useDatabaseQuery(["memoCount", filter], database => countMemos(database, filter), {
    keepsPreviousData: true,
  })
}

export function useStoredMemo(memoKey: number): UseQueryResult<Memo | null> {
  return useDatabaseQuery(["memo", memoKey], database => findMemo(database, memoKey))
}

export function useLibrarySummary(): UseQueryResult<LibrarySummary> {
  return useDatabaseQuery(["librarySummary"], getLibrarySummary)
}

export function usePinnedMemoCount(memoKeys: number[]): UseQueryResult<number> {
  return useDatabaseQuery(["pinnedMemoCount", memoKeys], database =>
    countPinnedMemos(database, memoKeys),
  )
}

/** A read on demand: the keys of a large library are needed only for "Select all". */
export function useListMemoKeys(): Mutation<MemoFilter, number[]> {
  return useDatabaseMutation(listMemoKeys)
}

export function useSetMemoEventTime(): Mutation<SetEventTimeInput> {
  return useDatabaseMutation(setMemoEventTime)
}

export function useSetMemosPinned(): Mutation<SetPinnedInput, PinState[]> {
  return useDatabaseMutation(setMemosPinned)
}

export function useRestorePinStates(): Mutation<PinState[]> {
  return useDatabaseMutation(restorePinStates)
}
