import { readFileSync } from "node:fs"

import { z } from "zod"

import { toIsoDate } from "@/lib/dates/isoDate"
import { parseReceipt } from "@/lib/receipts/parseReceipt"

const rowSchema = z.object({ minAccuracy: z.number() })

const lineSchema = z
  .object({
    text: z.string(),
    left: z.number(),
    top: z.number(),
    right: z.number(),
    bottom: z.number(),
  })
  .transform(({ text, left, top, right, bottom }) => ({
    text,
    box: { x: left, y: top, width: right - left, height: bottom - top },
  }))

const receiptSchema = z.object({
  currency: z.string().default("USD"),
  totalMinor: z.number(),
  lines: z.array(lineSchema),
})

/** Measures how often the first suggested total is right, with each receipt's currency in Settings. */
export function checkReceipts(filePath: string, row: unknown) {
  const receipts = readFileSync(filePath, "utf8")
    .trim()
    .split("\n")
    .map(line => receiptSchema.parse(JSON.parse(line)))
  const today = toIsoDate(Date.now())
  const correctCount = receipts.filter(
    ({ lines, currency, totalMinor }) =>
      parseReceipt(lines, { defaultCurrency: currency, today }).totals[0] === totalMinor,
  ).length
  const accuracy = correctCount / receipts.length
  return {
    isPassed: accuracy >= rowSchema.parse(row).minAccuracy,
    summary: `${correctCount} of ${receipts.length} totals (${(accuracy * 100).toFixed(1)}%)`,
  }
}
