import { expect, it } from "vitest"

import { countWords, MAX_CONTENT_LENGTH, splitContent } from "./content"

it("keeps Content of exactly the limit in one part, counting an emoji once", () => {
  expect(splitContent("🍜".repeat(MAX_CONTENT_LENGTH))).toHaveLength(1)
})

it("splits at the last line break before the limit", () => {
  const firstPart = `${"a".repeat(MAX_CONTENT_LENGTH - 10)}\n`

  expect(splitContent(`${firstPart}the next paragraph`)).toEqual([firstPart, "the next paragraph"])
})

it("splits text without whitespace between code points", () => {
  const [, secondPart] = splitContent(`a${"🍜".repeat(MAX_CONTENT_LENGTH)}`)

  expect(secondPart).toBe("🍜")
})

it("counts each CJK character as a word", () => {
  expect(countWords("two words 京都。")).toBe(4)
})
