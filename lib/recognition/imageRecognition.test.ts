import { expect, it } from "vitest"

import type { TextRecognizer } from "@/lib/services/textRecognizer"

import { recognizeImage } from "./imageRecognition"
import { listRowTexts } from "./textRows"

/** Returns evenly spaced lines, and misreads those that the edge of the tile cuts. */
function createPageRecognizer(texts: string[]): TextRecognizer {
  return {
    recognizeText: async (_uri, tile = { y: 0, height: 1 }) =>
      texts.flatMap((text, index) => {
        const top = ((index + 0.1) / texts.length - tile.y) / tile.height
        const bottom = ((index + 0.9) / texts.length - tile.y) / tile.height
        if (bottom <= 0 || top >= 1) return []
        const y = Math.max(0, top)
        const box = { x: 0.1, y, width: 0.8, height: Math.min(1, bottom) - y }
        return { text: top < 0 || bottom > 1 ? "misread" : text, box }
      }),
  }
}

it.each([1.5, 3.1, 8000 / 1080, 25])(
  "returns each line once at a height of %d widths",
  async ratio => {
    const texts = Array.from({ length: Math.round(ratio * 20) }, (_, index) => `Line ${index}`)

    const lines = await recognizeImage(createPageRecognizer(texts), "file:///a.png", ratio)

    expect(listRowTexts(lines)).toEqual(texts)
  },
)
