import { screen, waitFor } from "@testing-library/react-native"
import { Platform } from "react-native"
import { expect, it } from "vitest"

import { insertTag, listTitles } from "../builders"
import {
  expectNoText,
  expectText,
  expectTextOrder,
  longPressControl,
  pressAndroidBack,
  pressButtons,
  pressControl,
} from "../interactions"
import { renderApp } from "../renderApp"

async function selectTwoOfThreeMemos() {
  const app = await renderApp({
    memos: [
      { title: "Memo A", tagPaths: ["Food", "Home"] },
      { title: "Memo B" },
      { title: "Memo C" },
    ],
  })
  await longPressControl(/^Memo A/)
  await pressControl(/^Memo B/, "checkbox")
  const listTaggedTitles = async (path: string) =>
    listTitles(app.database, { tagIds: [(await insertTag(app.database, path)).id] })
  return { ...app, listTaggedTitles }
}

it("shows a tag that only some selected memos have as mixed", async () => {
  await selectTwoOfThreeMemos()

  await pressControl("Tags")

  expect(await screen.findByRole("checkbox", { name: "Food", checked: "mixed" })).toBeOnTheScreen()
})

it("changes only the tag that the user touches", async () => {
  const { listTaggedTitles } = await selectTwoOfThreeMemos()
  await pressControl("Tags")

  await pressControl("Food", "checkbox")

  await expectText("Added Food to 1 memo")
  expect(await listTaggedTitles("Food")).toEqual(["Memo B", "Memo A"])
  expect(await listTaggedTitles("Home")).toEqual(["Memo A"])
})

it("restores the mixed state on Undo of a bulk tag change", async () => {
  const { listTaggedTitles } = await selectTwoOfThreeMemos()
  await pressControl("Tags")
  await pressControl("Food", "checkbox")

  await pressControl("Undo")

  await waitFor(async () => expect(await listTaggedTitles("Food")).toEqual(["Memo A"]))
})

it("restores the order on Undo of a bulk pin", async () => {
  await selectTwoOfThreeMemos()
  await pressControl("Pin")
  await expectTextOrder(/^Memo [ABC]$/, ["Memo B", "Memo A", "Memo C"])

  await pressControl("Undo")

  await expectTextOrder(/^Memo [ABC]$/, ["Memo C", "Memo B", "Memo A"])
})

it("unpins a selection that is all pinned", async () => {
  await renderApp({ memos: [{ title: "Memo A", isPinned: true }] })

  await pressButtons("Select", "Select all", "Unpin")

  await expectText("Unpinned 1 memo")
})

it("deletes the selected memos after confirmation", async () => {
  await selectTwoOfThreeMemos()
  await pressControl("Delete")
  await expectText("Delete 2 memos?")

  await pressControl("Delete")

  await expectTextOrder(/^Memo [ABC]$/, ["Memo C"])
})

it("selects memos beyond the loaded page with Select all", async () => {
  await renderApp({ memos: Array.from({ length: 70 }, () => ({ title: "Memo" })) })

  await pressButtons("Select", "Select all")

  await expectText("70 selected")
})

it.runIf(Platform.OS === "android")(
  "closes a sheet, then selection mode, on the back button",
  async () => {
    await selectTwoOfThreeMemos()
    await pressControl("Tags")
    await expectNoText("2 selected")

    await pressAndroidBack()
    await expectText("2 selected")
    await pressAndroidBack()

    await expectNoText("2 selected")
  },
)
