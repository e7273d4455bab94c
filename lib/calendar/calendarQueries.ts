import type { UseInfiniteQueryResult, UseQueryResult } from "@tanstack/react-query"

import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"
import { usePagedDatabaseQuery } from "@/lib/database/usePagedDatabaseQuery"
import type { IsoDate } from "@/lib/dates/isoDate"
import type { Period } from "@/lib/dates/period"
import type { MemoFilter } from "@/lib/filter/memoFilter"
import type { EventCursor } from "@/lib/memos/latestMemoRepository"
import type { MemoSummary } from "@/lib/memos/memoSummary"

import {
  findLatestMemoDate,
  getDayMarkers,
  listAgendaDays,
  listDayMemoPage,
  type AgendaDay,
  type MarkersByDate,
} from "./calendarRepository"

export function useDayMarkers(period: Period, filter: MemoFilter): UseQueryResult<MarkersByDate> {
  return useDatabaseQuery(
    ["dayMarkers", period, filter],
    database => getDayMarkers(database, period, filter),
    { keepsPreviousData: true },
  )
}

export function useDayMemos(
  date: IsoDate,
  filter: MemoFilter,
): UseInfiniteQueryResult<MemoSummary[]> {
  return usePagedDatabaseQuery<MemoSummary, EventCursor>(
    ["dayMemos", date, filter],
    (database, cursor) => listDayMemoPage(database, date, filter, cursor),
  )
}

export function useAgendaDays(period: Period, filter: MemoFilter): UseQueryResult<AgendaDay[]> {
  return useDatabaseQuery(
    ["agendaDays", period, filter],
    database => listAgendaDays(database, period, filter),
    { keepsPreviousData: true },
  )
}

export function useLatestMemoDate(filter: MemoFilter): UseQueryResult<IsoDate | null> {
  return useDatabaseQuery(["latestMemoDate", filter], database =>
    findLatestMemoDate(database, filter),
  )
}
