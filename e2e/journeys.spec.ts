// Each test follows a new user from an empty library to a result.
import { readFile } from "node:fs/promises"

import { expect, test, type Page } from "@playwright/test"

import { PAGE_DIMENSIONS } from "@/lib/pdf/pageSizes"

import { createImageFile, pickFiles } from "./attachmentFiles"
import { fillField, getControl, openPreview, pressButtons, pressControl } from "./preview"
import { printHtml } from "./printedPdf"

/** Returns to the app at noon on `date`. */
async function setDate(page: Page, date: string) {
  await page.clock.setSystemTime(`${date}T12:00:00-07:00`)
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")))
}

async function addExpense(page: Page, amount: string, category: string) {
  await pressButtons(page, "New memo", /^Income\/Expense/, ...Array.from(amount))
  await pressControl(page, category, "radio")
  await pressButtons(page, "Add expense", "Back")
}

async function scanReceipt(page: Page) {
  await pressButtons(page, "New memo", "Receipt")
  await pickFiles(page, "Choose a photo", await createImageFile(page, 600, 800, "jpeg"))
}

test.beforeEach(async ({ page }) => {
  test.slow()
  await page.emulateMedia({ reducedMotion: "reduce" })
  await page.clock.setSystemTime("2027-04-01T12:00:00-07:00")
  await openPreview(page, "empty")
})

test("totals a two-week trip with receipts in two currencies", async ({ page }) => {
  await setDate(page, "2027-04-13")
  await scanReceipt(page)
  await pressButtons(page, "Add expense", "Back")

  await setDate(page, "2027-04-26")
  await scanReceipt(page)
  // The preview reads every photo as the same dollar receipt, so this one is corrected.
  await pressControl(page, "Currency, USD")
  await fillField(page, "Search currencies", "yen")
  await pressControl(page, /^JPY/, "radio")
  await pressButtons(page, ...Array.from("2400"), "Add expense", "Back")

  await pressButtons(page, "Select", "Select all", "Tags")
  await fillField(page, "Find or create a tag", "Travel/Japan")
  await pressButtons(page, "Create “Travel › Japan”", "Done", "Close")
  await addExpense(page, "900", "Home")

  await pressButtons(page, "Money", "Filter")
  await pressControl(page, /^Travel/, "checkbox")
  await pressControl(page, "Show 2 memos")

  await expect(getControl(page, "Total for this filter", "group")).toContainText(
    /−\$18\.80.*−¥2,400/,
  )
})

test("finds a day of a month of diary by date and by word", async ({ page }) => {
  for (const day of ["01", "08", "15", "22", "30"]) {
    await setDate(page, `2027-04-${day}`)
    await pressButtons(page, "New memo", /^Diary/)
    await fillField(page, "Content", day === "15" ? "A heron by the weir." : "Rain again.")
    await pressControl(page, "Back")
  }

  await pressControl(page, "Calendar", "radio")
  await page.getByLabel(/April 15, 1 memo$/).click()
  await expect(getControl(page, /^April 15, 2027 A heron/)).toBeVisible()

  await pressControl(page, "Search")
  await fillField(page, "Search", "heron")
  await expect(getControl(page, /^April \d+, 2027/)).toHaveText([/^April 15/])
})

test("traces an exceeded budget to a mistyped amount and corrects it", async ({ page }) => {
  await addExpense(page, "30", "Groceries")
  await addExpense(page, "450", "Food")
  await pressButtons(page, "Money", /^Set a budget/, "2", "0", "0", "Save")
  await expect(getControl(page, /^All spending, \$280\.00 over/)).toBeVisible()

  await pressButtons(page, /^Food, \d+%/, /−\$450\.00/)
  await expect(getControl(page, "Content", "textbox")).toBeVisible()
  await pressButtons(page, /−\$450\.00/, "4", "5", "Save", "Back", "Back")

  await expect(getControl(page, /^All spending, \$125\.00 left/)).toBeVisible()
})

test("keeps a streak for the one of three habits that is done every day", async ({ page }) => {
  await pressControl(page, "Habits")
  for (const title of ["Stretch", "Read", "Floss"]) {
    await pressControl(page, "New habit")
    await fillField(page, "Title", title)
    await pressControl(page, "Back")
  }

  await pressButtons(page, "Mark done: Stretch", "Mark done: Read")
  await setDate(page, "2027-04-02")
  await pressControl(page, "Mark done: Read")
  await expect(page.getByText("1 of 3 done")).toBeVisible()
  await setDate(page, "2027-04-03")

  await expect(getControl(page, /^Stretch, Daily, 8:00\sAM$/)).toBeVisible()
  await expect(getControl(page, /^Read, .*2 days in a row/)).toBeVisible()
})

test("shares a typed recipe with its photo as a PDF", async ({ page, context }) => {
  await pressButtons(page, "New memo", /^General/)
  await fillField(page, "Title", "Pancakes")
  await fillField(page, "Content", "2 eggs & ½ l milk\n\nRest the batter.")
  await pickFiles(page, "Add photos or videos", await createImageFile(page, 1200, 600, "jpeg"))
  await expect(getControl(page, "Photo, 1 of 1")).toBeVisible()

  const download = page.waitForEvent("download")
  await pressButtons(page, "Memo options", "Make a PDF", "Create and share")

  const html = await readFile(await (await download).path(), "utf8")
  const pages = await printHtml(await context.newPage(), html, PAGE_DIMENSIONS.letter)
  expect(pages).toHaveLength(1)
  expect(pages[0]?.text).toMatch(/^Pancakes\n.*\n2 eggs & .+ l milk\nRest the batter\./)
  expect(pages[0]?.images).toHaveLength(1)
})
