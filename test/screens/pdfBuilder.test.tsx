import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { expect, it, vi } from "vitest"

import { MAX_PDF_IMAGE_COUNT } from "@/lib/pdf/pdfLimits"

import { insertAttachment } from "../attachmentBuilders"
import { listMemos } from "../builders"
import { GERMANY_LOCALE, US_LOCALE } from "../fakes/coreServices"
import type { FakeServices } from "../fakes/services"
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
import { relaunchApp, renderApp } from "../renderApp"
import { readSharedFile } from "../sharedFile"

const memos = [{ title: "Ramen", content: "Step 1\n\nStep 2\n\nStep 3" }]

async function openBuilder(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ memos, ...options })
  await longPressControl(/^Ramen/)
  await pressControl("PDF")
  await expectText("1 chosen")
  return app
}

async function runAccessibilityAction(text: string, actionName: string) {
  let row = screen.getByText(text)
  while (!row.props.accessibilityActions) row = row.parent!
  await fireEvent(row, "accessibilityAction", { nativeEvent: { actionName } })
}

async function shareSteps(services: FakeServices) {
  await pressControl("Create and share")
  return (await readSharedFile(services)).text.match(/Step \d+/g)
}

it("blocks the export and says why while nothing is selected", async () => {
  await renderApp({ memos })

  await pressButtons("More", "Make a PDF")

  await expectText(/^Choose a memo first/)
  expect(await findControl("Create and share")).toBeDisabled()
  expect(await findControl("Preview")).toBeDisabled()
})

it.each([
  ["Letter", US_LOCALE],
  ["A4", GERMANY_LOCALE],
])("preselects %s by region", async (pageSize, deviceLocale) => {
  await openBuilder({ deviceLocale })

  expect(await findControl(pageSize, "radio")).toBeChecked()
})

it("prints on the chosen page size", async () => {
  const { services } = await openBuilder()

  await pressControl("A4", "radio")
  await shareSteps(services)

  expect(services.pdfPrinter.printToFile.mock.lastCall).toMatchObject([{ width: 595, height: 842 }])
})

it.each([
  ["moveUp", "Step 2", ["Step 2", "Step 1", "Step 3"]],
  ["moveDown", "Step 2", ["Step 1", "Step 3", "Step 2"]],
  ["moveToStart", "Step 3", ["Step 3", "Step 1", "Step 2"]],
  ["remove", "Step 2", ["Step 1", "Step 3"]],
])("applies the screen-reader action %s to the PDF", async (actionName, text, expectedSteps) => {
  const { services } = await openBuilder()

  await runAccessibilityAction(text, actionName)

  expect(await shareSteps(services)).toEqual(expectedSteps)
})

it("puts a removed block back at its index on Undo", async () => {
  await openBuilder()

  await pressButtons("Remove: Step 2", "Undo")

  await expectTextOrder(/^Step \d$/, ["Step 1", "Step 2", "Step 3"])
})

it("prints the blocks that the list has not mounted yet", async () => {
  const steps = Array.from({ length: 60 }, (_, index) => `Step ${index}`)
  const { services } = await openBuilder({
    memos: [{ title: "Ramen", content: steps.join("\n\n") }],
  })

  await expectText("Show more (21 parts follow)")

  expect(await shareSteps(services)).toEqual(steps)
})

it("prints the editor's latest text even if it could not be saved", async () => {
  const { services } = await renderApp({ memos })
  await pressControl(/^Ramen/)
  services.setSqlFault(/^update memo_contents/)

  await fillField("Content", "Step 9")
  await pressButtons("Memo options", "Make a PDF")

  expect(await shareSteps(services)).toEqual(["Step 9"])
})

it("reports a failed write and keeps the arrangement for the next attempt", async () => {
  const { services } = await openBuilder()
  services.pdfPrinter.printToFile.mockRejectedValueOnce(new Error("injected failure"))

  await pressButtons("Remove: Step 1", "Create and share")

  await expectText(/^The PDF couldn’t be saved/)
  expect(await shareSteps(services)).toEqual(["Step 2", "Step 3"])
})

it("shares nothing after Cancel", async () => {
  const { services } = await openBuilder()
  services.pdfPrinter.printToFile.mockReturnValueOnce(new Promise(() => undefined))

  await pressButtons("Create and share", "Cancel")

  await expectNoText("Creating your PDF")
  expect(services.shareSheet.shareFile).not.toHaveBeenCalled()
})

it("blocks the export past the image limit until an image is removed", async () => {
  await openBuilder({
    seedDatabase: async (database, { fileStore }) => {
      const memoKey = (await listMemos(database))[0]!.key
      await insertAttachment(database, fileStore, { memoKey, kind: "drawing" })
      for (let index = 0; index < MAX_PDF_IMAGE_COUNT; index += 1) {
        await insertAttachment(database, fileStore, { memoKey })
      }
    },
  })
  await expectText(/^A PDF holds up to 50 pictures, and this one has 51/)
  expect(await findControl("Create and share")).toBeDisabled()

  await pressControl("Remove: Drawing")

  expect(await findControl("Create and share")).toBeEnabled()
})

it("deletes a previewed file when the preview closes", async () => {
  const { services } = await openBuilder()
  const moveFile = vi.spyOn(services.fileStore, "moveFile")
  await pressControl("Preview")
  await findControl("Share")
  const [, uri] = moveFile.mock.lastCall!

  await pressControl("Back")

  await waitFor(async () => expect(await services.fileStore.getFileSize(uri)).toBe(null))
})

it("keeps a file shared from the preview until the next launch", async () => {
  const { services } = await openBuilder()
  await pressButtons("Preview", "Share", "Back")
  await expectText("1 chosen")
  const { uri } = await readSharedFile(services)

  await relaunchApp(services)

  await waitFor(async () => expect(await services.fileStore.getFileSize(uri)).toBe(null))
})

it("asks before discarding a typed title", async () => {
  await openBuilder()
  await fillField("Title", "Cookbook")

  await pressButtons("Back", "Keep editing")

  expect(await findField("Title")).toBeOnTheScreen()
})

it("closes without a question after the document was shared", async () => {
  const { services } = await openBuilder()
  await fillField("Title", "Cookbook")
  await shareSteps(services)

  await pressControl("Back")

  await expectNoText("1 chosen")
  expect(await findControl("New memo")).toBeOnTheScreen()
})

it("closes without a question after the document was shared from the preview", async () => {
  await openBuilder()
  await fillField("Title", "Cookbook")
  await pressButtons("Preview", "Share", "Back")
  await expectText("1 chosen")

  await pressControl("Back")

  expect(await findControl("New memo")).toBeOnTheScreen()
})

it("asks before discarding changes made after sharing", async () => {
  const { services } = await openBuilder()
  await shareSteps(services)

  await pressButtons("Remove: Step 1", "Back")

  await expectText("Discard this PDF?")
})
