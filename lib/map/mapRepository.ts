import { and, asc, between, eq, gte, lte, or, sql, type SQL } from "drizzle-orm"

import type { Database } from "@/lib/database/database"
import { memos } from "@/lib/database/schema"
import type { Page } from "@/lib/database/usePagedDatabaseQuery"
import { resolveMemoFilter } from "@/lib/filter/filterSql"
import type { MemoFilter } from "@/lib/filter/memoFilter"
import { listLatestMemoPage, type EventCursor } from "@/lib/memos/latestMemoRepository"
import type { MemoSummary } from "@/lib/memos/memoSummary"
import type { GeoBounds } from "@/lib/services/locationServices"

import { findDensestBounds } from "./bounds"
import { mergeOverlappingClusters, type ClusterGrid, type MemoCluster } from "./clusters"

const BAND_LNG_SPAN = 10

const MEMO_COUNT = sql<number>`count(*)`.as("memo_count")
const BOUNDS_COLUMNS = {
  south: sql<number>`min(lat)`.as("south"),
  north: sql<number>`max(lat)`.as("north"),
  west: sql<number>`min(lng)`.as("west"),
  east: sql<number>`max(lng)`.as("east"),
}

function isInLngRange({ west, east }: GeoBounds): SQL | undefined {
  if (east - west >= 360) return undefined
  if (west >= -180 && east <= 180) return between(memos.lng, west, east)
  const offset = 360 * Math.round(west / 360)
  if (east - offset <= 180) return between(memos.lng, west - offset, east - offset)
  // The range crosses the antimeridian.
  return or(gte(memos.lng, west - offset), lte(memos.lng, east - offset - 360))
}

async function resolveBoundedFilter(
  database: Database,
  filter: MemoFilter,
  bounds: GeoBounds,
): Promise<SQL | undefined> {
  const { condition, hasFewCandidates } = await resolveMemoFilter(database, filter)
  // The unary plus makes SQLite read the few candidates instead of the coordinate index.
  const lat = hasFewCandidates ? sql`+memos.lat` : sql`memos.lat`
  return and(between(lat, bounds.south, bounds.north), isInLngRange(bounds), condition)
}

/** `floor(column / cellSpan)`, shifted to be positive because a cast truncates toward zero. */
function getCellIndex(column: typeof memos.lat | typeof memos.lng, cellSpan: number): SQL {
  return sql`cast(${column} / ${cellSpan} + ${Math.ceil(180 / cellSpan)} as integer)`
}

/** Returns the bounds that the map opens on, or null if no memo of `filter` has coordinates. */
export async function findMemoBounds(
  database: Database,
  filter: MemoFilter,
  maxLngSpan: number,
): Promise<GeoBounds | null> {
  const globe = { south: -90, north: 90, west: -180, east: 180 }
  const bands = await database
    .select({ memoCount: MEMO_COUNT, bounds: BOUNDS_COLUMNS })
    .from(memos)
    .where(await resolveBoundedFilter(database, filter, globe))
    .groupBy(getCellIndex(memos.lng, BAND_LNG_SPAN))
    .orderBy(asc(BOUNDS_COLUMNS.west))
  return findDensestBounds(bands, maxLngSpan)
}

export async function listMemoClusters(
  database: Database,
  filter: MemoFilter,
  grid: ClusterGrid,
): Promise<MemoCluster[]> {
  const cells = database
    .select({
      ...BOUNDS_COLUMNS,
      memoCount: MEMO_COUNT,
      lat: sql<number>`avg(lat)`.as("center_lat"),
      lng: sql<number>`avg(lng)`.as("center_lng"),
      memoKey: sql<number>`max(key)`.as("memo_key"),
    })
    .from(memos)
    .where(await resolveBoundedFilter(database, filter, grid.bounds))
    .groupBy(getCellIndex(memos.lat, grid.cellLatSpan), getCellIndex(memos.lng, grid.cellLngSpan))
    .as("cells")

  const { south, north, west, east, memoCount, lat, lng } = cells
  const { key, template, title, contentExcerpt, placeLabel } = memos
  const clusters = await database
    .select({
      lat,
      lng,
      memoCount,
      bounds: { south, north, west, east },
      memo: { key, template, title, contentExcerpt, placeLabel },
    })
    .from(cells)
    .innerJoin(memos, eq(memos.key, cells.memoKey))
  return mergeOverlappingClusters(clusters, grid)
}

export async function countMemosInBounds(
  database: Database,
  filter: MemoFilter,
  bounds: GeoBounds,
): Promise<number> {
  return database.$count(memos, await resolveBoundedFilter(database, filter, bounds))
}

/** Lists the memos of a pin or cluster, latest first. */
export async function listMemoPageInBounds(
  database: Database,
  filter: MemoFilter,
  bounds: GeoBounds,
  cursor: EventCursor | null = null,
): Promise<Page<MemoSummary, EventCursor>> {
  return listLatestMemoPage(database, await resolveBoundedFilter(database, filter, bounds), cursor)
}
