import { expect, it } from "vitest"

import {
  expectText,
  expectTextOrder,
  fillField,
  findControl,
  findField,
  pressButtons,
  pressControl,
} from "../interactions"
import { relaunchApp, renderApp } from "../renderApp"

const TITLE_PATTERN = /^Memo [AB]$/

function renderLibrary() {
  return renderApp({
    memos: [
      {
        title: "Memo A",
        content: `${"Filler. ".repeat(80)}Then Café au lait.`,
        localTime: "2026-05-01T09:00",
        tagPaths: ["Food"],
      },
      { title: "Memo B", template: "diary", entries: [{}] },
    ],
  })
}

async function searchMemos(query: string) {
  await pressControl("Search")
  await fillField("Search", query)
}

it("highlights a match deep in the Content as the user types", async () => {
  await renderLibrary()

  await searchMemos("cafe")

  await expectTextOrder(TITLE_PATTERN, ["Memo A"])
  await expectText("Café")
})

it("clears the query from the no-results state", async () => {
  await renderLibrary()
  await searchMemos("zeppelin")

  await pressControl("Clear search and filters")

  await expectTextOrder(TITLE_PATTERN, ["Memo B", "Memo A"])
  expect(await findField("Search")).toHaveDisplayValue("")
})

it("keeps the query on the list as a removable pill", async () => {
  await renderLibrary()
  await searchMemos("cafe")
  await pressControl("Back")
  await expectTextOrder(TITLE_PATTERN, ["Memo A"])

  await pressControl("Remove filter: cafe")

  await expectTextOrder(TITLE_PATTERN, ["Memo B", "Memo A"])
})

it.each([
  ["Diary", "checkbox"],
  ["Has an amount", "switch"],
])("filters by %s", async (name, role) => {
  await renderLibrary()
  await pressControl("Filter")

  await pressControl(name, role)
  await pressControl("Show 1 memo")

  await expectTextOrder(TITLE_PATTERN, ["Memo B"])
})

it("filters by a picked end date", async () => {
  const { services } = await renderLibrary()
  services.datePicker.pickDate.mockResolvedValueOnce(new Date("2026-05-01T00:00"))

  await pressButtons("Filter", /^Dates/, /^Until/, "Done", "Show 1 memo")

  await expectTextOrder(TITLE_PATTERN, ["Memo A"])
})

it("drops a deleted tag from the filter", async () => {
  await renderLibrary()
  await pressButtons("More", "Tags", /^Food/, "Show memos")
  await expectTextOrder(TITLE_PATTERN, ["Memo A"])

  await pressButtons("More", "Tags", /^Food/, "Delete", "Delete", "Back", "Memos")

  await expectTextOrder(TITLE_PATTERN, ["Memo B", "Memo A"])
})

it("resets the filter at launch", async () => {
  const { services } = await renderLibrary()
  await searchMemos("cafe")

  await relaunchApp(services)

  await expectTextOrder(TITLE_PATTERN, ["Memo B", "Memo A"])
})

it("names a preset date range in its pill", async () => {
  await renderLibrary()
  await pressButtons("Search", "Dates")

  await pressControl("This year", "radio")
  await pressControl("Done")

  expect(await findControl("Remove filter: This year")).toBeOnTheScreen()
})
