import { z } from "zod"

import { TEMPLATES } from "@/lib/database/schema"
import type { MoneyEntryFields } from "@/lib/money/moneyEntry"

import sampleData from "./sampleMemos.json"

/** [signed minor units, currency, category, note] */
const entrySchema = z
  .tuple([z.int(), z.string(), z.string(), z.string()])
  .transform(([amountMinor, currency, category, note]): MoneyEntryFields => ({
    direction: amountMinor > 0 ? "income" : "expense",
    amountMinor: Math.abs(amountMinor),
    currency,
    category,
    note,
    customDate: null,
  }))

const memoSchema = z.object({
  daysAgo: z.int(),
  time: z.iso.time(),
  template: z.enum(TEMPLATES),
  title: z.string(),
  content: z.string().default(""),
  tagPaths: z.array(z.string()).default([]),
  entries: z.array(entrySchema).default([]),
  location: z.object({ placeLabel: z.string(), lat: z.number(), lng: z.number() }).optional(),
  isPinned: z.boolean().default(false),
})

export type SampleMemo = z.infer<typeof memoSchema>

export const SAMPLE_TAG_PATHS: string[] = sampleData.tagPaths
/** Newest first. */
export const SAMPLE_MEMOS: SampleMemo[] = z.array(memoSchema).parse(sampleData.memos)
