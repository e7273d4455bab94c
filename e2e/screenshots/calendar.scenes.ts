import { pressButtons, pressControl } from "../preview"
import { defineScene } from "./scene"

defineScene("calendar", { isMain: true }, async (page, captureScreenshot) => {
  await pressControl(page, "Calendar", "radio")
  await captureScreenshot("calendar")
  await pressControl(page, "Week", "radio")
  await captureScreenshot("calendar-week")
})

defineScene("calendar navigation", {}, async (page, captureScreenshot) => {
  await pressControl(page, "Calendar", "radio")
  await pressControl(page, "April 2027")
  await captureScreenshot("month-picker")
  await pressControl(page, "2027")
  await captureScreenshot("year-picker")
  await pressControl(page, "2027", "radio")
  await pressControl(page, "August", "radio")
  await captureScreenshot("calendar-empty")
  await pressButtons(page, "Filter")
  await pressControl(page, /^Travel/, "checkbox")
  await pressControl(page, /^Show \d+ memos/)
  await captureScreenshot("calendar-no-matches")
})
