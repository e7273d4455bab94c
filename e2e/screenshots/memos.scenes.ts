import { expect } from "@playwright/test"

import { fillField, getControl, longPressControl, pressButtons, pressControl } from "../preview"
import { defineScene } from "./scene"

defineScene("capture", { isMain: true }, async (page, captureScreenshot) => {
  await captureScreenshot("list")
  await pressControl(page, "New memo")
  await captureScreenshot("template-picker")
  await pressButtons(page, /^Income\/Expense/, "1", "8", ".", "5", "0")
  await pressControl(page, "Food", "radio")
  await captureScreenshot("amount")
  await pressButtons(page, "Add expense", "Back", /^Fushimi Inari/)
  await captureScreenshot("editor")
})

defineScene("editor sheets", { isMain: true }, async (page, captureScreenshot) => {
  await pressButtons(page, /^Fushimi Inari/, "Add tag")
  await captureScreenshot("tag-picker")
  await pressButtons(page, "Done", /^Date and time/)
  await captureScreenshot("date-picker")
  await pressButtons(page, "Done", "Tips")
  await captureScreenshot("tips")
  await pressButtons(page, "Got it", "Memo options")
  await captureScreenshot("editor-menu")
  await pressControl(page, "Delete memo")
  await captureScreenshot("delete-dialog")
  await pressButtons(page, "Cancel", "Add amount", "Add expense")
  await captureScreenshot("amount-error")
  await pressControl(page, /^Currency/)
  await expect(getControl(page, "Currency", "heading")).toBeInViewport()
  await captureScreenshot("currency-picker")
})

defineScene(
  "empty library",
  { dataset: "empty", isMain: true },
  async (page, captureScreenshot) => {
    await captureScreenshot("list-empty")
    await pressButtons(page, "Create a memo", /^Diary/)
    await captureScreenshot("editor-new")
    await pressButtons(page, "Back", "More", "Tags")
    await captureScreenshot("tags-empty")
  },
)

defineScene("search and filter", { isMain: true }, async (page, captureScreenshot) => {
  await pressButtons(page, "Filter", "Expand Travel")
  await pressControl(page, /^Travel/, "checkbox")
  await captureScreenshot("filter")
  await pressControl(page, /^Dates/)
  await pressControl(page, "This year", "radio")
  await captureScreenshot("filter-dates")
  await pressButtons(page, "Done", /^Show \d+ memos/)
  await captureScreenshot("list-filtered")
  await pressControl(page, "Search")
  await fillField(page, "Search", "coffee")
  await captureScreenshot("search")
  await fillField(page, "Search", "zeppelin")
  await captureScreenshot("search-no-results")
})

defineScene("selection", { isMain: true }, async (page, captureScreenshot) => {
  await longPressControl(page, /^Fushimi Inari/)
  await pressControl(page, /^Rail passes/, "checkbox")
  await pressControl(page, "Tags")
  await captureScreenshot("selection-tags")
  await pressControl(page, "Food", "checkbox")
  await pressControl(page, "Done")
  await captureScreenshot("selection")
})

defineScene("tags", { isMain: true }, async (page, captureScreenshot) => {
  await pressButtons(page, "More", "Tags")
  await captureScreenshot("tags")
  await pressControl(page, /^Travel/)
  await captureScreenshot("tag-menu")
  await pressControl(page, "Rename")
  await fillField(page, "Tag name", "food")
  await pressControl(page, "Save")
  await captureScreenshot("tag-rename-error")
  await fillField(page, "Tag name", "Trips")
  await pressButtons(page, "Save", /^Trips/, "Move")
  await pressControl(page, "Japan", "radio")
  await captureScreenshot("tag-move-error")
})
