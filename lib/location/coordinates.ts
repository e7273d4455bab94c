import type { Coordinates } from "@/lib/services/locationServices"

export const EARTH_CIRCUMFERENCE_METERS = 40_075_000

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180
}

/** Returns the equivalent of `lng` from −180 up to, but not including, 180. */
export function wrapLongitude(lng: number): number {
  return lng - 360 * Math.round(lng / 360)
}

export function toCoordinates(row: { lat: number | null; lng: number | null }): Coordinates | null {
  return row.lat === null || row.lng === null ? null : { lat: row.lat, lng: row.lng }
}

/** The great-circle distance, by the haversine formula. */
export function calculateDistanceMeters(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2
  const lngTerm = Math.sin(toRadians(to.lng - from.lng) / 2) ** 2
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lngTerm
  return (Math.asin(Math.min(1, Math.sqrt(haversine))) / Math.PI) * EARTH_CIRCUMFERENCE_METERS
}
