import { expect, it } from "vitest"

import { saveBudget } from "@/lib/budgets/budgetRepository"

import { expectText, findControl, pressButtons, pressControl } from "../interactions"
import { renderApp } from "../renderApp"

const MEMOS = [{ entries: [{ category: "Food", amountMinor: 3000 }] }]

async function openMoneyWithFoodBudget() {
  await renderApp({
    memos: MEMOS,
    seedDatabase: database =>
      saveBudget(database, { category: "Food", currency: "USD", limitMinor: 2500 }),
  })
  await pressControl("Money")
}

it("shows the remainder of a new overall budget per remaining day", async () => {
  await renderApp({ memos: MEMOS })

  await pressButtons("Money", /^Set a budget/, "2", "0", "0", "Save")

  expect(
    await findControl("All spending, $170.00 left, $30.00 of $200.00, $10.00 a day"),
  ).toBeOnTheScreen()
})

it("counts expenses that the filter excludes", async () => {
  await openMoneyWithFoodBudget()
  await pressControl("Filter")
  await pressControl("Idea", "checkbox")

  await pressControl("Show 0 memos")

  await expectText("No amounts match")
  await expectText("$5.00 over")
})

it("changes the limit of a budget", async () => {
  await openMoneyWithFoodBudget()

  await pressButtons(/^Food, \$5.00 over/, /^Food, \$5.00 over/, "4", "0", "Save")

  await expectText("$10.00 left")
})

it("refuses a second budget for a category", async () => {
  await openMoneyWithFoodBudget()
  await pressButtons(/^Food, \$5.00 over/, "New budget", "9")
  await pressControl("Food", "radio")

  await pressControl("Save")

  await expectText(/^“Food” already has a budget in USD/)
})

it("deletes a budget after confirmation", async () => {
  await openMoneyWithFoodBudget()

  await pressButtons(/^Food, \$5.00 over/, /^Food, \$5.00 over/, "Delete budget", "Delete")

  await expectText("No budgets yet")
})

it("opens the expenses that count against a budget", async () => {
  await openMoneyWithFoodBudget()

  await pressButtons(/^Food, \$5.00 over/, "Spent, $30.00 of $25.00")

  expect(await findControl("Expense, $30.00, April 2027", "group")).toBeOnTheScreen()
})
