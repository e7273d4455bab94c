import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { expect, it } from "vitest"

import { MAX_CONTENT_LENGTH } from "@/lib/memos/content"

import { listMemos, listTitles, type MemoOptions } from "../builders"
import {
  expectText,
  fillField,
  findControl,
  findField,
  longPressControl,
  pressButtons,
  pressControl,
  setAppState,
} from "../interactions"
import { renderApp } from "../renderApp"
import { setTimeZone } from "../timeZone"

async function openMemo(memo: MemoOptions = {}) {
  const app = await renderApp({ memos: [{ title: "Trip", ...memo }] })
  await pressControl(/^Trip/)
  await findField("Content")
  return app
}

it("opens the default template ready to type after a long press on New memo", async () => {
  await renderApp()

  await longPressControl("New memo")

  expect(await findField("Content")).toHaveProp("autoFocus", true)
})

it("focuses the title of a new Cycle memo", async () => {
  await renderApp()

  await pressButtons("New memo", /^Cycle/)

  expect(await findField("Title")).toHaveProp("autoFocus", true)
})

it("discards a new memo that is left empty", async () => {
  const { database } = await renderApp()
  await pressButtons("New memo", /^Idea/)
  await findField("Content")

  await pressControl("Back")

  await waitFor(async () => expect(await listMemos(database)).toEqual([]))
})

it("saves text that is typed just before going back", async () => {
  await openMemo()

  await fillField("Content", "Last words")
  await pressControl("Back")

  await expectText("Last words")
})

it("saves text that is typed just before the app goes to the background", async () => {
  const { database } = await openMemo()

  await fillField("Content", "Last words")
  await setAppState("background")

  expect(await listMemos(database)).toMatchObject([{ contentExcerpt: "Last words" }])
})

it("feeds no text back to the input when autosave fires during composition", async () => {
  await openMemo({ content: "今日は" })
  const input = await findField("Content")

  await fillField("Content", "今日はきょう")
  await expectText("Saving…")
  await expectText("Saved")

  expect(input).toBeOnTheScreen()
  expect(input).toHaveProp("defaultValue", "今日は")
  expect(input).not.toHaveProp("value")
})

it("saves the kept draft on Retry after a failed save", async () => {
  const { services, database } = await openMemo()
  services.setSqlFault(/^update memos/)
  await fillField("Content", "Do not lose this")
  await expectText(/isn’t saved yet.*storage is full/)

  services.setSqlFault(null)
  await pressControl("Retry")

  await expectText("Saved")
  expect(await listMemos(database)).toMatchObject([{ contentExcerpt: "Do not lose this" }])
})

it("shows the unsaved draft again when a save failed on leaving", async () => {
  const { services } = await openMemo()
  services.setSqlFault(/^update memos/)
  await fillField("Content", "Do not lose this")
  await pressControl("Back")
  await expectText(/isn’t saved yet/)

  await pressControl(/^Trip/)

  expect(await findField("Content")).toHaveDisplayValue("Do not lose this")
})

it("refuses a title past 200 characters and names the limit", async () => {
  await openMemo()

  await fillField("Title", "x".repeat(201))

  await expectText("Use at most 200 characters.")
  expect(await findField("Title")).toHaveDisplayValue("Trip")
})

it("continues Content past the limit in a second memo on leaving", async () => {
  await openMemo()
  await fillField("Content", "x".repeat(MAX_CONTENT_LENGTH + 1))
  await expectText(/past 100,000 characters/)

  await pressControl("Back")

  await expectText("Trip (2)")
})

it("shows the recorded day and time after the phone changes time zone", async () => {
  setTimeZone("Asia/Tokyo")
  await renderApp({
    memos: [{ title: "Trip", localTime: "2027-04-01T08:00" }],
    seedDatabase: async () => setTimeZone("America/Los_Angeles"),
  })
  await expectText("Apr 1")

  await pressControl(/^Trip/)

  await expectText(/^Apr 1, 8:00\sAM$/)
})

it("moves the memo to the picked date and time", async () => {
  const { services } = await openMemo()
  services.datePicker.pickDate.mockResolvedValueOnce(new Date("2026-12-24T18:30"))

  await pressControl(/^Date and time/)

  await expectText(/^Dec 24, 2026, 6:30\sPM$/)
})

it("creates and links a nested tag from the picker", async () => {
  await openMemo()
  await pressControl("Add tag")

  await fillField("Find or create a tag", "Travel/Japan")
  await pressControl("Create “Travel › Japan”")
  await screen.findByRole("checkbox", { name: "Japan", checked: true })
  await pressControl("Done")

  expect(await findControl("Travel › Japan")).toBeOnTheScreen()
})

it("deletes the memo after a dialog that counts its amounts", async () => {
  await openMemo({ entries: [{}, {}] })
  await pressButtons("Memo options", "Delete memo")
  await expectText(/also deletes 2 amounts/)

  await pressControl("Delete")

  await expectText("No memos yet")
})

it("keeps the memo when the deletion is cancelled", async () => {
  const { database } = await openMemo()

  await pressButtons("Memo options", "Delete memo", "Cancel")

  expect(await listTitles(database)).toEqual(["Trip"])
})

it("offers Create in place of Done while the typed tag matches none", async () => {
  await openMemo()
  await pressControl("Add tag")

  await fillField("Find or create a tag", "Porto")

  expect(await findControl("Create “Porto”")).toBeOnTheScreen()
  expect(screen.queryByText("Done")).not.toBeOnTheScreen()
})

it("creates the typed tag on Return", async () => {
  await openMemo()
  await pressControl("Add tag")
  await fillField("Find or create a tag", "Porto")

  await fireEvent(await findField("Find or create a tag"), "submitEditing")

  expect(await screen.findByRole("checkbox", { name: "Porto", checked: true })).toBeOnTheScreen()
})

it.each(["attachments", "money_entries"])("reports a failed read of a memo's %s", async table => {
  const { services } = await renderApp({ memos: [{ title: "Trip" }] })
  await findControl(/^Trip/)
  services.setSqlFault(new RegExp(`^select [^(]* from "${table}"`))

  await pressControl(/^Trip/)

  await findField("Content")
  await expectText("This couldn’t be loaded")
})
