import { expect, it } from "vitest"

import { removesMostContent } from "./contentChange"

it.each([
  ["clearing the text", "", true],
  ["typing over the selected text", "x", true],
  ["pasting longer text over the selected text", "A completely different and longer text", true],
  ["deleting most of the middle", "one four", true],
  ["deleting the last word", "one two three", false],
  ["deleting the first word", "two three four", false],
  ["inserting in the middle", "one two and a half three four", false],
  ["no change", "one two three four", false],
])("classifies %s", (_description, next, expected) => {
  expect(removesMostContent("one two three four", next)).toBe(expected)
})
