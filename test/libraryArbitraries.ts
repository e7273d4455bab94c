import { randomUUID } from "node:crypto"

import { eq } from "drizzle-orm"
import * as fc from "fast-check"

import { createFilePath, createPosterPath } from "@/lib/attachments/attachmentPaths"
import { insertRows } from "@/lib/database/insertRows"
import * as schema from "@/lib/database/schema"
import { createEventTime } from "@/lib/dates/eventTime"
import { reindexMemos } from "@/lib/search/searchIndex"
import { updateSettings } from "@/lib/settings/settingsRepository"
import { cleanName, normalizeName } from "@/lib/text/names"

import type { TestDevice } from "./backupBuilders"
import { insertMemo } from "./builders"

const SPECIAL_TEXTS = ["\n", "\r\n", "\u2028", "\ufeff", '"', "'", "\\", "東京", "👩‍👩‍👧", "e\u0301"]

function createTextArbitrary(maxLength: number) {
  const unit = fc.oneof(
    fc.constantFrom(...SPECIAL_TEXTS),
    fc.string({ unit: "grapheme-composite", minLength: 1, maxLength: 3 }),
  )
  return fc.string({ unit, maxLength })
}

function createListArbitrary<Item>(item: fc.Arbitrary<Item>) {
  return fc.array(item, { maxLength: 3 })
}

function createRealArbitrary(limit: number) {
  return fc.double({ min: -limit, max: limit, noNaN: true })
}

const text = createTextArbitrary(30)
const name = createTextArbitrary(5).map(value => cleanName(`n${value.replaceAll("/", "")}`))
const time = fc.integer({ min: -3e12, max: 4e12 })
const date = time.map(value => new Date(value).toISOString().slice(0, 10))
const utcOffset = fc.integer({ min: -720, max: 840 })
const currency = fc.constantFrom("USD", "JPY", "KWD")
const amountMinor = fc.integer({ min: 1, max: schema.MAX_AMOUNT_MINOR })
const fraction = fc.double({ min: 0, max: 1, noNaN: true })
const recurrenceFields = {
  repeat: fc.constantFrom(...schema.REPEATS),
  startDate: date,
  weekdays: fc.option(fc.uniqueArray(fc.nat(6))),
}

const attachment = fc.record({
  data: fc.uint8Array(),
  posterData: fc.option(fc.uint8Array()),
  kind: fc.constantFrom(...schema.ATTACHMENT_KINDS),
  fileName: fc.option(text),
  mime: text,
  width: fc.option(fc.nat()),
  height: fc.option(fc.nat()),
  durationMs: fc.option(fc.nat()),
  sortIndex: fc.nat(9),
  createdAt: time,
  recognizedLines: fc.option(
    createListArbitrary(
      fc.record({
        text,
        box: fc.record({ x: fraction, y: fraction, width: fraction, height: fraction }),
      }),
    ),
  ),
  capturedAt: fc.option(date.map(value => `${value}T08:30:00`)),
  capturedUtcOffsetMinutes: fc.option(utcOffset),
  capturedLat: fc.option(createRealArbitrary(90)),
  capturedLng: fc.option(createRealArbitrary(180)),
})

const memo = fc.record({
  fields: fc.record({
    template: fc.constantFrom(...schema.TEMPLATES),
    title: text,
    content: text,
    eventTime: fc.tuple(time, utcOffset).map(values => createEventTime(...values)),
    placeLabel: fc.option(text),
    isPinned: fc.boolean(),
    tagPaths: createListArbitrary(
      fc.array(name, { minLength: 1, maxLength: 5 }).map(path => path.join("/")),
    ),
    entries: createListArbitrary(
      fc.record({
        direction: fc.constantFrom(...schema.DIRECTIONS),
        amountMinor,
        currency,
        category: name,
        note: text,
        customDate: fc.option(date),
      }),
    ),
  }),
  coordinates: fc.option(
    fc.record({ lat: createRealArbitrary(90), lng: createRealArbitrary(180) }),
  ),
  isImported: fc.boolean(),
  attachments: createListArbitrary(attachment),
  schedules: createListArbitrary(
    fc.record({
      ...recurrenceFields,
      fireAt: time,
      minuteOfDay: fc.nat(1439),
      enabled: fc.boolean(),
      lastDoneOn: fc.option(date),
    }),
  ),
  completions: createListArbitrary(fc.record({ doneOn: date })),
  snapshots: createListArbitrary(
    fc.record({ replacedOn: date, recurrences: createListArbitrary(fc.record(recurrenceFields)) }),
  ),
  revisions: createListArbitrary(fc.record({ createdAt: time, content: text })),
})

export const libraryArbitrary = fc.record({
  memos: fc.array(memo, { maxLength: 6 }),
  budgets: createListArbitrary(
    fc.record({ category: fc.option(name), currency, limitMinor: amountMinor }),
  ),
  settings: fc.record({
    currency,
    weekStart: fc.nat(6),
    defaultTemplate: fc.constantFrom(...schema.TEMPLATES),
    theme: fc.constantFrom(...schema.THEMES),
    language: fc.constantFrom(null, "en"),
  }),
})

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never

async function insertRandomMemo(device: TestDevice, values: ValueOf<typeof memo>) {
  const { database, fileStore } = device
  device.clock.advanceTime(1)
  const { key: memoKey } = await insertMemo(database, { ...values.fields, ...values.coordinates })
  const importKey = values.isImported ? randomUUID() : null
  await database.update(schema.memos).set({ importKey }).where(eq(schema.memos.key, memoKey))

  const options = { skipsConflicts: true }
  const addKeys = <Row>(rows: Row[]) =>
    rows.map(row => ({ ...row, memoKey, id: randomUUID(), notificationIds: [] }))
  await insertRows(database, schema.schedules, addKeys(values.schedules))
  await insertRows(database, schema.cycleCompletions, addKeys(values.completions), options)
  await insertRows(database, schema.recurrenceSnapshots, addKeys(values.snapshots), options)
  await insertRows(database, schema.contentRevisions, addKeys(values.revisions))
  for (const { data, posterData, ...row } of addKeys(values.attachments)) {
    const fileUri = createFilePath(row.id, "bin")
    const posterUri = posterData && createPosterPath(row.id)
    await fileStore.writeFile(fileStore.documentDirectory + fileUri, data)
    if (posterData) await fileStore.writeFile(fileStore.documentDirectory + posterUri, posterData)
    await database
      .insert(schema.attachments)
      .values({ ...row, status: "ready", fileUri, posterUri, bytes: data.length })
  }
  await reindexMemos(database, [memoKey])
}

export async function insertRandomLibrary(
  device: TestDevice,
  library: ValueOf<typeof libraryArbitrary>,
) {
  const budgetRows = library.budgets.map(budget => ({
    ...budget,
    id: randomUUID(),
    normalizedCategory: budget.category && normalizeName(budget.category),
  }))
  await updateSettings(device.database, library.settings)
  await insertRows(device.database, schema.budgets, budgetRows, { skipsConflicts: true })
  for (const values of library.memos) await insertRandomMemo(device, values)
}
