import { expect, test } from "@playwright/test"

import { fillField, getControl, openPreview, pressButtons, pressControl } from "./preview"

const LANDSCAPE_VIEWPORT = { width: 844, height: 390 }

test.describe("after a rotation", () => {
  test("keeps an open sheet in view", async ({ page }) => {
    await openPreview(page, "empty")
    await pressControl(page, "New memo")
    await getControl(page, "Receipt").hover()

    await page.setViewportSize(LANDSCAPE_VIEWPORT)

    await expect(getControl(page, /^Diary/)).toBeInViewport({ ratio: 1 })
  })

  test("keeps the text of a sheet's search field", async ({ page }) => {
    await openPreview(page, "empty")
    await pressButtons(page, "New memo", /^General/, "Add tag")
    const field = getControl(page, "Find or create a tag", "searchbox")
    await field.fill("Porto")

    await page.setViewportSize(LANDSCAPE_VIEWPORT)
    await expect.poll(async () => (await field.boundingBox())?.x).toBeGreaterThan(390)

    await expect(field).toHaveValue("Porto")
  })

  test("keeps the title of a PDF", async ({ page }) => {
    await openPreview(page, "empty")
    await pressButtons(page, "More", "Make a PDF")
    await fillField(page, "Title", "Recipes")

    await page.setViewportSize(LANDSCAPE_VIEWPORT)
    await expect(getControl(page, "PDF", "heading")).toBeVisible()

    await expect(getControl(page, "Title", "textbox")).toHaveValue("Recipes")
  })

  test("keeps recording", async ({ page }) => {
    await openPreview(page, "empty")
    await pressButtons(page, "New memo", /^General/, "Record audio")

    await page.setViewportSize(LANDSCAPE_VIEWPORT)

    await expect(page.getByRole("timer")).toHaveText(/^0:(0[4-9]|[1-5]\d)$/)
  })
})

test.describe("on a tablet", () => {
  test.use({ viewport: { width: 820, height: 1180 } })

  test("filters the list from the sidebar", async ({ page }) => {
    await openPreview(page)
    await expect(getControl(page, /^Weeknight shoyu/)).toBeVisible()

    await pressControl(page, /^Travel/, "checkbox")

    await expect(getControl(page, /^Weeknight shoyu/)).toBeHidden()
  })

  test("disables the sidebar in selection mode", async ({ page }) => {
    await openPreview(page)
    await expect(getControl(page, /^Travel/, "checkbox")).toBeVisible()

    await pressControl(page, "Select")

    await expect(getControl(page, /^Travel, /, "checkbox")).toHaveCount(0)
  })
})
