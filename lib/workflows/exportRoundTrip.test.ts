import * as fc from "fast-check"
import { describe, expect, it } from "vitest"

import { DIRECTIONS } from "@/lib/database/schema"
import { createEventTime } from "@/lib/dates/eventTime"
import { exportAmountsCsv } from "@/lib/export/csvExport"
import { exportMarkdown } from "@/lib/export/markdownExport"
import { getFileName } from "@/lib/files/uris"
import { EMPTY_FILTER } from "@/lib/filter/memoFilter"
import { insertAttachment } from "@/test/attachmentBuilders"
import { insertMemo, type MemoOptions } from "@/test/builders"
import { createTestDatabase } from "@/test/database"
import { GERMANY_LOCALE, US_LOCALE } from "@/test/fakes/coreServices"
import { createImportLibrary } from "@/test/importFixtures"
import { importDocuments, readImportedMemos } from "@/test/importing"
import { createTestJob } from "@/test/jobs"

type Library = Awaited<ReturnType<typeof createImportLibrary>>
type Memos = Awaited<ReturnType<typeof readImportedMemos>>

const PROPERTY_OPTIONS = { seed: 7, numRuns: 12 }
const FRAGMENTS = [
  "plum",
  "食費",
  "🍲",
  "it’s",
  '"',
  ",",
  ";",
  "=1+1",
  "'@",
  "-",
  "#",
  "a/b",
  "1.10",
  "null",
  "2027-01-02",
  "x   y",
]

const fragment = fc.constantFrom(...FRAGMENTS)
const line = fc.string({ unit: fragment, maxLength: 3 })
const eventTime = fc
  .tuple(fc.integer({ min: 0, max: 2e12 }), fc.constantFrom(-480, 0, 330, 540))
  .map(([time, offset]) => createEventTime(time, offset))

const amount = fc.record({
  direction: fc.constantFrom(...DIRECTIONS),
  amountMinor: fc.integer({ min: 1, max: 999_999_999_999 }),
  currency: fc.constantFrom("USD", "JPY", "KWD"),
  category: line,
  note: line,
  customDate: fc.option(eventTime.map(time => time.eventDate)),
})

const memoList = fc.array(
  fc.record({
    title: line,
    content: fc.string({
      unit: fc.oneof(fragment, fc.constantFrom("\n", " ", "---\n", "![](a.png)")),
    }),
    eventTime,
    tagPaths: fc.array(fragment, { maxLength: 3 }),
    entries: fc.array(amount, { minLength: 1, maxLength: 3 }),
  }),
  { minLength: 1, maxLength: 6 },
)

async function createLibrary(memos: MemoOptions[]) {
  const library = await createImportLibrary()
  for (const memo of memos) await insertMemo(library.database, memo)
  return library
}

async function exportAndImport(
  { database, services }: Library,
  exportFile: typeof exportMarkdown | typeof exportAmountsCsv,
  targetDatabase?: Library["database"],
) {
  const { uri, mime } = await exportFile(database, services, EMPTY_FILTER, createTestJob())
  const destination = targetDatabase ?? (await createTestDatabase())
  await importDocuments(destination, services, [
    { uri, mime, fileName: getFileName(uri), byteCount: null },
  ])
  return readImportedMemos(destination)
}

function describeMemos(memos: Memos) {
  return memos
    .map(memo =>
      JSON.stringify([
        memo.title,
        memo.content,
        memo.eventAt,
        memo.eventUtcOffsetMinutes,
        memo.tags,
      ]),
    )
    .sort()
}

function describeEntries(memos: Memos) {
  return memos
    .flatMap(({ title, tags, moneyEntries }) =>
      moneyEntries.map(({ key, id, memoKey, hasCustomDate, ...fields }) =>
        JSON.stringify([title, tags, fields]),
      ),
    )
    .sort()
}

describe("a Markdown export", () => {
  it("imports back to the same text, times, tags and amounts", async () => {
    const property = fc.asyncProperty(memoList, async memos => {
      const library = await createLibrary(memos)
      const originals = await readImportedMemos(library.database)

      const copies = await exportAndImport(library, exportMarkdown)

      expect(describeMemos(copies)).toEqual(describeMemos(originals))
      expect(describeEntries(copies)).toEqual(describeEntries(originals))
    })
    await fc.assert(property, PROPERTY_OPTIONS)
  })

  it("imports back with attachments and without their links", async () => {
    const library = await createLibrary([])
    const memo = await insertMemo(library.database, { content: "Tickets\n", lat: 35, lng: 135.7 })
    await insertAttachment(library.database, library.services.fileStore, {
      memoKey: memo.key,
      kind: "pdf",
    })

    expect(await exportAndImport(library, exportMarkdown)).toMatchObject([
      {
        content: "Tickets\n",
        lat: 35,
        lng: 135.7,
        attachments: [{ kind: "pdf", status: "ready" }],
      },
    ])
  })

  it("adds nothing to the library that it came from", async () => {
    const library = await createLibrary([{ title: "Original" }])

    expect(await exportAndImport(library, exportMarkdown, library.database)).toHaveLength(1)
  })
})

describe("a CSV export", () => {
  it.each([US_LOCALE, GERMANY_LOCALE])(
    "from $regionCode imports back to the same amounts",
    async deviceLocale => {
      const property = fc.asyncProperty(memoList, async memos => {
        const library = await createLibrary(memos)
        library.services.getDeviceLocale.mockReturnValue(deviceLocale)

        const copies = await exportAndImport(library, exportAmountsCsv)

        expect(describeEntries(copies)).toEqual(
          describeEntries(await readImportedMemos(library.database)),
        )
      })
      await fc.assert(property, PROPERTY_OPTIONS)
    },
  )

  it("adds nothing to the library that it came from", async () => {
    const library = await createLibrary([{ entries: [{}, {}] }])

    expect(await exportAndImport(library, exportAmountsCsv, library.database)).toHaveLength(1)
  })

  it("of income alone imports back as income", async () => {
    const library = await createLibrary([{ entries: [{ direction: "income", amountMinor: 500 }] }])

    expect(await exportAndImport(library, exportAmountsCsv)).toMatchObject([
      { moneyEntries: [{ direction: "income" }] },
    ])
  })
})
