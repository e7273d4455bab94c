import { expect, it } from "vitest"

import { calculatePaneLayout } from "./paneLayout"

it.each([
  ["a phone", 390, 844, false],
  ["a small phone in landscape", 568, 320, true],
  ["a tablet in portrait", 820, 1180, true],
])("chooses the direction of the panes on %s", (_device, width, height, isSideBySide) => {
  const layout = calculatePaneLayout({ width, height, topInset: 20, keyboardHeight: 0 })

  expect(layout).toEqual({ isSideBySide, isHeaderHidden: false })
})

it.each([
  ["a phone", 390, 844, 336, false],
  ["a small phone", 320, 568, 260, true],
  ["a phone in landscape", 844, 390, 210, true],
])(
  "decides whether the header fits above the keyboard on %s",
  (_device, width, height, keyboardHeight, expected) => {
    const layout = calculatePaneLayout({ width, height, topInset: 20, keyboardHeight })

    expect(layout.isHeaderHidden).toBe(expected)
  },
)
