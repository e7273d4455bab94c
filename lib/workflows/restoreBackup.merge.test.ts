import { eq } from "drizzle-orm"
import * as fc from "fast-check"
import { expect, it } from "vitest"

import { budgets, cycleCompletions, memos, moneyEntries, schedules } from "@/lib/database/schema"
import { createEventTime } from "@/lib/dates/eventTime"
import { setMemoEventTime, touchMemos, updateMemoText } from "@/lib/memos/memoRepository"
import { saveMoneyEntry } from "@/lib/money/moneyEntryRepository"
import { MAX_REVISION_COUNT, saveRevision } from "@/lib/revisions/revisionRepository"
import { insertDefaultCycleSchedule } from "@/lib/schedules/scheduleRepository"
import { getSettings, updateSettings } from "@/lib/settings/settingsRepository"
import { renameTag } from "@/lib/tags/tagRepository"
import { FILE_HEADERS, insertAttachment, writeSourceFile } from "@/test/attachmentBuilders"
import {
  backUpDevice,
  captureLibraryState,
  createTestDevice,
  readMemos,
  restoreDevice,
  type TestDevice,
} from "@/test/backupBuilders"
import {
  buildMoneyEntry,
  insertMemo,
  insertTag,
  listTagPaths,
  listTitles,
  type MemoOptions,
} from "@/test/builders"
import { importDocuments } from "@/test/importing"
import { insertRandomLibrary, libraryArbitrary } from "@/test/libraryArbitraries"
import { createNodeImportServices } from "@/test/node/mediaProcessing"
import { readVocabulary } from "@/test/vocabulary"

/** The key of the first memo on each device. */
const memoKey = 1

async function createDevicePair(sharedMemo?: MemoOptions) {
  const source = await createTestDevice()
  const target = await createTestDevice()
  const mergeIntoTarget = async () => restoreDevice(target, await backUpDevice(source))
  if (sharedMemo) {
    await insertMemo(source.database, sharedMemo)
    await mergeIntoTarget()
  }
  return { source, target, mergeIntoTarget }
}

function editMemo(device: TestDevice, date: string, text: string) {
  device.clock.setTime(date)
  return updateMemoText(device.database, memoKey, { title: text, content: `${text} text` })
}

it.each([
  { sourceDate: "2027-05-02", newer: "backup", older: "phone" },
  { sourceDate: "2027-04-30", newer: "phone", older: "backup" },
  { sourceDate: "2027-05-01", newer: "phone", older: "backup" },
])(
  "keeps the $newer's fields and the other Content as a revision (backup of $sourceDate)",
  async ({ sourceDate, newer, older }) => {
    const { source, target, mergeIntoTarget } = await createDevicePair({})
    await editMemo(target, "2027-05-01", "phone")
    await editMemo(source, sourceDate, "backup")

    expect(await mergeIntoTarget()).toEqual({ addedCount: 0, updatedCount: 1 })

    expect(await readMemos(target)).toMatchObject([
      { content: `${newer} text`, contentRevisions: [{ content: `${older} text` }] },
    ])
    expect(await listTitles(target.database, { query: newer })).toEqual([newer])
  },
)

it("displaces no revision of a memo whose history is full", async () => {
  const { source, target, mergeIntoTarget } = await createDevicePair({ content: "original" })
  for (let index = 0; index < MAX_REVISION_COUNT; index += 1) {
    await saveRevision(target.database, { memoKey, content: `version ${index}` })
  }
  await editMemo(source, "2027-05-02", "backup")

  await mergeIntoTarget()

  expect((await readMemos(target))[0]?.contentRevisions).toHaveLength(MAX_REVISION_COUNT + 1)
})

it("unites amounts, attachments, schedules and completions", async () => {
  const { source, target, mergeIntoTarget } = await createDevicePair({ entries: [{}] })
  for (const [index, { database, fileStore }] of [source, target].entries()) {
    await saveMoneyEntry(database, { memoKey, fields: buildMoneyEntry() })
    await insertAttachment(database, fileStore, { memoKey, kind: "pdf" })
    await insertDefaultCycleSchedule(database, memoKey, "2027-04-01")
    await database.insert(cycleCompletions).values({ memoKey, doneOn: `2027-04-1${index}` })
  }

  await mergeIntoTarget()

  expect(await readMemos(target)).toMatchObject([
    {
      moneyEntries: { length: 3 },
      attachments: { length: 2 },
      cycleCompletions: { length: 2 },
      schedules: [{ lastDoneOn: "2027-04-11" }, { lastDoneOn: "2027-04-11" }],
    },
  ])
})

it.each([
  { sourceDate: "2027-05-02", expectedAmountMinor: 250 },
  { sourceDate: "2027-01-01", expectedAmountMinor: 100 },
])("takes an edited amount from the newer memo (backup of $sourceDate)", async testCase => {
  const { source, target, mergeIntoTarget } = await createDevicePair({
    entries: [{ amountMinor: 100 }],
  })
  await source.database.update(moneyEntries).set({ amountMinor: 250 })
  await editMemo(source, testCase.sourceDate, "backup")

  await mergeIntoTarget()

  expect(await readMemos(target)).toMatchObject([
    { moneyEntries: [{ amountMinor: testCase.expectedAmountMinor }] },
  ])
})

it("moves an amount without a date of its own to the merged memo's day", async () => {
  const { source, target, mergeIntoTarget } = await createDevicePair({})
  await saveMoneyEntry(target.database, { memoKey, fields: buildMoneyEntry() })
  const eventTime = createEventTime(Date.parse("2026-12-24T12:00"))
  await setMemoEventTime(source.database, { memoKey, eventTime })

  await mergeIntoTarget()

  expect(await readMemos(target)).toMatchObject([{ moneyEntries: [{ occurredOn: "2026-12-24" }] }])
})

it("keeps the phone's notification ids when it overwrites a schedule", async () => {
  const { source, target, mergeIntoTarget } = await createDevicePair({})
  await insertDefaultCycleSchedule(source.database, memoKey, "2027-04-01")
  await mergeIntoTarget()
  await target.database.update(schedules).set({ notificationIds: ["pending"] })
  await source.database.update(schedules).set({ enabled: false })
  await touchMemos(source.database, [memoKey])

  await mergeIntoTarget()

  expect(await readMemos(target)).toMatchObject([
    { schedules: [{ enabled: false, notificationIds: ["pending"] }] },
  ])
})

it("merges tags by path, regardless of case", async () => {
  const { source, target, mergeIntoTarget } = await createDevicePair()
  await insertMemo(source.database, { title: "Kyoto", tagPaths: ["travel/JAPAN/Kyoto", "Japan"] })
  const japan = await insertTag(target.database, "Travel/Japan")

  await mergeIntoTarget()

  const expectedPaths = ["Travel", "Travel/Japan", "Travel/Japan/Kyoto", "Japan"]
  expect(await listTagPaths(target.database)).toEqual(expectedPaths)
  expect(await listTitles(target.database, { tagIds: [japan.id] })).toEqual(["Kyoto"])
})

it("keeps both names of a tag that was renamed after the backup", async () => {
  const { target, mergeIntoTarget } = await createDevicePair({ tagPaths: ["Work"] })
  const tag = await insertTag(target.database, "Work")
  await renameTag(target.database, { tagId: tag.id, name: "Office" })

  await mergeIntoTarget()

  expect(await listTagPaths(target.database)).toEqual(["Office", "Work"])
})

it("does not double an item that both libraries imported", async () => {
  const { source, target, mergeIntoTarget } = await createDevicePair()
  for (const { database, fileStore } of [source, target]) {
    await insertMemo(database, { title: "Fare", entries: [{ amountMinor: 275 }] })
    await insertAttachment(database, fileStore, { memoKey, kind: "pdf" })
    await database.update(memos).set({ importKey: "csv:1" })
  }
  const expectedState = await captureLibraryState(target)

  await mergeIntoTarget()

  expect(await captureLibraryState(target)).toEqual(expectedState)
})

it.each(["Text", "![](a.pdf)"])(
  "prefers an edited import of %s to a later, unedited one",
  async text => {
    const { source, target, mergeIntoTarget } = await createDevicePair()
    target.clock.setTime("2027-06-01")
    for (const device of [source, target]) {
      const documents = [
        await writeSourceFile(device.fileStore, "2020-01-15.md", text),
        await writeSourceFile(device.fileStore, "a.pdf", FILE_HEADERS.pdf),
      ]
      const services = { ...device, ...createNodeImportServices(device.fileStore) }
      await importDocuments(device.database, services, documents)
    }
    await editMemo(source, "2027-05-01", "Edited")

    await mergeIntoTarget()

    expect(await listTitles(target.database)).toEqual(["Edited"])
  },
)

it("keeps the settings and budgets of a library in use", async () => {
  const { source, target, mergeIntoTarget } = await createDevicePair({})
  await updateSettings(source.database, { currency: "JPY" })
  await source.database.insert(budgets).values({ id: "a", currency: "USD", limitMinor: 1 })
  await target.database.insert(budgets).values({ id: "b", currency: "USD", limitMinor: 2 })

  await mergeIntoTarget()

  expect((await getSettings(target.database)).currency).toBe("USD")
  expect(await target.database.select().from(budgets)).toMatchObject([{ limitMinor: 2 }])
})

it.each([
  [
    "a deleted memo",
    ({ database }: TestDevice) => database.delete(memos).where(eq(memos.key, memoKey)),
  ],
  [
    "a lost file",
    ({ fileStore }: TestDevice) => fileStore.deleteEntry(fileStore.documentDirectory),
  ],
])("brings back %s", async (_description, deleteData) => {
  const device = await createTestDevice()
  await insertMemo(device.database)
  await insertAttachment(device.database, device.fileStore, { memoKey, kind: "pdf" })
  const uri = await backUpDevice(device)
  const expectedState = await captureLibraryState(device)
  await deleteData(device)

  await restoreDevice(device, uri)

  expect(await captureLibraryState(device)).toEqual(expectedState)
})

it("changes nothing when any backup is restored twice into a diverged library", async () => {
  const property = fc.asyncProperty(
    libraryArbitrary,
    libraryArbitrary,
    fc.boolean(),
    async (sourceLibrary, targetLibrary, isSourceNewer) => {
      const { source, target } = await createDevicePair({ entries: [{}] })
      await insertRandomLibrary(source, sourceLibrary)
      await insertRandomLibrary(target, targetLibrary)
      await editMemo(target, "2027-05-01", "phone")
      await editMemo(source, isSourceNewer ? "2027-05-02" : "2027-04-30", "backup")
      const uri = await backUpDevice(source)
      await restoreDevice(target, uri)
      const expectedState = await captureLibraryState(target)

      expect(await restoreDevice(target, uri)).toEqual({ addedCount: 0, updatedCount: 0 })
      expect(await captureLibraryState(target)).toEqual(expectedState)
    },
  )
  await fc.assert(property, { seed: 11, numRuns: 8 })
})

it("replaces the vocabulary of a memo that the backup overwrites", async () => {
  const { source, target, mergeIntoTarget } = await createDevicePair({})
  await editMemo(target, "2027-05-01", "phone")
  await editMemo(source, "2027-05-02", "backup")

  await mergeIntoTarget()

  expect(Object.fromEntries(await readVocabulary(target.database))).toEqual({ backup: 2, text: 1 })
})
