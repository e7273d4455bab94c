import { defineScene } from "./scene"
import { applyFilter, scrollToHeading, selectPeriodUnit } from "./viewSteps"
import { getControl, pressButtons, pressControl } from "../preview"

defineScene("money", { isMain: true }, async (page, captureScreenshot) => {
  await pressControl(page, "Money")
  await getControl(page, /^Apr 13 · /).dispatchEvent("click")
  await captureScreenshot("money")
  await scrollToHeading(page, "By category")
  await captureScreenshot("money-categories")
  await scrollToHeading(page, "Other currencies")
  await captureScreenshot("money-sections")
  await pressControl(page, /^All spending/)
  await captureScreenshot("budgets")
  await pressControl(page, /^Groceries/)
  await captureScreenshot("budget-form")
  await pressButtons(page, "Save", /^Spent, .* of \$250/)
  await captureScreenshot("money-category")
})

defineScene("money year and filter", {}, async (page, captureScreenshot) => {
  await pressButtons(page, "Money", "Next month")
  await captureScreenshot("money-empty-month")
  await selectPeriodUnit(page, "Year")
  await pressControl(page, /^Income/, "radio")
  await captureScreenshot("money-year")
  await applyFilter(page, /^Travel/)
  await captureScreenshot("money-filtered")
  await pressControl(getControl(page, "Total for this filter", "group"), /^Japanese yen/)
  await captureScreenshot("money-currency")
  await pressControl(page, "Back")
  await applyFilter(page, "Cycle")
  await captureScreenshot("money-no-results")
})

defineScene("money category", {}, async (page, captureScreenshot) => {
  await pressButtons(page, "Money", /^Food, \d+%/, "Category options")
  await captureScreenshot("category-menu")
  await pressControl(page, "Rename category")
  await captureScreenshot("category-rename")
  await pressButtons(page, "Save", "Category options", "Merge into another category")
  await captureScreenshot("category-merge")
  await pressControl(page, "Groceries")
  await captureScreenshot("category-merge-dialog")
})

defineScene(
  "money without entries",
  { dataset: "empty", isMain: true },
  async (page, captureScreenshot) => {
    await pressControl(page, "Money")
    await getControl(page, "Add an amount").waitFor()
    await captureScreenshot("money-empty")
    await pressButtons(page, /^Set a budget/, "5", "Save", /^All spending, /)
    await pressButtons(page, "New budget", "9", "Save")
    await captureScreenshot("budget-error")
    await pressControl(page, "Food", "radio")
    await pressControl(page, "Save")
    for (const name of [/^Food, /, /^All spending, /]) {
      await pressButtons(page, name, "Delete budget", "Delete")
    }
    await captureScreenshot("budgets-empty")
  },
)
