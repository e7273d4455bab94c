import { describe, expect, it } from "vitest"

import { COLORS_BY_SCHEME, type ColorToken } from "./colors"

const MIN_TEXT_CONTRAST = 4.5
const SURFACES: ColorToken[] = ["background", "card", "field", "muted"]
const HUES = ["brand", "orange", "green", "pink", "blue", "violet", "teal", "red"] as const

/** Each text color, with the colors that it is drawn on. */
const TEXT_COLOR_USES: [ColorToken, ColorToken[]][] = [
  ["foreground", [...SURFACES, "thumb", "brand-tint"]],
  ["secondary", [...SURFACES, "brand-tint"]],
  ["on-brand", ["brand"]],
  ["card", ["foreground"]],
  ["brand-inverse", ["foreground"]],
  ...HUES.map((hue): [ColorToken, ColorToken[]] => [`${hue}-text`, [...SURFACES, `${hue}-tint`]]),
]

/** The relative luminance that WCAG 2 defines. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255
    const linearChannel = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
    return luminance + weight * linearChannel
  }, 0)
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(color => getLuminance(color) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

it("computes the known ratio of #767676 on white", () => {
  expect(getContrastRatio("#767676", "#ffffff")).toBeCloseTo(4.54, 2)
})

describe.each(Object.entries(COLORS_BY_SCHEME))("the %s theme", (_scheme, colors) => {
  it.each(TEXT_COLOR_USES)("gives %s text a contrast of 4.5:1", (textToken, surfaceTokens) => {
    const failingTokens = surfaceTokens.filter(
      token => getContrastRatio(colors[textToken], colors[token]) < MIN_TEXT_CONTRAST,
    )

    expect(failingTokens).toEqual([])
  })
})
