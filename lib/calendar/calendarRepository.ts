import { and, count, desc, eq, sql } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { memos, type Template } from "@/lib/database/schema"
import type { Page } from "@/lib/database/usePagedDatabaseQuery"
import type { IsoDate } from "@/lib/dates/isoDate"
import { listPeriodDates, type Period } from "@/lib/dates/period"
import { isInDateRange, resolveMemoFilter } from "@/lib/filter/filterSql"
import type { MemoFilter } from "@/lib/filter/memoFilter"
import {
  LATEST_FIRST_ORDER,
  listLatestMemoPage,
  type EventCursor,
} from "@/lib/memos/latestMemoRepository"
import { listMemoSummaries, type MemoSummary } from "@/lib/memos/memoSummary"

/** Keeps all seven days within reach, however many memos one of them has. */
export const MAX_AGENDA_MEMOS_PER_DAY = 5

export interface DayMarker {
  memoCount: number
  templates: Template[]
}

/** Has no key for a day without memos. */
export type MarkersByDate = Record<IsoDate, DayMarker>

export interface AgendaDay {
  date: IsoDate
  memoCount: number
  /** At most `MAX_AGENDA_MEMOS_PER_DAY`. */
  memos: MemoSummary[]
}

export async function getDayMarkers(
  database: Database,
  period: Period,
  filter: MemoFilter,
): Promise<MarkersByDate> {
  const { condition } = await resolveMemoFilter(database, filter)
  const rows = await database
    .select({ date: memos.eventDate, template: memos.template, memoCount: count() })
    .from(memos)
    .where(and(isInDateRange(memos.eventDate, period), condition))
    .groupBy(memos.eventDate, memos.template)
    .orderBy(memos.eventDate, memos.template)

  const markersByDate: MarkersByDate = {}
  for (const { date, template, memoCount } of rows) {
    const marker = (markersByDate[date] ??= { memoCount: 0, templates: [] })
    marker.memoCount += memoCount
    marker.templates.push(template)
  }
  return markersByDate
}

export async function listDayMemoPage(
  database: Database,
  date: IsoDate,
  filter: MemoFilter,
  cursor: EventCursor | null = null,
): Promise<Page<MemoSummary, EventCursor>> {
  const { condition } = await resolveMemoFilter(database, filter)
  return listLatestMemoPage(database, and(eq(memos.eventDate, date), condition), cursor)
}

/** Returns every day of `period`, including those without memos. */
export async function listAgendaDays(
  database: Database,
  period: Period,
  filter: MemoFilter,
): Promise<AgendaDay[]> {
  const { condition } = await resolveMemoFilter(database, filter)
  const isAmongLatestOfDay = sql`memos.key in (
    select memo_key from (
      select memos.key as memo_key,
        row_number() over (partition by memos.event_date order by ${LATEST_FIRST_ORDER}) as day_rank
      from memos where ${and(isInDateRange(memos.eventDate, period), condition)})
    where day_rank <= ${MAX_AGENDA_MEMOS_PER_DAY})`
  const summaries = await listMemoSummaries(database, isAmongLatestOfDay, LATEST_FIRST_ORDER)
  const markersByDate = await getDayMarkers(database, period, filter)
  return listPeriodDates(period).map(date => ({
    date,
    memoCount: markersByDate[date]?.memoCount ?? 0,
    memos: summaries.filter(summary => summary.eventDate === date),
  }))
}

export async function findLatestMemoDate(
  database: Database,
  filter: MemoFilter,
): Promise<IsoDate | null> {
  const { condition } = await resolveMemoFilter(database, filter)
  const [row] = await database
    .select({ date: memos.eventDate })
    .from(memos)
    .where(condition)
    .orderBy(desc(memos.eventDate))
    .limit(1)
  return row?.date ?? null
}
