import { expect, it } from "vitest"

import { createLayerPath } from "./basemapPaths"
import { createPointBounds, padBounds } from "./bounds"
import { fitCamera } from "./camera"

const SIZE = { width: 400, height: 600 }

function createLandPath(lat: number, lng: number) {
  const camera = fitCamera(padBounds(createPointBounds({ lat, lng }), 1), SIZE)
  return createLayerPath("land", camera, SIZE)
}

it("draws no land in the open ocean", () => {
  expect(createLandPath(30, -40)).toBe("")
})

it.each([
  ["Mongolia", 47, 103],
  ["the next copy of Mongolia", 47, 463],
  ["Antarctica", -82, 60],
])("fills the viewport with land in %s", (_name, lat, lng) => {
  const vertices = createLandPath(lat, lng).split(/[ML]/)

  expect(vertices).toEqual(expect.arrayContaining(["0 0", "400 0", "400 600", "0 600"]))
})
