import { expect, type Page } from "@playwright/test"

import { defineScene } from "./scene"
import { scrollToHeading } from "./viewSteps"
import { getControl, pressButtons, pressControl } from "../preview"

async function pickDateValue(page: Page, title: string, value: string) {
  await pressControl(page, new RegExp(`^${title},`))
  await page.locator(`input[aria-label="${title}"]`).fill(value)
  await pressControl(page, "Done")
}

defineScene("habits", { isMain: true }, async (page, captureScreenshot) => {
  await pressControl(page, "Habits")
  await expect(page.getByText("2 of 3 done")).toBeVisible()
  await captureScreenshot("habits")
  await pressControl(page, /^Morning stretch/)
  await scrollToHeading(page, "Habit")
  await captureScreenshot("habit-editor")
  await scrollToHeading(page, "History")
  await captureScreenshot("habit-history")
  await pressControl(page, /^Daily, 8:00/)
  await pressControl(page, "Weekly", "radio")
  await pressControl(page, "Saturday", "checkbox")
  await captureScreenshot("reminder-weekly")
})

defineScene("reminders", {}, async (page, captureScreenshot) => {
  await pressButtons(page, "Habits", "Mark done: Ten new kanji")
  await expect(page.getByText("All done for today")).toBeVisible()
  await captureScreenshot("habits-all-done")
  await getControl(page, /^Monthly transit pass/).scrollIntoViewIfNeeded()
  await captureScreenshot("habits-upcoming")
  await pressButtons(page, /^Renew passport/, "Add reminder")
  await pickDateValue(page, "When", "2027-04-13T09:00")
  await captureScreenshot("reminder-past")
  await pressControl(page, "Monthly", "radio")
  await pickDateValue(page, "Starts", "2027-05-31")
  await captureScreenshot("reminder-monthly")
  await pressControl(page, "Set reminder")
  await captureScreenshot("reminder-saved")
})

defineScene("no habits", { dataset: "empty" }, async (page, captureScreenshot) => {
  await pressControl(page, "Habits")
  await captureScreenshot("habits-empty")
  await pressButtons(page, "New memo", /^Diary/, "Add reminder", "Set reminder", "Back")
  await captureScreenshot("habits-only-reminders")
  await pressControl(page, "Create a habit")
  await expect(page.getByText("Best streak")).toBeVisible()
  await captureScreenshot("habit-new")
  await pressControl(page, /^Daily, 8:00/)
  await pickDateValue(page, "Starts", "2027-04-20")
  await pressButtons(page, "Save", "Back")
  await expect(page.getByText("Not due today")).toBeVisible()
  await captureScreenshot("habits-not-due")
})

defineScene("notification", {}, async (page, captureScreenshot) => {
  await pressControl(page, "Habits")
  await expect(page.getByText("2 of 3 done")).toBeVisible()
  await page.clock.setSystemTime("2027-04-14T21:00:01-07:00")
  await expect(getControl(page, "Notification", "alert")).toBeVisible()
  await captureScreenshot("notification")
})

defineScene("notification permissions", {}, async (page, captureScreenshot) => {
  await page.goto("/?notifications=denied")
  await pressControl(page, "Habits")
  await captureScreenshot("habits-notifications-off")
  await pressControl(page, /^Renew passport/)
  await captureScreenshot("reminder-notifications-off")
  await page.goto("/?notifications=inexact")
  await pressControl(page, "Habits")
  await captureScreenshot("habits-inexact-alarms")
  await pressButtons(page, "More", "Settings")
  await captureScreenshot("settings-inexact-alarms")
})

defineScene("scheduling failure", {}, async (page, captureScreenshot) => {
  await page.goto("/?notifications=failing")
  await pressControl(page, "Habits")
  await captureScreenshot("habits-scheduling-failure")
  await page.clock.setSystemTime("2027-04-17T07:00:00-07:00")
  await page.mouse.move(195, 400)
  await page.mouse.wheel(0, 2000)
  await expect(page.getByText("Recent reminders")).toBeVisible()
  await page.mouse.wheel(0, 2000)
  await captureScreenshot("habits-recent-reminders")
})
