import type { UseQueryResult } from "@tanstack/react-query"

import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"
import type { MemoFilter } from "@/lib/filter/memoFilter"
import { countMemos } from "@/lib/memos/memoListRepository"

import { countExportedEntries } from "./exportRepository"

export function useExportCounts(
  filter: MemoFilter,
): UseQueryResult<{ memoCount: number; entryCount: number }> {
  return useDatabaseQuery(
    ["exportCounts", filter],
    async database => ({
      memoCount: await countMemos(database, filter),
      entryCount: await countExportedEntries(database, filter),
    }),
    { keepsPreviousData: true },
  )
}
