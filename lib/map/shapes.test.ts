import { expect, it } from "vitest"

import type { Vertex } from "./polyline"
import { clipShape, createShape, simplifyVertices } from "./shapes"

const CLIP = { left: 0, top: 0, right: 10, bottom: 10 }

function parseVertices(text: string) {
  return text.split(" ").map(pair => pair.split(",").map(Number) as Vertex)
}

it("clips a ring that surrounds the rectangle to its corners", () => {
  const ring = createShape(parseVertices("-5,-5 15,-5 15,15 -5,15 -5,-5"))

  const corners = new Set(clipShape(ring, CLIP).map(String))

  expect(corners).toEqual(new Set(["0,0", "10,0", "10,10", "0,10"]))
})

it("clips a line without closing it", () => {
  const line = createShape(parseVertices("-4,0 4,4 4,20"))

  expect(clipShape(line, CLIP)).toEqual(parseVertices("0,2 4,4 4,10"))
})

it("keeps both ends of a simplified line", () => {
  const vertices = simplifyVertices(parseVertices("0,0 1,0 5,0 6,0"), 2)

  expect(vertices).toEqual(parseVertices("0,0 5,0 6,0"))
})
