import { wrapLongitude } from "@/lib/location/coordinates"
import type { Coordinates, GeoBounds } from "@/lib/services/locationServices"

import {
  clampValue,
  MAX_MAP_LATITUDE,
  projectCoordinates,
  unprojectPoint,
  type Point,
  type Rectangle,
  type Size,
} from "./projection"

/** The width of the world at zoom level 0, as on tiled maps. */
const BASE_WORLD_SIZE = 256
const MAX_ZOOM_LEVEL = 19
const MIN_RESOLUTION = 1 / (BASE_WORLD_SIZE * 2 ** MAX_ZOOM_LEVEL)

/** `x` and `y` are the center of the viewport, in world units. */
export interface Camera extends Point {
  /** World units per screen point. */
  resolution: number
}

function clampResolution(resolution: number, size: Size): number {
  "worklet"
  // The viewport is never wider than the world, so no marker has to be drawn twice.
  return clampValue(resolution, MIN_RESOLUTION, 1 / size.width)
}

/** The world repeats horizontally. This uses the copy of `point` that is nearest to the camera. */
export function toScreenPoint(point: Point, camera: Camera, size: Size): Point {
  "worklet"
  const deltaX = point.x - camera.x
  return {
    x: size.width / 2 + (deltaX - Math.round(deltaX)) / camera.resolution,
    y: size.height / 2 + (point.y - camera.y) / camera.resolution,
  }
}

function toWorldPoint(screenPoint: Point, camera: Camera, size: Size): Point {
  return {
    x: camera.x + (screenPoint.x - size.width / 2) * camera.resolution,
    y: camera.y + (screenPoint.y - size.height / 2) * camera.resolution,
  }
}

/** Moves the map by `translation`, in screen points. */
export function panCamera({ x, y, resolution }: Camera, translation: Point): Camera {
  "worklet"
  return {
    x: x - translation.x * resolution,
    y: clampValue(y - translation.y * resolution, 0, 1),
    resolution,
  }
}

/** Magnifies by `factor`, and keeps the map under the screen point `focus` where it is. */
export function zoomCamera(camera: Camera, factor: number, focus: Point, size: Size): Camera {
  "worklet"
  const resolution = clampResolution(camera.resolution / factor, size)
  const resolutionChange = camera.resolution - resolution
  return {
    x: camera.x + (focus.x - size.width / 2) * resolutionChange,
    y: clampValue(camera.y + (focus.y - size.height / 2) * resolutionChange, 0, 1),
    resolution,
  }
}

function projectBounds({ south, north, west, east }: GeoBounds): Rectangle {
  const { x: left, y: top } = projectCoordinates({ lat: north, lng: west })
  const { x: right, y: bottom } = projectCoordinates({ lat: south, lng: east })
  return { left, top, right, bottom }
}

export function fitCamera(bounds: GeoBounds, size: Size): Camera {
  const { left, top, right, bottom } = projectBounds(bounds)
  const resolution = Math.max((right - left) / size.width, (bottom - top) / size.height)
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    resolution: clampResolution(resolution, size),
  }
}

export function getZoomLevel(camera: Camera): number {
  return -Math.log2(camera.resolution * BASE_WORLD_SIZE)
}

/** In world units. */
export function getViewportRectangle(camera: Camera, size: Size): Rectangle {
  const { x: left, y: top } = toWorldPoint({ x: 0, y: 0 }, camera, size)
  const { x: right, y: bottom } = toWorldPoint({ x: size.width, y: size.height }, camera, size)
  return { left, top, right, bottom }
}

export function getViewportBounds(camera: Camera, size: Size): GeoBounds {
  const { left, top, right, bottom } = getViewportRectangle(camera, size)
  const { lat: north, lng: west } = unprojectPoint({ x: left, y: top })
  const { lat: south, lng: east } = unprojectPoint({ x: right, y: bottom })
  return { south, north, west, east }
}

function toValidCoordinates(point: Point): Coordinates {
  const { lat, lng } = unprojectPoint(point)
  return { lat: clampValue(lat, -MAX_MAP_LATITUDE, MAX_MAP_LATITUDE), lng: wrapLongitude(lng) }
}

export function getCoordinatesAt(screenPoint: Point, camera: Camera, size: Size): Coordinates {
  return toValidCoordinates(toWorldPoint(screenPoint, camera, size))
}

/** Returns the coordinates that a map of `viewport` shows at its center. */
export function getViewportCenter(viewport: GeoBounds): Coordinates {
  const { left, top, right, bottom } = projectBounds(viewport)
  return toValidCoordinates({ x: (left + right) / 2, y: (top + bottom) / 2 })
}

/** Returns `viewport` moved south until `coordinates` leave its lower half, or null if not needed. */
export function shiftViewportToReveal(
  viewport: GeoBounds,
  coordinates: Coordinates,
): GeoBounds | null {
  const { top, bottom } = projectBounds(viewport)
  const shift = projectCoordinates(coordinates).y - (top + bottom) / 2
  if (shift <= 0) return null
  const shiftLatitude = (y: number): number => toValidCoordinates({ x: 0, y: y + shift }).lat
  return { ...viewport, north: shiftLatitude(top), south: shiftLatitude(bottom) }
}
