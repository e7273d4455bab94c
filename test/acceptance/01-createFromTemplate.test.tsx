import { expect, it } from "vitest"

import { expectText, findControl, pressButtons } from "../interactions"
import { renderApp } from "../renderApp"

it("lists a new Diary memo under today's date", async () => {
  await renderApp()
  await expectText("No memos yet")

  await pressButtons("New memo", /^Diary/)
  await expectText("Saved")
  await pressButtons("Back")

  expect(await findControl(/^April 14, 2027/)).toBeOnTheScreen()
})
