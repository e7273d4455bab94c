import { expect, it } from "vitest"

import { applyKeypadKey } from "./keypad"

it.each([
  ["", "decimal", "USD", "0."],
  ["0", "5", "USD", "5"],
  ["1.5", "decimal", "USD", "1.5"],
  ["1.25", "9", "USD", "1.25"],
  ["1.25", "9", "KWD", "1.259"],
  ["12", "decimal", "JPY", "12"],
  ["9999999999", "9", "USD", "9999999999"],
  ["1.", "backspace", "USD", "1"],
] as const)("turns %j with key %s in %s into %j", (text, key, currency, expected) => {
  expect(applyKeypadKey(text, key, currency)).toBe(expected)
})
