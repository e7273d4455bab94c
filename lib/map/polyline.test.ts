import * as fc from "fast-check"
import { expect, it } from "vitest"

import { decodePolyline, encodePolyline, POLYLINE_PRECISION } from "./polyline"

it("decodes the vertices that it encoded", async () => {
  const value = fc.integer({ min: -1e5, max: 1e5 }).map(step => step / POLYLINE_PRECISION)

  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(value, value)), async vertices => {
      expect(decodePolyline(encodePolyline(vertices))).toEqual(vertices)
    }),
    { seed: 4 },
  )
})
