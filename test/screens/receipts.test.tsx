import { waitFor } from "@testing-library/react-native"
import { expect, it, vi } from "vitest"

import type { Database } from "@/lib/database/database"
import { moneyEntries } from "@/lib/database/schema"

import { createImageBytes, insertAttachment, writeSourceFile } from "../attachmentBuilders"
import { insertMemo, type MemoOptions } from "../builders"
import { createFakeServices } from "../fakes/services"
import { expectText, findControl, findField, pressButtons, pressControl } from "../interactions"
import { buildPageLines } from "../recognizedLines"
import { renderApp } from "../renderApp"

const RECEIPT_LINES = buildPageLines([
  ["Bäckerei Sonne"],
  ["12.04.2027 08:15"],
  ["Summe EUR", "9,00"],
  ["Rabatt", "-1,50"],
  ["Zu zahlen EUR", "7,50"],
])

async function scanReceipt({
  memos = [] as MemoOptions[],
  recognizeText = async () => RECEIPT_LINES,
} = {}) {
  const services = createFakeServices()
  const photo = await writeSourceFile(
    services.fileStore,
    "IMG_1.jpg",
    await createImageBytes(60, 80),
  )
  services.mediaPicker.captureWithCamera.mockResolvedValue([photo])
  services.textRecognizer.recognizeText.mockImplementation(recognizeText)
  const { database } = await renderApp({ services, memos })
  await pressButtons("New memo", "Receipt", "Take photo")
  return database
}

async function expectLastEntry(database: Database, expected: object) {
  await waitFor(async () =>
    expect((await database.select().from(moneyEntries)).at(-1)).toMatchObject(expected),
  )
}

it("stores the total, date and currency after one confirming tap", async () => {
  const database = await scanReceipt()

  await pressControl("Add expense")

  await expectLastEntry(database, { amountMinor: 750, currency: "EUR", occurredOn: "2027-04-12" })
})

it("titles the memo with the merchant", async () => {
  await scanReceipt()

  await pressControl("Add expense")

  expect(await findField("Title")).toHaveDisplayValue("Bäckerei Sonne")
})

it("keeps the photo and stores no amount without the confirmation", async () => {
  const database = await scanReceipt()
  await expectText("€7.50")

  await pressControl("Close")

  expect(await findControl("Photo, 1 of 1")).toBeOnTheScreen()
  expect(await database.$count(moneyEntries)).toBe(0)
})

it("takes another likely total from its chip", async () => {
  const database = await scanReceipt()

  await pressButtons("€9.00", "Add expense")

  await expectLastEntry(database, { amountMinor: 900 })
})

it("starts with the category last used for the merchant", async () => {
  const memos = ["Groceries", "Breakfast"].map(category => ({
    title: "Bäckerei Sonne",
    entries: [{ category }],
  }))
  const database = await scanReceipt({ memos })

  await pressControl("Add expense")

  await expectLastEntry(database, { amountMinor: 750, category: "Breakfast" })
})

it("opens the sheet empty and says so when no total is found", async () => {
  await scanReceipt({ recognizeText: async () => buildPageLines([["Mind the gap"]]) })

  await expectText(/^No total was found/)
  await expectText("$0")
})

it("accepts a typed amount after recognition fails", async () => {
  vi.spyOn(console, "warn").mockReturnValue()
  const database = await scanReceipt({
    recognizeText: () => Promise.reject(new Error("injected failure")),
  })

  await pressButtons("4", "Add expense")

  await expectLastEntry(database, { amountMinor: 400 })
})

it("adds an image in the viewer as an expense with the merchant as its note", async () => {
  const { database } = await renderApp({
    seedDatabase: async (database, { fileStore }) => {
      const memo = await insertMemo(database, { title: "Berlin" })
      await insertAttachment(database, fileStore, {
        memoKey: memo.key,
        recognizedLines: RECEIPT_LINES,
      })
    },
  })

  await pressButtons(/^Berlin/, "Photo, 1 of 1", "Add as expense", "Add expense")

  await expectLastEntry(database, { amountMinor: 750, note: "Bäckerei Sonne" })
})
