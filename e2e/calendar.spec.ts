import { expect, test } from "@playwright/test"

import { getControl, openPreview, pressControl } from "./preview"

test("swipes to the next month without selecting the day under the pointer", async ({ page }) => {
  await page.clock.setSystemTime("2027-04-14T12:00:00Z")
  await openPreview(page, "empty")
  await pressControl(page, "Calendar", "radio")
  const cell = getControl(page, "Saturday, April 17")
  await cell.hover()
  const cellBox = (await cell.boundingBox())!

  await page.mouse.down()
  await page.mouse.move(cellBox.x - 200, cellBox.y + cellBox.height / 2, { steps: 10 })
  await page.mouse.up()

  await expect(getControl(page, "Friday, May 14", "heading")).toBeVisible()
})
