import type { Page } from "@playwright/test"

import { getControl, pressButtons, pressControl } from "../preview"
import { defineScene } from "./scene"

async function scrollToHeading(page: Page, name: string) {
  await getControl(page, name, "heading").evaluate(heading => heading.scrollIntoView())
}

defineScene("money", { isMain: true }, async (page, captureScreenshot) => {
  await pressButtons(page, "Money", /^Apr 13 · /)
  await captureScreenshot("money")
  await scrollToHeading(page, "Other currencies")
  await captureScreenshot("money-sections")
})

defineScene("money year and filter", {}, async (page, captureScreenshot) => {
  await pressControl(page, "Money")
  await pressControl(page, "Year", "radio")
  await pressControl(page, /^Income/, "radio")
  await captureScreenshot("money-year")
  await pressControl(page, "Filter")
  await pressControl(page, /^Travel/, "checkbox")
  await pressControl(page, /^Show \d+ memos/)
  await captureScreenshot("money-filtered")
  await pressControl(getControl(page, "Total for this filter", "group"), /^Japanese yen/)
  await captureScreenshot("money-currency")
})

defineScene("money category", {}, async (page, captureScreenshot) => {
  await pressButtons(page, "Money", /^Food, \d+%/)
  await captureScreenshot("money-category")
  await pressButtons(page, "Category options", "Rename category")
  await captureScreenshot("category-rename")
  await pressButtons(page, "Save", "Category options", "Merge into another category")
  await captureScreenshot("category-merge")
  await pressControl(page, "Groceries")
  await captureScreenshot("category-merge-dialog")
})

defineScene("budgets", {}, async (page, captureScreenshot) => {
  await pressButtons(page, "Money", /^All spending/)
  await captureScreenshot("budgets")
  await pressButtons(page, "New budget", "9", "0", "Save")
  await captureScreenshot("budget-error")
})

defineScene("money without entries", { dataset: "empty" }, async (page, captureScreenshot) => {
  await pressControl(page, "Money")
  await captureScreenshot("money-empty")
  await pressControl(page, /^Set a budget/)
  await captureScreenshot("budgets-empty")
})
