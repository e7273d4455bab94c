import { waitFor } from "@testing-library/react-native"
import { expect, it } from "vitest"

import { getMemoText } from "@/lib/memos/memoRepository"

import { createImageBytes, insertAttachment } from "../attachmentBuilders"
import { createFakeServices } from "../fakes/services"
import { expectText, findField, pressButtons, pressControl } from "../interactions"
import { buildPageLines } from "../recognizedLines"
import { renderApp } from "../renderApp"

const RECEIPT_LINES = buildPageLines([["Juniper Café"], ["Flat white", "4.50"]]).reverse()

async function openPhoto(photoOptions = {}, services = createFakeServices()) {
  const { database } = await renderApp({
    services,
    memos: [{ title: "Breakfast", content: "With Mia" }],
    seedDatabase: seededDatabase =>
      insertAttachment(seededDatabase, services.fileStore, { memoKey: 1, ...photoOptions }),
  })
  await pressButtons(/^Breakfast/, "Photo, 1 of 1")
  return {
    recognizeText: services.textRecognizer.recognizeText,
    getStoredContent: async () => (await getMemoText(database, 1)).content,
  }
}

it("appends the text of an image to Content in reading order", async () => {
  const { recognizeText, getStoredContent } = await openPhoto()
  recognizeText.mockResolvedValue(RECEIPT_LINES)

  await pressControl("Extract text")
  await expectText("Text added to Content")
  await pressControl("Close")

  const expectedContent = "With Mia\n\nJuniper Café\nFlat white 4.50"
  expect(await findField("Content")).toHaveDisplayValue(expectedContent)
  expect(await getStoredContent()).toBe(expectedContent)
})

it("says so when an image has no text", async () => {
  const { getStoredContent } = await openPhoto()

  await pressControl("Extract text")

  await expectText("No text found")
  expect(await getStoredContent()).toBe("With Mia")
})

it("reports a failed recognition, and succeeds on a second try", async () => {
  const { recognizeText } = await openPhoto()
  recognizeText
    .mockRejectedValueOnce(new Error("injected failure"))
    .mockResolvedValue(RECEIPT_LINES)

  await pressControl("Extract text")
  await expectText(/couldn’t be read/)
  await pressControl("Extract text")

  await expectText("Text added to Content")
})

it("reads a 1080×8000 screenshot from the original, then deletes the original", async () => {
  const services = createFakeServices()
  const { fileStore, textRecognizer } = services
  const originalByteCount = (await createImageBytes(1080, 8000)).length
  textRecognizer.recognizeText.mockImplementation(async (uri, tile) => {
    const isOriginal = (await fileStore.getFileSize(uri)) === originalByteCount
    return isOriginal && tile?.y === 0 ? RECEIPT_LINES : []
  })
  const { getStoredContent } = await openPhoto(
    { width: 1080, height: 8000, keepsOriginal: true },
    services,
  )

  await pressControl("Extract text")

  await expectText("Text added to Content")
  expect(await getStoredContent()).toContain("Flat white 4.50")
  const [originalUri] = textRecognizer.recognizeText.mock.lastCall!
  await waitFor(async () => expect(await fileStore.getFileSize(originalUri)).toBeNull())
})
