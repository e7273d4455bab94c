import { expect, type Page } from "@playwright/test"

import { defineScene } from "./scene"
import { pressButtons, pressControl } from "../preview"

const TITLES = ["First night in the new flat", "Ferry to the islands", "Grandma’s plum jam"]
const JOURNAL = JSON.stringify({
  entries: Array.from({ length: 1284 }, (_, index) => ({
    uuid: `ENTRY${index}`,
    creationDate: new Date(Date.UTC(2017, 2, 4 + index * 2, 18)).toISOString(),
    text: `# ${TITLES[index % TITLES.length]}`,
    tags: [`Topic ${index % 12}`],
    photos: index === 1 ? [{ md5: "7c1e40b2" }] : [],
  })),
})
const STATEMENT = `Everyday account

Date,Payee,Category,Amount,Balance
01/04/2027,Corner Bakery,Food,-12.50,987.50
02/04/2027,Northwind payroll,Salary,"3,200.00","4,187.50"
05/04/2027,City Transit monthly pass renewal at Harbour Street,Transport,-86.00,"4,101.50"
06/04/2027,Market Hall,Groceries,pending,
09/04/2027,Market Hall,Groceries,-54.20,"4,047.30"`

async function chooseFile(page: Page, buttonName: string, name: string, text: string) {
  const fileChooser = page.waitForEvent("filechooser")
  await pressControl(page, buttonName)
  await (await fileChooser).setFiles({ name, mimeType: "text/plain", buffer: Buffer.from(text) })
}

async function waitForText(page: Page, text: string) {
  await expect(page.getByText(text)).toBeVisible({ timeout: 60_000 })
}

defineScene("import notes", { dataset: "empty", isMain: true }, async (page, captureScreenshot) => {
  await pressButtons(page, "More", "Import")
  await captureScreenshot("import")
  await chooseFile(page, "Choose files", "Journal.json", JOURNAL)
  await waitForText(page, "Ready to import")
  await captureScreenshot("import-plan")
  await pressControl(page, "Import 1,284 memos")
  await waitForText(page, "1,284 memos imported")
  await captureScreenshot("import-result")
})

defineScene(
  "import amounts",
  { dataset: "empty", isMain: true },
  async (page, captureScreenshot) => {
    await pressButtons(page, "More", "Import")
    await chooseFile(page, "Choose files", "Statement.csv", STATEMENT)
    await waitForText(page, "Which day is")
    await captureScreenshot("import-csv-question")
    await pressControl(page, /^April 1, 2027/)
    await captureScreenshot("import-csv")
    await pressControl(page, /^Text encoding/)
    await captureScreenshot("import-csv-encoding")
    await pressControl(page, "Unicode (UTF-8)", "radio")
    await pressControl(page, "Continue")
    await waitForText(page, "Ready to import")
    await captureScreenshot("import-csv-plan")
  },
)

defineScene("import progress", { dataset: "empty" }, async (page, captureScreenshot) => {
  await pressButtons(page, "More", "Import")
  await chooseFile(page, "Choose files", "Journal.json", JOURNAL)
  await waitForText(page, "Ready to import")
  // A read that never resolves holds the job at its second batch.
  await page.evaluate(() => {
    const matchRequest = Reflect.get(Cache.prototype, "match")
    Cache.prototype.match = function (request) {
      const isSecondBatch = new Request(request).url.endsWith("1.json")
      return isSecondBatch ? new Promise(() => undefined) : matchRequest.call(this, request)
    }
  })
  await pressControl(page, "Import 1,284 memos")
  await waitForText(page, "1,000 of 1,284")
  await captureScreenshot("import-progress")
})

defineScene("import after two refusals", { dataset: "empty" }, async (page, captureScreenshot) => {
  await pressButtons(page, "More", "Import")
  await chooseFile(page, "Choose files", "Export.zip", "not an archive")
  await waitForText(page, "This file is damaged")
  await captureScreenshot("import-error")
  await chooseFile(page, "Choose files", "Budget.xlsx", "cells")
  await waitForText(page, "Nothing to import")
  await captureScreenshot("import-nothing")
  await chooseFile(page, "Choose other files", "Plum jam.md", "Two kilos of plums")
  await pressControl(page, "Import 1 memo")
  await waitForText(page, "1 memo imported")
  await captureScreenshot("import-complete")
})
