import { waitFor } from "@testing-library/react-native"
import { expect, it } from "vitest"

import { insertAttachment } from "../attachmentBuilders"
import { readTextFile } from "../backupBuilders"
import {
  expectText,
  expectTextOrder,
  findControl,
  pressButtons,
  pressControl,
} from "../interactions"
import { renderApp } from "../renderApp"

async function openExport() {
  const app = await renderApp({
    memos: [
      { template: "finance", title: "Lunch", entries: [{}] },
      { template: "diary", title: "Trip", entries: [{}, {}] },
    ],
  })
  await pressButtons("More", "Export")
  return app
}

it("shares a CSV of the amounts that match the filter", async () => {
  const { services } = await openExport()
  const { shareFile } = services.shareSheet
  await pressButtons("Filter")
  await pressControl("Diary", "checkbox")

  await pressButtons(/^Show/, "Export 2 amounts", "Share")

  await waitFor(() => expect(shareFile).toHaveBeenCalledOnce())
  const text = await readTextFile(shareFile.mock.calls[0]![0].uri)
  expect(text.match(/Lunch|Trip/g)).toEqual(["Trip", "Trip"])
})

it("saves the Markdown export to a picked directory", async () => {
  const { services } = await openExport()

  await pressButtons("Export 2 memos", "Save to a folder")

  await expectText("Export saved")
  const [file] = await services.fileStore.listEntries(services.pickedDirectoryUri)
  expect(await services.archiver.listEntries(file!.uri)).toHaveLength(2)
})

it("offers no export of an empty library", async () => {
  await renderApp()

  await pressButtons("More", "Export")

  expect(await findControl("No memos to export")).toBeDisabled()
  expect(await findControl("No amounts to export")).toBeDisabled()
})

it("shows the space that each kind of attachment uses, largest first", async () => {
  await renderApp({
    memos: [{}],
    seedDatabase: async (database, { fileStore }) => {
      await insertAttachment(database, fileStore, { memoKey: 1, kind: "pdf", bytes: 1_000_000 })
      await insertAttachment(database, fileStore, { memoKey: 1, kind: "pdf", bytes: 1_500_000 })
      await insertAttachment(database, fileStore, { memoKey: 1, kind: "usdz", bytes: 40_000_000 })
    },
  })

  await pressButtons("More", "Storage, 43 MB")

  await expectTextOrder(/^(3D models|PDFs|40 MB|2\.5 MB|2 files)$/, [
    "3D models",
    "40 MB",
    "PDFs",
    "2 files",
    "2.5 MB",
  ])
})
