import cityTable from "@/assets/map/cities.json"
import cityNames from "@/assets/map/cityNames.json"
import type { Language } from "@/lib/i18n/languages"
import { calculateDistanceMeters } from "@/lib/location/coordinates"
import type { Coordinates } from "@/lib/services/locationServices"

const MAX_NEARBY_DISTANCE_METERS = 40_000

/** Keyed by English name. A name that a language writes as in English is omitted. */
const NAMES_BY_LANGUAGE: Partial<Record<Language, Record<string, string>>> = cityNames

export interface City extends Coordinates {
  /** In English. */
  name: string
  minZoomLevel: number
}

function listCities(coordinatesByName: Record<string, number[]>, minZoomLevel: number): City[] {
  return Object.entries(coordinatesByName).map(([name, [lat = 0, lng = 0]]) => ({
    name,
    lat,
    lng,
    minZoomLevel,
  }))
}

/** In the order in which their labels get space. */
export const CITIES = [...listCities(cityTable.major, 3), ...listCities(cityTable.regional, 4.5)]

export function getCityName(city: City, language: Language): string {
  return NAMES_BY_LANGUAGE[language]?.[city.name] ?? city.name
}

export function findNearbyCity(coordinates: Coordinates): City | undefined {
  return CITIES.map(city => ({ city, meters: calculateDistanceMeters(city, coordinates) }))
    .filter(({ meters }) => meters <= MAX_NEARBY_DISTANCE_METERS)
    .sort((left, right) => left.meters - right.meters)[0]?.city
}
