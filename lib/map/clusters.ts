import { toRadians } from "@/lib/location/coordinates"
import type { Memo } from "@/lib/memos/memoRepository"
import type { Coordinates, GeoBounds } from "@/lib/services/locationServices"

import { mergeAreas, type MemoArea } from "./bounds"
import { clampValue, MAX_MAP_LATITUDE } from "./projection"

const CELL_SIZE_POINTS = 64
/** Markers that are closer than this fraction of a cell would overlap. */
const MIN_MARKER_DISTANCE_CELLS = 0.8
const LATITUDE_STEP = 10
/** About 100 m. The maps do not zoom in far enough to split a smaller cluster reliably. */
export const MIN_CLUSTER_SPAN = 0.001

export interface ClusterGrid {
  /** Whole cells, which cover the viewport and a margin. */
  bounds: GeoBounds
  cellLatSpan: number
  cellLngSpan: number
}

export interface MemoCluster extends MemoArea, Coordinates {
  /** The only memo of a pin, or any one memo of a larger cluster. */
  memo: Pick<Memo, "key" | "template" | "title" | "contentExcerpt" | "placeLabel">
}

/** Cell sizes change in steps and cells are fixed to the globe, so a pan keeps its clusters. */
export function createClusterGrid(viewport: GeoBounds, viewportWidth: number): ClusterGrid {
  const { south, north, west, east } = viewport
  const lngSpan = Math.max(east - west, MIN_CLUSTER_SPAN / 10)
  const cellLngSpan =
    2 ** (Math.round(2 * Math.log2((lngSpan * CELL_SIZE_POINTS) / viewportWidth)) / 2)
  // Mercator stretches latitude, so a square cell spans fewer degrees of it near the poles.
  const centerLat = Math.round((south + north) / 2 / LATITUDE_STEP) * LATITUDE_STEP
  const cellLatSpan = cellLngSpan * Math.cos(toRadians(clampValue(centerLat, -80, 80)))

  const floorWithMargin = (value: number, span: number): number =>
    (Math.floor(value / span) - 1) * span
  const ceilWithMargin = (value: number, span: number): number =>
    (Math.ceil(value / span) + 1) * span
  const bounds = {
    // Memos nearer to a pole are drawn at the edge of the map.
    south: south <= -MAX_MAP_LATITUDE ? -90 : floorWithMargin(south, cellLatSpan),
    north: north >= MAX_MAP_LATITUDE ? 90 : ceilWithMargin(north, cellLatSpan),
    west: floorWithMargin(west, cellLngSpan),
    east: ceilWithMargin(east, cellLngSpan),
  }
  return { bounds, cellLatSpan, cellLngSpan }
}

/** Merges the clusters of adjacent cells whose markers would overlap into the larger one. */
export function mergeOverlappingClusters(cells: MemoCluster[], grid: ClusterGrid): MemoCluster[] {
  const clusters: MemoCluster[] = []
  for (const cell of [...cells].sort((left, right) => right.memoCount - left.memoCount)) {
    const minLngDistance = grid.cellLngSpan * MIN_MARKER_DISTANCE_CELLS
    const minLatDistance = minLngDistance * Math.cos(toRadians(cell.lat))
    const neighbor = clusters.find(
      ({ lat, lng }) =>
        Math.abs(lng - cell.lng) < minLngDistance && Math.abs(lat - cell.lat) < minLatDistance,
    )
    if (neighbor) Object.assign(neighbor, mergeAreas(neighbor, cell))
    else clusters.push({ ...cell })
  }
  return clusters
}

/** Returns whether zooming in separates the memos of `cluster`. If not, a tap lists them. */
export function canSplitCluster({ bounds }: MemoCluster): boolean {
  return Math.max(bounds.north - bounds.south, bounds.east - bounds.west) >= MIN_CLUSTER_SPAN
}
