import basemap from "@/assets/map/basemap.json"
import type { Language } from "@/lib/i18n/languages"
import type { MapMarker } from "@/lib/services/locationServices"
import { countCharacters, takeCharacters } from "@/lib/text/characters"

import { getZoomLevel, toScreenPoint, type Camera } from "./camera"
import { CITIES, getCityName } from "./cities"
import { hasOverlap, projectCoordinates, type Point, type Rectangle, type Size } from "./projection"

const MAX_COUNTRY_ZOOM_LEVEL = 8
/** A country is labeled once its size on screen reaches this fraction of its name's width. */
const MIN_COUNTRY_SIZE_RATIO = 0.55
const MAX_CAPTION_LENGTH = 24
const LINE_HEIGHT = 16
const CHARACTER_WIDTH = 7
const LABEL_GAP = 6
const MARKER_RADIUS = 20
const SELECTED_PIN_RADIUS = 27
const WIDE_CHARACTER_PATTERN = /[\u{2e80}-\u{10ffff}]/gu

/** Vertical distances from a label's anchor, in order of preference. */
const OFFSETS_BY_KIND = { caption: [10, -50], city: [13, -13], country: [0, 18, -18] }
/** For a city whose dot is hidden by a marker. */
const COVERED_CITY_OFFSETS = [18, 32]

export type LabelKind = keyof typeof OFFSETS_BY_KIND

type LabeledMarker = Pick<MapMarker, "lat" | "lng" | "memoCount" | "caption" | "isSelected">

interface LabelCandidate {
  kind: LabelKind
  text: string
  /** In world units. */
  point: Point
}

export interface MapLabel {
  kind: LabelKind
  text: string
  /** In screen points. */
  anchor: Point
  /** From the anchor down to the center of the text. */
  offsetY: number
}

/** SVG text cannot be measured before it is drawn. */
function estimateTextWidth(text: string): number {
  const wideCount = text.match(WIDE_CHARACTER_PATTERN)?.length ?? 0
  return (countCharacters(text) + wideCount) * CHARACTER_WIDTH
}

function truncateCaption(caption: string): string {
  if (countCharacters(caption) <= MAX_CAPTION_LENGTH) return caption
  return `${takeCharacters(caption, MAX_CAPTION_LENGTH - 1)}…`
}

function createBox({ x, y }: Point, width: number, height: number): Rectangle {
  return { left: x - width / 2, right: x + width / 2, top: y - height / 2, bottom: y + height / 2 }
}

/** A cluster is centered on its coordinates, and a pin has its tip there. */
function getMarkerBox(marker: LabeledMarker, camera: Camera, size: Size): Rectangle {
  const { x, y } = toScreenPoint(projectCoordinates(marker), camera, size)
  if (marker.memoCount > 1) return createBox({ x, y }, 2 * MARKER_RADIUS, 2 * MARKER_RADIUS)
  const radius = marker.isSelected ? SELECTED_PIN_RADIUS : MARKER_RADIUS
  return createBox({ x, y: y - radius }, 2 * radius, 2 * radius)
}

function overlapsAny(box: Rectangle, otherBoxes: Rectangle[]): boolean {
  return otherBoxes.some(otherBox => hasOverlap(box, otherBox))
}

/** Lists the labels that suit the zoom level, most important first. */
function listCandidates(
  markers: LabeledMarker[],
  camera: Camera,
  language: Language,
): LabelCandidate[] {
  const zoomLevel = getZoomLevel(camera)
  const captions = markers.flatMap<LabelCandidate>(marker =>
    marker.caption
      ? {
          kind: "caption",
          text: truncateCaption(marker.caption),
          point: projectCoordinates(marker),
        }
      : [],
  )
  const cities = CITIES.filter(city => zoomLevel >= city.minZoomLevel).map<LabelCandidate>(
    city => ({ kind: "city", text: getCityName(city, language), point: projectCoordinates(city) }),
  )
  const countries = (zoomLevel <= MAX_COUNTRY_ZOOM_LEVEL ? basemap.countries : [])
    .filter(
      country =>
        country.size / camera.resolution >=
        estimateTextWidth(country.names[language]) * MIN_COUNTRY_SIZE_RATIO,
    )
    .map<LabelCandidate>(country => ({
      kind: "country",
      text: country.names[language],
      point: country,
    }))
  return [...captions, ...cities, ...countries]
}

/** Positions each label that fits without touching a marker or a more important label. */
export function layOutLabels(
  markers: LabeledMarker[],
  camera: Camera,
  size: Size,
  language: Language,
): MapLabel[] {
  const canvas = { left: 0, top: 0, right: size.width, bottom: size.height }
  const markerBoxes = markers.map(marker => getMarkerBox(marker, camera, size))

  const labels: MapLabel[] = []
  const labelBoxes: Rectangle[] = []
  for (const { kind, text, point } of listCandidates(markers, camera, language)) {
    const anchor = toScreenPoint(point, camera, size)
    const anchorBox = createBox(anchor, LABEL_GAP, LABEL_GAP)
    if (!hasOverlap(anchorBox, canvas)) continue
    if (kind === "city" && overlapsAny(anchorBox, labelBoxes)) continue

    const isCoveredCity = kind === "city" && overlapsAny(anchorBox, markerBoxes)
    const width = estimateTextWidth(text) + LABEL_GAP
    const getBox = (offset: number): Rectangle =>
      createBox({ x: anchor.x, y: anchor.y + offset }, width, LINE_HEIGHT)
    const offsetY = (isCoveredCity ? COVERED_CITY_OFFSETS : OFFSETS_BY_KIND[kind]).find(
      offset => !overlapsAny(getBox(offset), [...markerBoxes, ...labelBoxes]),
    )
    if (offsetY === undefined) continue
    labelBoxes.push(getBox(offsetY), anchorBox)
    labels.push({ kind, text, anchor, offsetY })
  }
  return labels
}
