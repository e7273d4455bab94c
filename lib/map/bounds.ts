import type { Coordinates, GeoBounds } from "@/lib/services/locationServices"

import { clampValue, MAX_MAP_LATITUDE } from "./projection"

/** Fractions of the span. The vertical one also clears the controls and the height of a pin. */
const LNG_PADDING = 0.2
const LAT_PADDING = 0.35
const MAX_LNG_PADDING_DEGREES = 30

export const WORLD_BOUNDS: GeoBounds = { south: -45, north: 65, west: -125, east: 145 }

export interface MemoArea {
  bounds: GeoBounds
  memoCount: number
}

export function createPointBounds({ lat, lng }: Coordinates): GeoBounds {
  return { south: lat, north: lat, west: lng, east: lng }
}

export function mergeAreas(first: MemoArea, second: MemoArea): MemoArea {
  return {
    memoCount: first.memoCount + second.memoCount,
    bounds: {
      south: Math.min(first.bounds.south, second.bounds.south),
      north: Math.max(first.bounds.north, second.bounds.north),
      west: Math.min(first.bounds.west, second.bounds.west),
      east: Math.max(first.bounds.east, second.bounds.east),
    },
  }
}

export function containsBounds(outer: GeoBounds, inner: GeoBounds): boolean {
  return (
    outer.south <= inner.south &&
    outer.north >= inner.north &&
    outer.west <= inner.west &&
    outer.east >= inner.east
  )
}

/** Adds a margin, and widens each axis to at least `minSpan` degrees. */
export function padBounds(bounds: GeoBounds, minSpan: number): GeoBounds {
  const { west, east } = bounds
  const south = clampValue(bounds.south, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE)
  const north = clampValue(bounds.north, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE)
  const latSpan = north - south
  const lngSpan = east - west
  const latPadding = Math.max(latSpan * LAT_PADDING, (minSpan - latSpan) / 2)
  const maxLngPadding = Math.min(MAX_LNG_PADDING_DEGREES, (360 - lngSpan) / 2)
  const lngPadding = clampValue(lngSpan * LNG_PADDING, (minSpan - lngSpan) / 2, maxLngPadding)
  return {
    south: Math.max(south - latPadding, -MAX_MAP_LATITUDE),
    north: Math.min(north + latPadding, MAX_MAP_LATITUDE),
    west: west - lngPadding,
    east: east + lngPadding,
  }
}

function getLngSpan({ bounds }: MemoArea): number {
  return bounds.east - bounds.west
}

/**
 * Returns the narrowest bounds that hold as many memos as fit in `maxLngSpan` degrees, across the
 * antimeridian if that is shorter. `bands` are ordered from west to east.
 */
export function findDensestBounds(bands: MemoArea[], maxLngSpan: number): GeoBounds | null {
  const wrappedBands = bands.map(({ bounds, memoCount }) => ({
    memoCount,
    bounds: { ...bounds, west: bounds.west + 360, east: bounds.east + 360 },
  }))
  const candidates = bands.map((firstBand, index) =>
    [...bands.slice(index + 1), ...wrappedBands.slice(0, index)]
      .filter(band => band.bounds.east - firstBand.bounds.west <= maxLngSpan)
      .reduce(mergeAreas, firstBand),
  )
  candidates.sort(
    (left, right) => right.memoCount - left.memoCount || getLngSpan(left) - getLngSpan(right),
  )
  return candidates[0]?.bounds ?? null
}
