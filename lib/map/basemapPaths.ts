import basemap from "@/assets/map/basemap.json"

import { getViewportBounds, getViewportRectangle, type Camera } from "./camera"
import { decodePolyline } from "./polyline"
import {
  hasOverlap,
  MAX_MAP_LATITUDE,
  projectCoordinates,
  type Rectangle,
  type Size,
} from "./projection"
import { roundDownToNiceNumber } from "./scaleBar"
import { clipShape, createShape, simplifyVertices, type Shape } from "./shapes"

/** Detail below this size on screen is not drawn. */
const TOLERANCE_POINTS = 1.5
const MAX_GRATICULE_SPACING_POINTS = 120
const MAX_GRATICULE_STEP = 30

type LayerName = "land" | "borders"

/** Decoded on first use, so that startup and the native maps do not pay for it. */
const shapesByLayer: Partial<Record<LayerName, Shape[]>> = {}

function getShapes(layerName: LayerName): Shape[] {
  shapesByLayer[layerName] ??= basemap[layerName].map(text => createShape(decodePolyline(text)))
  return shapesByLayer[layerName]
}

function createShapePath(
  { vertices, box }: Shape,
  viewport: Rectangle,
  resolution: number,
): string {
  const tolerance = TOLERANCE_POINTS * resolution
  const isTooSmall = box.right - box.left < tolerance && box.bottom - box.top < tolerance
  if (isTooSmall || !hasOverlap(box, viewport)) return ""
  const clipped = clipShape({ box, vertices: simplifyVertices(vertices, tolerance) }, viewport)
  const toPoints = (distance: number): number => Math.round((distance / resolution) * 10) / 10
  const pairs = clipped.map(
    vertex => `${toPoints(vertex[0] - viewport.left)} ${toPoints(vertex[1] - viewport.top)}`,
  )
  return pairs.length > 1 ? `M${pairs.join("L")}` : ""
}

/** Returns the SVG path of the part of a layer that `camera` sees, in screen points. */
export function createLayerPath(layerName: LayerName, camera: Camera, size: Size): string {
  const { left, top, right, bottom } = getViewportRectangle(camera, size)
  let path = ""
  // The world repeats horizontally.
  for (let worldIndex = Math.floor(left); worldIndex < right; worldIndex++) {
    const viewport = { left: left - worldIndex, right: right - worldIndex, top, bottom }
    const shapes = getShapes(layerName)
    path += shapes.map(shape => createShapePath(shape, viewport, camera.resolution)).join("")
  }
  return path
}

function listMultiples(step: number, min: number, max: number): number[] {
  const firstIndex = Math.ceil(min / step)
  const length = Math.floor(max / step) - firstIndex + 1
  return Array.from({ length }, (_, index) => (firstIndex + index) * step)
}

/** Returns the SVG path of meridians and parallels, which show movement where no coast does. */
export function createGraticulePath(camera: Camera, size: Size): string {
  const { resolution } = camera
  const { left, top } = getViewportRectangle(camera, size)
  const { south, north, west, east } = getViewportBounds(camera, size)
  const maxStep = MAX_GRATICULE_SPACING_POINTS * resolution * 360
  const step = Math.min(roundDownToNiceNumber(maxStep), MAX_GRATICULE_STEP)
  const meridians = listMultiples(step, west, east)
    .map(lng => (projectCoordinates({ lat: 0, lng }).x - left) / resolution)
    .map(x => `M${x.toFixed(1)} 0V${size.height}`)
  const parallels = listMultiples(step, south, north)
    .filter(lat => Math.abs(lat) <= MAX_MAP_LATITUDE)
    .map(lat => (projectCoordinates({ lat, lng: 0 }).y - top) / resolution)
    .map(y => `M0 ${y.toFixed(1)}H${size.width}`)
  return [...meridians, ...parallels].join("")
}
