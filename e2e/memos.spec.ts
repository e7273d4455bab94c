import { expect, test } from "@playwright/test"

import { fillField, getControl, openPreview, pressButtons, pressControl } from "./preview"

test("finds a tagged, pinned memo with its amount after a reload", async ({ page }) => {
  await openPreview(page, "empty")
  await pressButtons(page, "New memo", /^General/)
  await expect(getControl(page, "Content", "textbox")).toBeFocused()
  await page.keyboard.type("Espresso by the river")
  await pressButtons(page, "Add amount", "4", ".", "5", "Add expense", "Add tag")
  await fillField(page, "Find or create a tag", "Porto")
  await pressButtons(page, "Create “Porto”", "Done", "Pin", "Back")
  await expect(getControl(page, /^Espresso/)).toBeVisible()

  await page.reload()
  await pressControl(page, "Search")
  await fillField(page, "Search", "RIVER")

  await expect(getControl(page, /^Espresso by the river Pinned Today Porto −\$4\.50/)).toBeVisible()
})

test("closes a sheet that is dragged down", async ({ page }) => {
  await openPreview(page, "empty")
  await pressControl(page, "New memo")
  const title = getControl(page, "New memo", "heading")

  await title.hover()
  await page.mouse.down()
  await page.mouse.move(150, 840, { steps: 12 })
  await page.mouse.up()

  await expect(title).toBeHidden()
})

test("sets a memo's time with the inline picker", async ({ page }) => {
  await openPreview(page)
  await pressButtons(page, /^Fushimi Inari/, /^Date and time/)

  await fillField(page, "Date and time", "2020-02-29T18:30")
  await pressControl(page, "Done")

  await expect(getControl(page, /Feb 29, 2020, 6:30\sPM/)).toBeVisible()
})

test("loads further pages while a large library scrolls", async ({ page }) => {
  await openPreview(page, "large")
  await getControl(page, /^Fushimi Inari at dawn 10000/).hover()

  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(getControl(page, / 9[0-8]\d\d /).first()).toBeVisible({ timeout: 300 })
  }).toPass({ intervals: [100] })
})

test("focuses Content after a tap on the blank page", async ({ page }) => {
  await openPreview(page, "empty")
  await pressButtons(page, "New memo", /^General/)
  await pressControl(page, "Title", "textbox")

  await page.mouse.click(200, 600)

  await expect(getControl(page, "Content", "textbox")).toBeFocused()
})

test("says that another tab holds the database", async ({ page, context }) => {
  await openPreview(page, "empty")
  const secondPage = await context.newPage()

  await secondPage.goto(page.url())

  await expect(secondPage.getByText("Sheaf is open in another tab.")).toBeVisible()
})
