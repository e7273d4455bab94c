import { expect, it } from "vitest"

import { createPointBounds, padBounds } from "./bounds"
import { fitCamera, getCoordinatesAt } from "./camera"
import { CITIES, getCityName } from "./cities"
import { layOutLabels } from "./labelLayout"

const SIZE = { width: 400, height: 600 }
const LISBON = { lat: 38.72, lng: -9.14 }
const CAMERA = fitCamera(padBounds(createPointBounds(LISBON), 6), SIZE)

it.each([
  ["en", ["Lisbon", "Porto", "Portugal"]],
  ["de", ["Lissabon", "Porto", "Portugal"]],
  ["ja", ["リスボン", "ポルト", "ポルトガル"]],
] as const)("names the cities and countries in view in %s", (language, expectedTexts) => {
  const texts = layOutLabels([], CAMERA, SIZE, language).map(label => label.text)

  expect(texts).toEqual(expectedTexts)
})

it("has a Japanese name for every city", () => {
  expect(CITIES.filter(city => getCityName(city, "ja") === city.name)).toEqual([])
})

it("moves a city's name out from under a cluster", () => {
  const labels = layOutLabels(
    [{ ...LISBON, memoCount: 3, caption: null, isSelected: false }],
    CAMERA,
    SIZE,
    "en",
  )

  expect(labels[0]).toMatchObject({ text: "Lisbon", offsetY: 32 })
})

it("moves a caption above its pin where it would overlap another", () => {
  const markers = [
    { lat: 37, lng: -11, memoCount: 1, caption: "Whale watching", isSelected: false },
    { lat: 37, lng: -10.2, memoCount: 1, caption: "Second sighting", isSelected: false },
  ]

  const captions = layOutLabels(markers, CAMERA, SIZE, "en").filter(
    label => label.kind === "caption",
  )

  expect(captions).toMatchObject([{ offsetY: 10 }, { offsetY: -50 }])
})

it.each([
  [false, 10],
  [true, -50],
])("with isSelected %s on the pin below, offsets a caption by %d", (isSelected, offsetY) => {
  const markers = [
    { ...getCoordinatesAt({ x: 60, y: 400 }, CAMERA, SIZE), caption: "Buoy", isSelected: false },
    { ...getCoordinatesAt({ x: 60, y: 465 }, CAMERA, SIZE), caption: null, isSelected },
  ].map(marker => ({ ...marker, memoCount: 1 }))

  expect(layOutLabels(markers, CAMERA, SIZE, "en")[0]).toMatchObject({ text: "Buoy", offsetY })
})
