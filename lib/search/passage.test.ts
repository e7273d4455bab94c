import { expect, it } from "vitest"

import { findPassage } from "./passage"

const EMPTY_FIELDS = { title: "", content: "", placeLabel: "", moneyText: "", recognizedText: "" }

it("starts at a word shortly before a match deep in the Content", () => {
  const content = `${"Straße ".repeat(500)}then the lighthouse appeared`

  expect(findPassage({ ...EMPTY_FIELDS, content }, ["lighthouse"])?.text).toBe(
    "…Straße then the lighthouse appeared",
  )
})

it.each([495, 499, 500, 501])(
  "finds a decomposed word at offset %i, near a chunk boundary",
  offset => {
    const word = "résumé".normalize("NFD")
    const content = `${"x".repeat(offset - 1)} ${word} envoyé`

    expect(findPassage({ ...EMPTY_FIELDS, content }, ["envoye", "resume"])?.text).toBe(
      `…${word} envoyé`,
    )
  },
)

it("takes the punctuation of a term literally", () => {
  const content = `3x5 cards ${"and more ".repeat(10)}then (3.5`

  expect(findPassage({ ...EMPTY_FIELDS, content }, ["3.5", "("])?.text).toBe(
    "…more and more then (3.5",
  )
})

it("returns null when only the title matches", () => {
  expect(findPassage({ ...EMPTY_FIELDS, title: "Tea", content: "Hot" }, ["tea"])).toBeNull()
})
