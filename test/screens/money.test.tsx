import { screen } from "@testing-library/react-native"
import { expect, it } from "vitest"

import { listCategoryNames } from "@/lib/categories/categoryRepository"

import type { MemoOptions } from "../builders"
import {
  expectNoText,
  expectText,
  fillField,
  findControl,
  findField,
  pressButtons,
  pressControl,
} from "../interactions"
import { renderApp } from "../renderApp"

const MEMOS: MemoOptions[] = [
  {
    title: "Flight",
    localTime: "2027-03-30T09:00",
    tagPaths: ["Japan"],
    entries: [{ category: "Travel", amountMinor: 90_000 }],
  },
  {
    title: "Ramen",
    localTime: "2027-04-02T12:00",
    tagPaths: ["Japan"],
    entries: [
      { category: "Food", amountMinor: 3000 },
      { category: "Snacks", amountMinor: 1200, currency: "JPY" },
    ],
  },
  { title: "Espresso", entries: [{ category: "Cafe", amountMinor: 1000 }] },
  { title: "Payday", entries: [{ category: "Salary", direction: "income", amountMinor: 50_000 }] },
]

async function openMoney(memos = MEMOS) {
  const app = await renderApp({ memos })
  await pressControl("Money")
  return app
}

it("shows the change from the month before", async () => {
  await openMoney()

  await expectText("Up $1,360.00 from March 2027")
  await expectText("Spent $860.00 less than in March 2027")
})

it("summarizes the chart for a screen reader", async () => {
  await openMoney()

  const summary = "Chart of expenses in April 2027. Total: $40.00. Highest: Apr 2 · $30.00."
  expect(await screen.findByLabelText(summary)).toBeOnTheScreen()
})

it("shows the value of a pressed bar", async () => {
  await openMoney()

  await pressControl("Apr 2 · $30.00")

  await expectText("Apr 2 · $30.00")
})

it("opens a month from its bar in the year", async () => {
  await openMoney()
  await pressControl("Year", "radio")

  await pressButtons("March · $900.00", "Open March · $900.00")

  expect(await screen.findByLabelText("Net, −$900.00")).toBeOnTheScreen()
})

it("switches the categories to income", async () => {
  await openMoney()

  await pressControl(/^Income/, "radio")

  expect(await findControl("Salary, 100%, $500.00")).toBeOnTheScreen()
})

it("lists only the entries of an opened category", async () => {
  await openMoney()

  await pressControl("Food, 75%, $30.00")

  await expectNoText("Espresso")
  expect(await findControl("Ramen, Food, −$30.00")).toBeOnTheScreen()
})

it("opens the memo of an entry", async () => {
  await openMoney()

  await pressControl("Espresso, Cafe, −$10.00")

  expect(await findField("Title")).toHaveDisplayValue("Espresso")
})

it("opens the entries of another currency", async () => {
  await openMoney()

  await pressControl(/^Japanese yen.*−¥1,200$/)

  expect(await findControl("Ramen, Snacks, −¥1,200")).toBeOnTheScreen()
})

it("shows one total for a filter whose entries span two months", async () => {
  await openMoney()
  await pressControl("Filter")
  await pressControl(/^Japan/, "checkbox")

  await pressControl("Show 2 memos")

  expect(await findControl(/^US dollar.*−\$930\.00$/)).toBeOnTheScreen()
})

it("keeps showing the entries of a renamed category", async () => {
  await openMoney()
  await pressButtons(/^Cafe, 25%/, "Category options", "Rename category")
  await fillField("Category name", "Coffee")

  await pressControl("Save")

  expect(await findControl("Espresso, Coffee, −$10.00")).toBeOnTheScreen()
})

it("merges a category after confirmation", async () => {
  await openMoney()
  await pressButtons(/^Cafe, 25%/, "Category options", "Merge into another category")

  await pressButtons("Food", "Merge", "Back")

  expect(await findControl("Food, 100%, $40.00")).toBeOnTheScreen()
})

it("changes nothing when a rename to an existing name is not confirmed", async () => {
  const { database } = await openMoney()
  await pressButtons(/^Cafe, 25%/, "Category options", "Rename category")
  await fillField("Category name", "food")

  await pressButtons("Save", "Cancel")

  await screen.findByRole("button", { name: "Save", disabled: false })
  expect(await listCategoryNames(database)).toContain("Cafe")
})

it("counts an amount that is added from the empty state", async () => {
  await openMoney([])

  await pressButtons("Add an amount", "7", "Add expense", "Back")

  expect(await screen.findByLabelText("Net, −$7.00")).toBeOnTheScreen()
})

it("leads from an empty month to the latest entry", async () => {
  await openMoney(MEMOS.slice(0, 1))

  await pressControl("Show March 2027")

  expect(await findControl(/^Flight, /)).toBeOnTheScreen()
})

it("loads the statistics again after a failed read", async () => {
  const { services } = await renderApp({ memos: MEMOS })
  services.setSqlFault(/as spelled/)
  await pressControl("Money")
  await expectText("This couldn’t be loaded")
  services.setSqlFault(null)

  await pressControl("Retry")

  await expectText("+$460.00")
})
