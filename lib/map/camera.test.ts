import { expect, it } from "vitest"

import {
  fitCamera,
  getCoordinatesAt,
  getZoomLevel,
  getViewportBounds,
  shiftViewportToReveal,
  toScreenPoint,
  zoomCamera,
} from "./camera"
import { projectCoordinates } from "./projection"

const SIZE = { width: 400, height: 600 }
const PACIFIC_CAMERA = fitCamera({ south: -10, north: 10, west: 160, east: 200 }, SIZE)

it("draws a point past the antimeridian on the nearest copy of the world", () => {
  const point = toScreenPoint(projectCoordinates({ lat: 0, lng: -170 }), PACIFIC_CAMERA, SIZE)

  expect(point).toEqual({ x: expect.closeTo(300), y: expect.closeTo(300) })
})

it("wraps the longitude of a tap past the antimeridian", () => {
  expect(getCoordinatesAt({ x: 300, y: 300 }, PACIFIC_CAMERA, SIZE).lng).toBeCloseTo(-170)
})

it("keeps the coordinates under the focus of a zoom", () => {
  const focus = { x: 50, y: 120 }
  const { lat, lng } = getCoordinatesAt(focus, PACIFIC_CAMERA, SIZE)

  const camera = zoomCamera(PACIFIC_CAMERA, 8, focus, SIZE)

  expect(getCoordinatesAt(focus, camera, SIZE)).toEqual({
    lat: expect.closeTo(lat, 6),
    lng: expect.closeTo(lng, 6),
  })
})

it("limits zoom to between one world width and level 19", () => {
  const focus = { x: 200, y: 300 }

  expect(zoomCamera(PACIFIC_CAMERA, 1e-9, focus, SIZE).resolution).toBe(1 / SIZE.width)
  expect(getZoomLevel(zoomCamera(PACIFIC_CAMERA, 1e9, focus, SIZE))).toBe(19)
})

it("moves a point in the lower half up to the middle, at the same scale", () => {
  const coordinates = getCoordinatesAt({ x: 50, y: 550 }, PACIFIC_CAMERA, SIZE)

  const viewport = shiftViewportToReveal(getViewportBounds(PACIFIC_CAMERA, SIZE), coordinates)!

  const point = toScreenPoint(projectCoordinates(coordinates), fitCamera(viewport, SIZE), SIZE)
  expect(point).toEqual({ x: expect.closeTo(50), y: expect.closeTo(300) })
})
