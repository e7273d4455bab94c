import { expect, it } from "vitest"

import { createI18n } from "./i18n"
import { formatByteCount, formatDuration } from "./units"

it.each([
  [0, "en", "0 KB"],
  [1, "en", "1 KB"],
  [1_240_000, "en", "1.2 MB"],
  [1_240_000, "fr", "1,2\u00a0Mo"],
  [148_300_000, "en", "148 MB"],
  [999_900_000, "en", "1 GB"],
])("formats %i bytes in language %s as %s", (byteCount, language, expected) => {
  expect(formatByteCount(byteCount, createI18n().getFixedT(language))).toBe(expected)
})

it.each([
  [0, "0:00"],
  [42_900, "0:42"],
  [600_000, "10:00"],
  [3_909_000, "1:05:09"],
])("formats %i ms as %s", (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected)
})
