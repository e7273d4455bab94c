import { expect, test } from "@playwright/test"

import { getControl, openPreview, pressControl } from "./preview"

test("keeps the list's scroll position while another view shows", async ({ page }) => {
  await openPreview(page)
  const pinnedHeading = getControl(page, "Pinned", "heading")
  await pinnedHeading.hover()
  await page.mouse.wheel(0, 100)
  await expect(pinnedHeading).not.toBeInViewport()
  const scrolledBox = await pinnedHeading.boundingBox()

  for (const view of ["Calendar", "Map", "List"]) await pressControl(page, view, "radio")

  await expect.poll(() => pinnedHeading.boundingBox()).toEqual(scrolledBox)
})

test("keeps a covered list laid out, as a phone does", async ({ page }) => {
  await openPreview(page)

  await getControl(page, / Pinned /)
    .first()
    .click()
  await expect(getControl(page, "Content", "textbox")).toBeVisible()

  await expect(page.getByText("Pinned", { exact: true })).not.toHaveJSProperty("clientHeight", 0)
})
