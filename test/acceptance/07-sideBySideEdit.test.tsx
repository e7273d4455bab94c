import { expect, it } from "vitest"

import { fillField, findControl, pressButtons } from "../interactions"
import { renderApp } from "../renderApp"

it("keeps the edits of both Compare panes after returning to the list", async () => {
  await renderApp({ memos: [{ title: "Alpha" }, { title: "Beta" }] })
  await pressButtons("More", "Compare")
  await pressButtons(/^Choose the first memo/, /^Alpha/, /^Choose the second memo/, /^Beta/)

  await fillField("Content of Alpha", "First edit")
  await fillField("Content of Beta", "Second edit")
  await pressButtons("Back", "Memos")

  expect(await findControl(/^Alpha.*First edit/)).toBeOnTheScreen()
  expect(await findControl(/^Beta.*Second edit/)).toBeOnTheScreen()
})
