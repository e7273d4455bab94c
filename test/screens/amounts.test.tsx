import { waitFor } from "@testing-library/react-native"
import { expect, it } from "vitest"

import type { Database } from "@/lib/database/database"
import { moneyEntries } from "@/lib/database/schema"

import { GERMANY_LOCALE, US_LOCALE } from "../fakes/coreServices"
import {
  expectNoText,
  expectText,
  fillField,
  findControl,
  pressButtons,
  pressControl,
} from "../interactions"
import { renderApp } from "../renderApp"
import { setTimeZone } from "../timeZone"

const NEW_EXPENSE_BUTTONS = ["New memo", /^Income\/Expense/]

async function expectStoredEntries(database: Database, expected: object[]) {
  await waitFor(async () =>
    expect(await database.select().from(moneyEntries)).toMatchObject(expected),
  )
}

it("records an expense in three taps plus its digits", async () => {
  const { database } = await renderApp()

  await pressButtons(...NEW_EXPENSE_BUTTONS, ...Array.from("19.99"), "Add expense")

  await expectStoredEntries(database, [
    { direction: "expense", amountMinor: 1999, currency: "USD", occurredOn: "2027-04-14" },
  ])
})

it("keeps the empty expense row of a new Income/Expense memo as a draft", async () => {
  const { database } = await renderApp()

  await pressButtons(...NEW_EXPENSE_BUTTONS)
  await findControl("Add expense")
  await pressButtons("Close")

  expect(await findControl(/^Expense, Tap to enter the amount/)).toBeOnTheScreen()
  await expectStoredEntries(database, [])
})

it("stores the direction, category and note", async () => {
  const { database } = await renderApp()
  await pressButtons(...NEW_EXPENSE_BUTTONS, "5")
  await pressControl("Income", "radio")
  await pressControl("Gift", "radio")
  await fillField("Note", "From Mara")

  await pressControl("Add income")

  await expectStoredEntries(database, [
    { direction: "income", category: "Gift", note: "From Mara" },
  ])
})

it("uses the decimal comma of Germany while the language is English", async () => {
  const { database } = await renderApp({ deviceLocale: GERMANY_LOCALE })

  await pressButtons(...NEW_EXPENSE_BUTTONS, ...Array.from("12,50"), "Add expense")

  await expectStoredEntries(database, [{ amountMinor: 1250, currency: "EUR" }])
})

it("keeps an amount that is reopened and saved unchanged in France", async () => {
  const { database } = await renderApp({
    deviceLocale: { ...GERMANY_LOCALE, regionCode: "FR", groupingSeparator: "\u202f" },
  })
  await pressButtons(...NEW_EXPENSE_BUTTONS, ...Array.from("3456,70"), "Add expense")

  await pressButtons(/^Expense.*456,70/, "Save")

  await expectNoText("Save")
  await expectStoredEntries(database, [{ amountMinor: 345670 }])
})

it.each(["Asia/Tokyo", "America/Los_Angeles"])(
  "stores a Gregorian occurredOn on a phone set to Japan, in %s",
  async timeZone => {
    setTimeZone(timeZone)
    const { database, services } = await renderApp({
      deviceLocale: { ...US_LOCALE, regionCode: "JP", currencyCode: "JPY" },
    })
    services.datePicker.pickDate.mockResolvedValueOnce(new Date("2027-05-01T12:00"))

    await pressButtons(...NEW_EXPENSE_BUTTONS, "8", "Date, Today", "Add expense")

    await expectStoredEntries(database, [{ amountMinor: 8, occurredOn: "2027-05-01" }])
  },
)

it("refuses an amount of zero", async () => {
  await renderApp()

  await pressButtons(...NEW_EXPENSE_BUTTONS, "Add expense")

  await expectText("Enter an amount above zero.")
})

it("refuses decimals after a switch to a currency that has none", async () => {
  await renderApp()
  await pressButtons(...NEW_EXPENSE_BUTTONS, ...Array.from("1.5"), /^Currency/)
  await fillField("Search currencies", "yen")
  await pressControl(/^JPY/, "radio")

  await pressControl("Add expense")

  await expectText("That amount has more decimals than JPY uses.")
})

it("starts a new entry in the currency of the memo's previous entry", async () => {
  await renderApp({ memos: [{ title: "Trip", entries: [{ currency: "JPY" }] }] })

  await pressButtons(/^Trip/, "Add amount")

  expect(await findControl("Currency, JPY")).toBeOnTheScreen()
})

it("stores a typed category", async () => {
  const { database } = await renderApp()
  await pressButtons(...NEW_EXPENSE_BUTTONS, "5", "New category")
  await fillField("Category name", "Pottery")

  await pressButtons("Use this category", "Add expense")

  await expectStoredEntries(database, [{ category: "Pottery" }])
})

it("asks before a dismissal drops a typed amount", async () => {
  await renderApp()

  await pressButtons(...NEW_EXPENSE_BUTTONS, "7", "Close", "Keep editing")

  await expectText("$7")
})

it("deletes an entry after confirmation", async () => {
  const { database } = await renderApp({
    memos: [{ title: "Trip", entries: [{ category: "Food" }] }],
  })

  await pressButtons(/^Trip/, /^Food/, "Delete amount", "Delete")

  await expectStoredEntries(database, [])
})
