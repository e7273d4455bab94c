// Converts Natural Earth's 1:50m countries (public domain) from the world-atlas package to
// assets/map/basemap.json: projected and encoded, so the phone needs no geographic library.
import { readFileSync, writeFileSync } from "node:fs"

import { geoMercatorRaw, geoPath, geoProjection, type GeoPermissibleObjects } from "d3-geo"
import { feature, mesh } from "topojson-client"

import { LANGUAGES } from "../lib/i18n/languages.ts"
import { encodePolyline, type Vertex } from "../lib/map/polyline.ts"

type Topology = Parameters<typeof mesh>[0]
type Collection = Extract<Parameters<typeof mesh>[1], { type: "GeometryCollection" }>

interface CountryLabel {
  /** By language. */
  names: Record<string, string>
  x: number
  y: number
  size: number
}

const SHORT_NAMES: Record<string, string> = { "United States of America": "United States" }
/** Mercator puts the poles at infinity. This extends Antarctica past any viewport instead. */
const MIN_LATITUDE_RADIANS = -Math.PI / 2 + 1e-6

const topology = JSON.parse(
  readFileSync(new URL(import.meta.resolve("world-atlas/countries-50m.json")), "utf8"),
) as Topology
const { land, countries } = topology.objects as Record<"land" | "countries", Collection>

// The typings declare a factory, but the export is the raw projection itself.
const projectRadians = geoMercatorRaw as unknown as (lng: number, lat: number) => Vertex
const projection = geoProjection((lng, lat) =>
  projectRadians(lng, Math.max(lat, MIN_LATITUDE_RADIANS)),
)
  .scale(1 / (2 * Math.PI))
  .translate([0.5, 0.5])
  .precision(0)

function encodeShapes(geometry: GeoPermissibleObjects): string[] {
  const shapes: Vertex[][] = []
  let shape: Vertex[] = []
  geoPath(projection, {
    moveTo: (x, y) => {
      shape = [[x, y]]
      shapes.push(shape)
    },
    lineTo: (x, y) => shape.push([x, y]),
    closePath: () => shape.push(...shape.slice(0, 1)),
    beginPath: () => undefined,
    arc: () => undefined,
  })(geometry)
  return shapes.map(encodePolyline)
}

/** Translations come from Node's ICU data (Unicode CLDR). A disputed area has no `numericCode`. */
function createNameTable(
  englishName: string,
  numericCode: string | number | undefined,
): Record<string, string> {
  // Canonicalizing a locale turns an ISO 3166 numeric code into its two-letter code.
  const regionCode = numericCode && new Intl.Locale(`und-${numericCode}`).region
  return Object.fromEntries(
    LANGUAGES.map(language => {
      if (language === "en" || !regionCode) return [language, englishName]
      const displayNames = new Intl.DisplayNames(language, { type: "region", fallback: "none" })
      return [language, displayNames.of(regionCode) ?? englishName]
    }),
  )
}

/** Anchors each name at the centroid of the country's largest polygon, largest country first. */
function listCountryLabels(): CountryLabel[] {
  const path = geoPath(projection)
  const roundValue = (value: number): number => Number(value.toFixed(5))
  return feature(topology, countries)
    .features.flatMap(({ id, geometry, properties }) => {
      const { name } = properties as { name: string }
      if (name === "Antarctica") return []
      const polygons: GeoPermissibleObjects[] =
        geometry.type === "MultiPolygon"
          ? geometry.coordinates.map(coordinates => ({ type: "Polygon", coordinates }))
          : [geometry]
      const largest = polygons.reduce((left, right) =>
        path.area(right) > path.area(left) ? right : left,
      )
      const [x, y] = path.centroid(largest)
      const size = roundValue(Math.sqrt(path.area(largest)))
      const names = createNameTable(SHORT_NAMES[name] ?? name, id)
      return { names, x: roundValue(x), y: roundValue(y), size }
    })
    .sort((left, right) => right.size - left.size)
}

const basemap = {
  land: encodeShapes(feature(topology, land)),
  borders: encodeShapes(mesh(topology, countries, (left, right) => left !== right)),
  countries: listCountryLabels(),
}
writeFileSync("assets/map/basemap.json", `${JSON.stringify(basemap)}\n`)
