import { expect, it } from "vitest"

import { EARTH_CIRCUMFERENCE_METERS } from "@/lib/location/coordinates"

import { projectCoordinates } from "./projection"
import { calculateScaleBar } from "./scaleBar"

/** 100 m per point at the equator. */
const resolution = 100 / EARTH_CIRCUMFERENCE_METERS

it.each([
  [0, "DE", { value: 5, unit: "kilometers", width: expect.closeTo(50) }],
  [60, "DE", { value: 2, unit: "kilometers", width: expect.closeTo(40) }],
  [0, "US", { value: 5, unit: "miles", width: expect.closeTo(80.47) }],
])("measures a round distance at latitude %d in region %s", (lat, regionCode, expected) => {
  const camera = { ...projectCoordinates({ lat, lng: 0 }), resolution }

  expect(calculateScaleBar(camera, regionCode)).toEqual(expected)
})
