import { expect, it } from "vitest"

import { splitParagraphs } from "./pdfBlocks"

it.each([
  ["keeps single line breaks", "a\nb\n\nc", ["a\nb", "c"]],
  ["reads Windows line endings", "a\r\nb\r\n\r\nc", ["a\nb", "c"]],
  ["treats a line of spaces as blank", "a\n \u3000\t\nb", ["a", "b"]],
  ["keeps indentation", "\n  a\n\n\n\n\u3000b\n", ["  a", "\u3000b"]],
  ["returns no paragraph for blank Content", " \n\n", []],
])("%s", (_description, content, expected) => {
  expect(splitParagraphs(content)).toEqual(expected)
})
