import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query"

import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"
import { usePagedDatabaseQuery } from "@/lib/database/usePagedDatabaseQuery"
import type { MemoFilter } from "@/lib/filter/memoFilter"
import type { EventCursor } from "@/lib/memos/latestMemoRepository"
import type { MemoSummary } from "@/lib/memos/memoSummary"
import type { GeoBounds } from "@/lib/services/locationServices"

import type { ClusterGrid, MemoCluster } from "./clusters"
import {
  countMemosInBounds,
  findMemoBounds,
  listMemoClusters,
  listMemoPageInBounds,
} from "./mapRepository"

export function useMemoBounds(
  filter: MemoFilter,
  maxLngSpan: number,
): UseQueryResult<GeoBounds | null> {
  return useDatabaseQuery(
    ["memoBounds", filter, maxLngSpan],
    database => findMemoBounds(database, filter, maxLngSpan),
    { keepsPreviousData: true },
  )
}

export function useMemoClusters(
  filter: MemoFilter,
  grid: ClusterGrid,
): UseQueryResult<MemoCluster[]> {
  return useDatabaseQuery(
    ["memoClusters", filter, grid],
    database => listMemoClusters(database, filter, grid),
    { keepsPreviousData: true },
  )
}

export function useMemoCountInBounds(
  filter: MemoFilter,
  bounds: GeoBounds,
): UseQueryResult<number> {
  return useDatabaseQuery(["memoCountInBounds", filter, bounds], database =>
    countMemosInBounds(database, filter, bounds),
  )
}

export function useMemosInBounds(
  filter: MemoFilter,
  bounds: GeoBounds,
): UseInfiniteQueryResult<MemoSummary[]> {
  return usePagedDatabaseQuery<MemoSummary, EventCursor>(
    ["memosInBounds", filter, bounds],
    (database, cursor) => listMemoPageInBounds(database, filter, bounds, cursor),
  )
}
