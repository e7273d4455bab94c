// These schemas define the records in both directions: parsing a row also drops the columns that a
// backup leaves out. None may be stricter than the database, or a library could not be backed up.
import { z } from "zod"

import {
  ATTACHMENT_KINDS,
  DIRECTIONS,
  MAX_AMOUNT_MINOR,
  MAX_CATEGORY_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TAG_NAME_LENGTH,
  MAX_TITLE_LENGTH,
  REPEATS,
  TEMPLATES,
  THEMES,
} from "@/lib/database/schema"
import { isKnownCurrency } from "@/lib/money/currencies"
import { MAX_TAG_DEPTH } from "@/lib/tags/tagRules"
import { countCharacters } from "@/lib/text/characters"

import { timeSchema } from "./backupFormat"

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().refine(text => countCharacters(text) <= maxLength)
}

const idSchema = z.string().min(1)
const dateSchema = z.iso.date()
const weekdaySchema = z.int().min(0).max(6)
const currencySchema = z.string().refine(isKnownCurrency)
const amountMinorSchema = z.int().min(1).max(MAX_AMOUNT_MINOR)
const attachmentPathSchema = z.string().regex(/^attachments\/[\w-]+(\.\w+)+$/)

export const settingsRecordSchema = z.object({
  currency: currencySchema,
  weekStart: weekdaySchema,
  defaultTemplate: z.enum(TEMPLATES),
  theme: z.enum(THEMES),
  language: z.string().nullable(),
})

export const tagRecordSchema = z.object({
  id: idSchema,
  path: z.array(createTextSchema(MAX_TAG_NAME_LENGTH).min(1)).min(1).max(MAX_TAG_DEPTH),
  sortIndex: z.int(),
})

export const budgetRecordSchema = z.object({
  id: idSchema,
  category: createTextSchema(MAX_CATEGORY_LENGTH).min(1).nullable(),
  currency: currencySchema,
  limitMinor: amountMinorSchema,
})

const moneyEntrySchema = z.object({
  id: idSchema,
  direction: z.enum(DIRECTIONS),
  amountMinor: amountMinorSchema,
  currency: currencySchema,
  category: createTextSchema(MAX_CATEGORY_LENGTH),
  occurredOn: dateSchema,
  hasCustomDate: z.boolean(),
  note: createTextSchema(MAX_NOTE_LENGTH),
})

const recognizedLineSchema = z.object({
  text: z.string(),
  box: z.object({ x: z.number(), y: z.number(), width: z.number(), height: z.number() }),
})

const attachmentSchema = z
  .object({
    id: idSchema,
    kind: z.enum(ATTACHMENT_KINDS),
    fileUri: attachmentPathSchema,
    posterUri: attachmentPathSchema.nullable(),
    fileName: z.string().nullable(),
    mime: z.string(),
    bytes: z.int().nonnegative(),
    width: z.number().nullable(),
    height: z.number().nullable(),
    durationMs: z.number().nullable(),
    sortIndex: z.int(),
    createdAt: timeSchema,
    recognizedLines: z.array(recognizedLineSchema).nullable(),
    capturedAt: z.string().nullable(),
    capturedUtcOffsetMinutes: z.number().nullable(),
    capturedLat: z.number().nullable(),
    capturedLng: z.number().nullable(),
  })
  // Otherwise deleting this attachment could delete the file of another.
  .refine(({ id, fileUri, posterUri }) =>
    [fileUri, posterUri ?? fileUri].every(path => path.split(".")[0] === `attachments/${id}`),
  )

const recurrenceSchema = z.object({
  repeat: z.enum(REPEATS),
  startDate: dateSchema,
  weekdays: z.array(weekdaySchema).nullable(),
})

const scheduleSchema = z.object({
  id: idSchema,
  ...recurrenceSchema.shape,
  fireAt: timeSchema,
  minuteOfDay: z.int().min(0).max(1439),
  enabled: z.boolean(),
  lastDoneOn: dateSchema.nullable(),
})

const memoChildrenSchema = z.object({
  tagIds: z.array(idSchema),
  moneyEntries: z.array(moneyEntrySchema),
  attachments: z.array(attachmentSchema),
  schedules: z.array(scheduleSchema),
  cycleCompletions: z.array(z.object({ doneOn: dateSchema })),
  recurrenceSnapshots: z.array(
    z.object({ replacedOn: dateSchema, recurrences: z.array(recurrenceSchema) }),
  ),
  contentRevisions: z.array(z.object({ id: idSchema, createdAt: timeSchema, content: z.string() })),
})

export const memoRecordSchema = z
  .object({
    id: idSchema,
    template: z.enum(TEMPLATES),
    title: createTextSchema(MAX_TITLE_LENGTH),
    content: z.string(),
    eventAt: timeSchema,
    eventUtcOffsetMinutes: z.number().min(-1080).max(1080),
    eventDate: dateSchema,
    lat: z.number().min(-90).max(90).nullable(),
    lng: z.number().min(-180).max(180).nullable(),
    placeLabel: z.string().nullable(),
    pinnedAt: z.number().nonnegative(),
    importKey: z.string().nullable(),
    createdAt: timeSchema,
    updatedAt: timeSchema,
    ...memoChildrenSchema.shape,
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null))

export type SettingsRecord = z.infer<typeof settingsRecordSchema>
export type TagRecord = z.infer<typeof tagRecordSchema>
export type BudgetRecord = z.infer<typeof budgetRecordSchema>
export type MoneyEntryRecord = z.infer<typeof moneyEntrySchema>
export type AttachmentRecord = z.infer<typeof attachmentSchema>
export type MemoChildren = z.infer<typeof memoChildrenSchema>
export type MemoRecord = z.infer<typeof memoRecordSchema>
