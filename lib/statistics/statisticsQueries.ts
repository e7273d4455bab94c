import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query"

import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"
import { usePagedDatabaseQuery } from "@/lib/database/usePagedDatabaseQuery"
import type { IsoDate } from "@/lib/dates/isoDate"
import type { MemoFilter } from "@/lib/filter/memoFilter"

import {
  findLatestEntryDate,
  listEntryPage,
  type EntryCursor,
  type ListedEntry,
} from "./entryListRepository"
import type { EntryCriteria, EntryScope } from "./entryScope"
import {
  getPeriodStatistics,
  type PeriodStatistics,
  type StatisticsRequest,
} from "./periodStatistics"
import type { Totals } from "./totals"
import { listCategoryTotals, listCurrencyTotals, type CategoryTotal } from "./totalsRepository"

export function usePeriodStatistics(request: StatisticsRequest): UseQueryResult<PeriodStatistics> {
  return useDatabaseQuery(
    ["periodStatistics", request],
    database => getPeriodStatistics(database, request),
    { keepsPreviousData: true },
  )
}

export function useCurrencyTotals(
  criteria: EntryCriteria,
  filter: MemoFilter,
): UseQueryResult<Totals[]> {
  return useDatabaseQuery(["currencyTotals", criteria, filter], database =>
    listCurrencyTotals(database, criteria, filter),
  )
}

export function useCategoryTotals(
  scope: EntryScope,
  filter: MemoFilter,
): UseQueryResult<CategoryTotal[]> {
  return useDatabaseQuery(["categoryTotals", scope, filter], database =>
    listCategoryTotals(database, scope, filter),
  )
}

export function useEntryList(
  scope: EntryScope,
  filter: MemoFilter,
): UseInfiniteQueryResult<ListedEntry[]> {
  return usePagedDatabaseQuery<ListedEntry, EntryCursor>(
    ["entryList", scope, filter],
    (database, cursor) => listEntryPage(database, scope, filter, cursor),
  )
}

export function useLatestEntryDate(filter: MemoFilter): UseQueryResult<IsoDate | null> {
  return useDatabaseQuery(["latestEntryDate", filter], database =>
    findLatestEntryDate(database, filter),
  )
}
