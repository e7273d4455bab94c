import { screen, waitFor } from "@testing-library/react-native"
import { expect, it } from "vitest"

import type { Database } from "@/lib/database/database"
import { MAX_CONTENT_LENGTH } from "@/lib/memos/content"

import { listMemos } from "../builders"
import {
  expectNoText,
  expectText,
  expectTextOrder,
  fillField,
  findControl,
  findField,
  longPressControl,
  pressButtons,
  pressControl,
} from "../interactions"
import { renderApp } from "../renderApp"

const memos = ["Alpha", "Beta", "Gamma"].map(title => ({ title, content: `Text of ${title}` }))

async function openCompare() {
  const app = await renderApp({ memos })
  await longPressControl(/^Alpha/)
  await pressControl(/^Beta/, "checkbox")
  await pressControl("Compare")
  await findField("Content of Beta")
  return app
}

async function expectContents(database: Database, expected: Record<string, string>) {
  await waitFor(async () => {
    const entries = (await listMemos(database)).map(memo => [memo.title, memo.contentExcerpt])
    expect(Object.fromEntries(entries)).toMatchObject(expected)
  })
}

it("saves an edit to its own memo when the pane loads another one before the autosave", async () => {
  const { database } = await openCompare()

  await fillField("Content of Alpha", "Edited")
  await pressButtons("Alpha, choose another memo", /^Gamma/)

  expect(await findField("Content of Gamma")).toHaveProp("defaultValue", "Text of Gamma")
  await expectContents(database, { Alpha: "Edited", Gamma: "Text of Gamma" })
})

it("omits the memo of the other pane from the picker", async () => {
  await openCompare()

  await pressControl("Alpha, choose another memo")

  await findControl(/^Gamma/)
  expect(screen.queryByRole("button", { name: /^Beta/ })).not.toBeOnTheScreen()
})

it("searches the memos in the picker", async () => {
  await openCompare()
  await pressControl("Alpha, choose another memo")
  await expectText("Text of Alpha")

  await fillField("Search memos", "gam")

  await expectNoText("Text of Alpha")
  expect(await findControl(/^Gam/)).toBeOnTheScreen()
})

it("swaps the panes without remounting their inputs", async () => {
  await openCompare()
  const input = await findField("Content of Alpha")

  await pressControl("Swap the memos")

  await expectTextOrder(/^(Alpha|Beta)$/, ["Beta", "Alpha"])
  expect(input).toBeOnTheScreen()
})

it("shows a failed save in the edited pane only, and saves it on Retry", async () => {
  const { database, services } = await openCompare()
  services.setSqlFault(/^update memo_contents/)

  await fillField("Content of Alpha", "Edited")
  await expectTextOrder(/^(Saved|Not saved)$/, ["Not saved", "Saved"])
  services.setSqlFault(null)
  await pressControl("Retry")

  await expectContents(database, { Alpha: "Edited" })
})

it("shows the notice for Content past the limit", async () => {
  await openCompare()

  await fillField("Content of Alpha", "x".repeat(MAX_CONTENT_LENGTH + 1))

  await expectText(/^This is past 100,000 characters/)
})

it("updates the editor underneath, which writes no stale Content back", async () => {
  const { database } = await renderApp({ memos })
  await pressButtons(/^Alpha/, "Memo options", "Compare with another memo")

  await fillField("Content of Alpha", "Edited in Compare")
  await pressControl("Back")

  expect(await findField("Content")).toHaveProp("defaultValue", "Edited in Compare")
  await fillField("Title", "Renamed")
  await pressControl("Back")
  await expectContents(database, { Renamed: "Edited in Compare" })
})

it("explains that three selected memos cannot be compared", async () => {
  await renderApp({ memos })
  await pressButtons("Select", "Select all")
  await expectText("3 selected")

  await pressControl("Compare")

  await expectText("Select one or two memos to compare.")
})

it("loads a pane with one Retry after its reads failed", async () => {
  const { services } = await renderApp({ memos })
  await longPressControl(/^Alpha/)
  services.setSqlFault(/^select/)
  await pressControl("Compare")
  await expectText("This couldn’t be loaded")
  services.setSqlFault(null)

  await pressControl("Retry")

  expect(await findField("Content of Alpha")).toBeOnTheScreen()
})
