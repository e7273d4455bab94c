import Papa from "papaparse"
import { expect, it } from "vitest"

import { insertRows } from "@/lib/database/insertRows"
import { moneyEntries } from "@/lib/database/schema"
import { EMPTY_FILTER, type MemoFilter } from "@/lib/filter/memoFilter"
import { createTestDevice, readTextFile, type TestDevice } from "@/test/backupBuilders"
import { buildMoneyEntry, insertMemo } from "@/test/builders"
import { GERMANY_LOCALE } from "@/test/fakes/coreServices"
import { createTestJob } from "@/test/jobs"

import { exportAmountsCsv } from "./csvExport"

async function exportText(device: TestDevice, changes: Partial<MemoFilter> = {}) {
  const filter = { ...EMPTY_FILTER, ...changes }
  return readTextFile(
    (await exportAmountsCsv(device.database, device, filter, createTestJob())).uri,
  )
}

async function exportRows(device: TestDevice, filter?: Partial<MemoFilter>) {
  const text = await exportText(device, filter)
  return Papa.parse<Record<string, string>>(text, { header: true, skipEmptyLines: true }).data
}

it("writes UTF-8 with a byte order mark, and keeps a formula in a note as text", async () => {
  const device = await createTestDevice()
  await insertMemo(device.database, {
    title: 'Lunch, "large"',
    localTime: "2027-04-01T12:00",
    tagPaths: ["Travel/Japan"],
    entries: [{ amountMinor: 1840, currency: "JPY", category: "食費", note: "=1+1" }],
  })
  const [entry] = await device.database.select().from(moneyEntries)

  expect(await exportText(device)).toBe(
    "\ufeffDate,Amount,Currency,Category,Description,Note,Tags,ID\r\n" +
      `2027-04-01,-1840,JPY,食費,"Lunch, ""large""",'=1+1,Travel/Japan,${entry?.id}\r\n`,
  )
})

it.each(["=A1", "+1", "-1", "@SUM(A1)", "＝A1"])("escapes %s in every text column", async text => {
  const device = await createTestDevice()
  const entries = [{ category: text, note: text }]
  await insertMemo(device.database, { title: text, tagPaths: [text], entries })

  const escaped = `'${text}`
  expect(await exportRows(device)).toMatchObject([
    { Amount: "-10.00", Category: escaped, Description: escaped, Note: escaped, Tags: escaped },
  ])
})

it("uses semicolons and decimal commas where the region does", async () => {
  const device = await createTestDevice()
  device.getDeviceLocale.mockReturnValue(GERMANY_LOCALE)
  await insertMemo(device.database, {
    entries: [{ direction: "income", amountMinor: 1_234_567, currency: "KWD" }],
  })

  expect(await exportText(device)).toContain(";1234,567;KWD;")
})

it("applies the filter's date range to the day of the amount", async () => {
  const device = await createTestDevice()
  const entries = [{}, { customDate: "2026-12-31" }]
  await insertMemo(device.database, { title: "Hotel", entries })
  await insertMemo(device.database, { title: "Rent", entries })

  const dateRange = { startDate: "2026-01-01", endDate: "2026-12-31" }
  expect(await exportRows(device, { query: "hotel", dateRange })).toMatchObject([
    { Date: "2026-12-31", Description: "Hotel" },
  ])
})

it("writes each amount once, oldest first, across batches", async () => {
  const device = await createTestDevice()
  const memo = await insertMemo(device.database)
  const entries = Array.from({ length: 4500 }, (_, index) => ({
    ...buildMoneyEntry({ note: String(index) }),
    id: String(index),
    memoKey: memo.key,
    normalizedCategory: "",
    occurredOn: `2027-01-0${3 - (index % 3)}`,
    hasCustomDate: true,
  }))
  await insertRows(device.database, moneyEntries, entries)

  const rows = await exportRows(device)

  entries.sort((left, right) => left.occurredOn.localeCompare(right.occurredOn))
  expect(rows.map(row => row.Note)).toEqual(entries.map(entry => entry.note))
})
