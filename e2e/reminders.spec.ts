import { expect, test } from "@playwright/test"

import { fillField, getControl, openPreview, pressButtons, pressControl } from "./preview"

test("a new habit notifies at its time, and Done marks it", async ({ page }) => {
  await page.clock.setSystemTime("2027-04-14T09:41:00-07:00")
  await openPreview(page, "empty")
  await pressButtons(page, "Habits", "Create a habit")
  await fillField(page, "Title", "Stretch")
  await pressButtons(page, /^Daily, 8:00/, /^Time,/)
  await page.locator("input[type=time]").fill("10:15")
  await pressButtons(page, "Done", "Save", "Back")
  await expect(getControl(page, "Mark done: Stretch")).toBeVisible()

  await page.clock.setSystemTime("2027-04-14T10:15:00-07:00")
  const notification = getControl(page, "Notification", "alert")
  await expect(notification).toContainText("Stretch")
  await pressControl(notification, "Done")

  await expect(page.getByText("All done for today")).toBeVisible()
  await expect(notification).toBeHidden()
})

test("a tap on the Done chip leaves the habit done", async ({ page }) => {
  await openPreview(page, "empty")
  await pressButtons(page, "Habits", "Create a habit", "Back")

  await pressButtons(page, "Mark done: Cycle", "Done: Cycle")

  await expect(getControl(page, "Done for today", "checkbox")).toBeChecked()
})
