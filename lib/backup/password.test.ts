import { expect, it } from "vitest"

import { findPasswordProblem } from "./password"

it.each([
  ["", "", "empty"],
  ["secret", "Secret", "mismatch"],
  ["東".repeat(43), "東".repeat(43), "tooLong"],
  ["a".repeat(128), "a".repeat(128), null],
])("finds the problem of password %#", (password, confirmation, expectedProblem) => {
  expect(findPasswordProblem(password, confirmation)).toBe(expectedProblem)
})
