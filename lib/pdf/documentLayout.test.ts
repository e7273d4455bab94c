import { expect, it } from "vitest"

import { MAX_TITLE_LENGTH } from "@/lib/database/schema"

import { calculateImageWidthPercent } from "./documentLayout"

const LANDSCAPE_SIZE = { width: 1024, height: 768 }

it("gives a landscape image the full width below a short heading", () => {
  const headers = [{ role: "heading" as const, text: "Ramen" }]

  expect(calculateImageWidthPercent(LANDSCAPE_SIZE, headers, "a4")).toBe(100)
})

it("keeps an image large below headers that fill the page", () => {
  const text = "x".repeat(MAX_TITLE_LENGTH)
  const headers = (["title", "heading", "details"] as const).map(role => ({ role, text }))

  expect(calculateImageWidthPercent(LANDSCAPE_SIZE, headers, "letter")).toBeGreaterThan(50)
})
