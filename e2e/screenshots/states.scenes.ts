import { expect } from "@playwright/test"

import { fillField, getControl, pressButtons, pressControl, setStandInState } from "../preview"
import { defineScene } from "./scene"

const STARTUP_FAULTS = [
  { name: "startup-failed", key: "databaseFault", value: "corrupt" },
  { name: "startup-newer-version", key: "databaseFault", value: "newerSchema" },
  { name: "render-failed", key: "renderFault", value: "error" },
]
const LONG_TITLE =
  "Everything that we still have to sort out before the move, including the piano, the cellar and the keys"
const LONG_TAG_PATH = "Household paperwork and obligations/Donaudampfschifffahrtsgesellschaft"

defineScene("startup", { dataset: "empty", isMain: true }, async (page, captureScreenshot) => {
  for (const { name, key, value } of STARTUP_FAULTS) {
    await setStandInState(page, key, value)
    await page.reload()
    await expect(getControl(page, "Retry")).toBeVisible()
    await captureScreenshot(name)
    await setStandInState(page, key, null)
  }
})

defineScene("read and write failures", { isMain: true }, async (page, captureScreenshot) => {
  await expect(getControl(page, /^Fushimi Inari.*Kyoto/)).toBeVisible()
  await setStandInState(page, "databaseFault", "readError")
  await pressControl(page, /^Fushimi Inari/)
  await expect(getControl(page, "Retry")).toBeVisible()
  await captureScreenshot("editor-load-failed")
  await setStandInState(page, "databaseFault", "diskFull")
  await pressControl(page, "Retry")
  await fillField(page, "Title", "Fushimi Inari before sunrise")
  await expect(page.getByText(/^Your latest text/)).toBeVisible()
  await captureScreenshot("editor-save-failed")
})

defineScene("failed search", {}, async (page, captureScreenshot) => {
  await pressControl(page, "Search")
  await expect(page.getByText("All memos")).toBeVisible()
  await setStandInState(page, "databaseFault", "readError")
  await fillField(page, "Search", "coffee")
  await expect(getControl(page, "Retry")).toBeVisible()
  await captureScreenshot("search-failed")
})

defineScene("loading", {}, async (page, captureScreenshot) => {
  const skeleton = getControl(page, "Loading", "progressbar")
  await pressButtons(page, /^Weeknight shoyu/, "Memo options")
  await setStandInState(page, "databaseFault", "readStall")
  await pressControl(page, "Make a PDF")
  await expect(skeleton).toBeVisible()
  await captureScreenshot("pdf-loading")
  await pressButtons(page, "Back", "Back", /^Fushimi Inari/)
  await expect(skeleton).toBeVisible()
  await captureScreenshot("editor-loading")
})

defineScene("long text", { dataset: "empty", isMain: true }, async (page, captureScreenshot) => {
  await pressButtons(page, "New memo", /^Income\/Expense/, ..."1234567890", "Add expense")
  await fillField(page, "Title", LONG_TITLE)
  await pressControl(page, "Add tag")
  await fillField(page, "Find or create a tag", LONG_TAG_PATH)
  await captureScreenshot("long-tag-picker")
  await pressButtons(page, /^Create “/, "Done")
  await fillField(page, "Content", `${LONG_TITLE}. `.repeat(2))
  await getControl(page, "Title", "textbox").scrollIntoViewIfNeeded()
  await captureScreenshot("long-editor")
  await pressControl(page, "Back")
  await captureScreenshot("long-list")
})

defineScene("content limit", { dataset: "empty" }, async (page, captureScreenshot) => {
  await pressButtons(page, "New memo", /^General/)
  await fillField(page, "Content", `${LONG_TITLE}. `.repeat(1000))
  await page.getByText(/^This is past/).hover()
  await page.mouse.wheel(0, 1000)
  await captureScreenshot("editor-content-limit")
})
