import { describe, expect, it } from "vitest"

import { buildPageLines } from "@/test/recognizedLines"

import { listRowTexts } from "./textRows"

const RECEIPT_ROWS = [
  ["Juniper Cafe, 214 Alder Street"],
  ["Flat white", "4.50"],
  ["Cardamom bun", "3.75"],
  ["Avocado toast with egg", "9.00"],
  ["Subtotal", "17.25"],
  ["Tax", "1.55"],
  ["Total", "18.80"],
  ["Thank you, come again"],
]
const EXPECTED_TEXTS = RECEIPT_ROWS.map(row => row.join(" "))

describe("listRowTexts", () => {
  it("joins each label with its distant amount, whatever the input order", () => {
    expect(listRowTexts(buildPageLines(RECEIPT_ROWS).reverse())).toEqual(EXPECTED_TEXTS)
  })

  it.each([-12, -8, -5, -3, -2, -1, 1, 2, 3, 5, 8, 12])("handles a tilt of %d°", tiltDegrees => {
    expect(listRowTexts(buildPageLines(RECEIPT_ROWS, { tiltDegrees }))).toEqual(EXPECTED_TEXTS)
  })

  it("does not join a short label with the amount of the next row", () => {
    const rows = [
      ["Bar Luna"],
      ["Beer", "7.50"],
      ["Tapas", "16.00"],
      ["Tax", "2.35"],
      ["Total", "25.85"],
      ["Thank you"],
    ]

    const texts = listRowTexts(buildPageLines(rows, { tiltDegrees: -3 }))

    expect(texts).toEqual(rows.map(row => row.join(" ")))
  })

  it("keeps right-aligned lines that have rows of their own", () => {
    const lines = buildPageLines([["Are you coming?"], ["", "On my way"], ["Bring the keys"]])

    expect(listRowTexts(lines)).toEqual(["Are you coming?", "On my way", "Bring the keys"])
  })

  it("omits blank lines", () => {
    expect(listRowTexts(buildPageLines([[" "]]))).toEqual([])
  })
})
