import { EARTH_CIRCUMFERENCE_METERS, toRadians } from "@/lib/location/coordinates"

import type { Camera } from "./camera"
import { unprojectPoint } from "./projection"

const MAX_BAR_WIDTH = 88
const METERS_PER_UNIT = { meters: 1, kilometers: 1000, feet: 0.3048, miles: 1609.344 }
const MILE_REGION_CODES = ["US", "GB"]

type DistanceUnit = keyof typeof METERS_PER_UNIT

export interface ScaleBar {
  value: number
  unit: DistanceUnit
  /** In screen points. */
  width: number
}

/** Returns the largest of 1, 2 or 5 times a power of ten that does not exceed `value`. */
export function roundDownToNiceNumber(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value))
  return ([5, 2].find(digit => digit * magnitude <= value) ?? 1) * magnitude
}

function selectUnit(meters: number, regionCode: string | null): DistanceUnit {
  if (MILE_REGION_CODES.includes(regionCode ?? "")) {
    return meters >= METERS_PER_UNIT.miles ? "miles" : "feet"
  }
  return meters >= METERS_PER_UNIT.kilometers ? "kilometers" : "meters"
}

/** The scale is exact at the latitude of the camera. */
export function calculateScaleBar(camera: Camera, regionCode: string | null): ScaleBar {
  const parallelMeters =
    EARTH_CIRCUMFERENCE_METERS * Math.cos(toRadians(unprojectPoint(camera).lat))
  const maxMeters = MAX_BAR_WIDTH * camera.resolution * parallelMeters
  const unit = selectUnit(maxMeters, regionCode)
  const maxValue = maxMeters / METERS_PER_UNIT[unit]
  const value = roundDownToNiceNumber(maxValue)
  return { value, unit, width: (MAX_BAR_WIDTH * value) / maxValue }
}
