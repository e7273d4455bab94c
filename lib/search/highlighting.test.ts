import { expect, it } from "vitest"

import { splitByMatches } from "./highlighting"
import { parseSearchTerms } from "./normalization"

it.each([
  ["Coffee and coffee", "coffee", "[Coffee] and [coffee]"],
  ["Große Straße in Köln", "strasse koln", "Große [Straße] in [Köln]"],
  ["Cafe\u0301 noir", "cafe", "[Cafe\u0301] noir"],
  ["ｶﾞｲﾄﾞと地図", "ガイド", "[ｶﾞｲﾄﾞ]と地図"],
  ["🍜 ramen", "ram men", "🍜 [ramen]"],
])("marks %j for the query %j as %j", (text, query, expected) => {
  const segments = splitByMatches(text, parseSearchTerms(query))

  expect(
    segments.map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text)).join(""),
  ).toBe(expected)
})
