import { defineScene } from "./scene"
import { applyFilter, scrollToHeading, selectPeriodUnit } from "./viewSteps"
import { getControl, pressControl } from "../preview"

defineScene("calendar", { isMain: true }, async (page, captureScreenshot) => {
  await pressControl(page, "Calendar", "radio")
  await getControl(page, /^Net on Apr 14/).waitFor()
  await captureScreenshot("calendar")
  await scrollToHeading(page, "Wednesday, April 14")
  await captureScreenshot("calendar-day")
  await selectPeriodUnit(page, "Week")
  await getControl(page, /^Net on Apr 11/).waitFor()
  await captureScreenshot("calendar-week")
  await pressControl(page, /^Apr(il)? 2027/)
  await captureScreenshot("month-picker")
})

defineScene("calendar without memos", {}, async (page, captureScreenshot) => {
  await pressControl(page, "Calendar", "radio")
  await pressControl(page, "April 2027")
  await pressControl(page, "2027")
  await captureScreenshot("year-picker")
  await pressControl(page, "2027", "radio")
  await pressControl(page, "August", "radio")
  await captureScreenshot("calendar-empty")
  await applyFilter(page, /^Travel/)
  await captureScreenshot("calendar-no-matches")
})
