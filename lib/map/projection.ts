import { toRadians } from "@/lib/location/coordinates"
import type { Coordinates } from "@/lib/services/locationServices"

/** Web Mercator cannot show the poles. */
export const MAX_MAP_LATITUDE = 85

export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

export interface Rectangle {
  left: number
  top: number
  right: number
  bottom: number
}

export function clampValue(value: number, min: number, max: number): number {
  "worklet"
  return Math.min(Math.max(value, min), max)
}

export function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  )
}

/** Web Mercator, in world units: 0 to 1 from the west and from the north. */
export function projectCoordinates({ lat, lng }: Coordinates): Point {
  const latRadians = toRadians(clampValue(lat, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE))
  return { x: 0.5 + lng / 360, y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI) }
}

/** The longitude is not wrapped: an `x` outside 0 to 1 gives one beyond ±180. */
export function unprojectPoint({ x, y }: Point): Coordinates {
  const latRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))
  return { lat: (latRadians * 180) / Math.PI, lng: (x - 0.5) * 360 }
}
