import { waitFor } from "@testing-library/react-native"
import { expect, it } from "vitest"

import { expectText, fillField, findField, pressButtons, pressControl } from "../interactions"
import { renderApp } from "../renderApp"

async function openMemo() {
  const app = await renderApp({ memos: [{ title: "Trip", content: "Original text" }] })
  await pressControl(/^Trip/)
  return app
}

async function expectContent(content: string) {
  await waitFor(async () => expect(await findField("Content")).toHaveProp("defaultValue", content))
}

async function restoreOriginalOver(content: string) {
  await fillField("Content", content)
  await pressButtons("Memo options", "Earlier versions", /Original text/, "Restore")
  await expectText("Earlier version restored")
}

it("explains that an unedited memo has no earlier versions", async () => {
  await openMemo()

  await pressButtons("Memo options", "Earlier versions")

  await expectText("No earlier versions yet")
})

it("restores Content that was cleared a moment ago", async () => {
  await openMemo()

  await restoreOriginalOver("")
  await pressControl("Back")

  await expectText("Original text")
})

it("undoes a restore", async () => {
  await openMemo()
  await restoreOriginalOver("Rewritten")

  await pressControl("Undo")

  await expectContent("Rewritten")
})

it("undoes a restore after the editor has closed", async () => {
  await openMemo()
  await restoreOriginalOver("Rewritten")

  await pressButtons("Back", "Undo")

  await expectText("Rewritten")
})

it("lists the Content that a restore replaced as a version", async () => {
  await openMemo()
  await restoreOriginalOver("Original text too")

  await pressButtons("Memo options", "Earlier versions")

  await expectText("Original text too")
})

it("shares the title and the latest Content as text", async () => {
  const { services } = await openMemo()

  await fillField("Content", "Just typed")
  await pressButtons("Memo options", "Share as text")

  await waitFor(() =>
    expect(services.shareSheet.shareText).toHaveBeenCalledWith("Trip\n\nJust typed"),
  )
})

it("opens no share sheet for a memo without text", async () => {
  const { services } = await renderApp()

  await pressButtons("New memo", /^General/, "Memo options", "Share as text")

  await expectText("This memo has no text to share yet.")
  expect(services.shareSheet.shareText).not.toHaveBeenCalled()
})
