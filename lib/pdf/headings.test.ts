import { expect, it } from "vitest"

import { createI18n } from "@/lib/i18n/i18n"
import { buildBlocks, DOCUMENT_LOCALE } from "@/test/pdfBuilders"

import { getDefaultTitle, getHeadingDetails } from "./headings"

const { t } = createI18n()
const { formatDate } = DOCUMENT_LOCALE

it.each([
  ["one memo", buildBlocks({ title: "Ramen" }), "Ramen"],
  ["an untitled memo", buildBlocks({ title: "" }), "April 14, 2027"],
  ["a memo whose heading was removed", buildBlocks({ content: "a" }).slice(1), "April 2027"],
  ["memos of one month", [...buildBlocks(), ...buildBlocks({ key: 2 })], "April 2027"],
  [
    "memos of several months",
    [...buildBlocks(), ...buildBlocks({ key: 2, eventDate: "2026-12-31" })],
    "December 2026 – April 2027",
  ],
])("derives the default title of %s", (_description, blocks, expected) => {
  expect(getDefaultTitle(blocks, formatDate, t)).toBe(expected)
})

it.each([
  ["Ramen", "April 14, 2027 · Kyoto"],
  ["April 14, 2027", "Wednesday · Kyoto"],
])("states the date once for the title %s", (title, expected) => {
  const [heading] = buildBlocks({ title, placeLabel: "Kyoto" })

  expect(getHeadingDetails(heading!.memo, formatDate)).toBe(expected)
})
