import { rename } from "node:fs/promises"

import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { describe, expect, it, vi } from "vitest"

import { resolveStoredPath } from "@/lib/attachments/attachmentPaths"

import { listDocumentPaths } from "../attachmentFixture"
import { expectText, findControl, pressButtons } from "../interactions"
import { createNodeFileStore } from "../node/fileStore"
import { relaunchApp } from "../renderApp"
import { listImageUris, renderMemoWithAttachments } from "../renderAttachments"
import { createTemporaryDirectory } from "../temporaryDirectory"

describe("pages", () => {
  it("mounts a video's player only while its page shows", async () => {
    await renderMemoWithAttachments({ kind: "image" }, { kind: "video" })

    await pressButtons(/^Video/)
    await expectText("2 of 2")
    expect(await screen.findByTestId("video-player")).toBeOnTheScreen()
    await pressButtons("Photo, 1 of 2")

    await expectText("1 of 2")
    const player = screen.queryByTestId("video-player", { includeHiddenElements: true })
    expect(player).not.toBeOnTheScreen()
  })

  it("plays audio, and seeks within its duration", async () => {
    await renderMemoWithAttachments({ kind: "audio" })

    await pressButtons(/^Audio/, "Play", "Back 10 seconds", "Forward 10 seconds")

    expect(await findControl("Pause")).toBeOnTheScreen()
    const scrubber = await findControl("Playback position", "slider")
    expect(scrubber).toHaveAccessibilityValue({ text: "0:10 of 0:42" })
  })

  it("releases the audio player on closing", async () => {
    const { createAudioPlayer } = await renderMemoWithAttachments({ kind: "audio" })
    const player = { play: vi.fn(), pause: vi.fn(), seekTo: vi.fn(), release: vi.fn() }
    createAudioPlayer.mockReturnValue(player)

    await pressButtons(/^Audio/, "Close")

    expect(player.release).toHaveBeenCalledOnce()
  })

  it("counts a PDF's pages", async () => {
    await renderMemoWithAttachments({ kind: "pdf" })
    await pressButtons(/^PDF/)

    await fireEvent(await screen.findByTestId("pdf-pages"), "pageChange", 2, 5)

    await expectText("Page 2 of 5")
  })

  it("explains a PDF that cannot be opened", async () => {
    await renderMemoWithAttachments({ kind: "pdf" })
    await pressButtons(/^PDF/)

    await fireEvent(await screen.findByTestId("pdf-pages"), "error")

    await expectText("This file can’t be opened")
  })

  it("opens a model in the system's 3D viewer", async () => {
    const { modelPreview } = await renderMemoWithAttachments({ kind: "usdz", fileName: "Chair" })

    await pressButtons(/^3D model/, "View in 3D")

    expect(modelPreview?.previewModel).toHaveBeenCalledWith(
      expect.stringMatching(/\.usdz$/),
      "Chair",
    )
  })

  it("offers to share a model where the system has no 3D viewer", async () => {
    const services = await renderMemoWithAttachments({ kind: "usdz" })
    await relaunchApp({ ...services, modelPreview: null })

    await pressButtons(/^Kyoto/, /^3D model/, "Share model")

    expect(services.shareSheet.shareFile).toHaveBeenCalledWith({
      uri: expect.stringMatching(/\.usdz$/),
      mime: "model/vnd.usdz+zip",
    })
  })

  it("explains a missing file, and does not offer to share it", async () => {
    const { fileStore } = await renderMemoWithAttachments({ kind: "image" })
    await fileStore.deleteEntry(fileStore.documentDirectory)

    await pressButtons("Photo, 1 of 1")

    await expectText("This file is missing")
    expect(await findControl("Share")).toBeDisabled()
  })

  it("opens attachments after the document directory has moved", async () => {
    const services = await renderMemoWithAttachments({ kind: "image" }, { kind: "pdf" })
    const fileStore = createNodeFileStore(createTemporaryDirectory())
    await rename(
      new URL(services.fileStore.documentDirectory),
      new URL(fileStore.documentDirectory),
    )
    const [photoUri, pdfUri] = services.attachments.map(({ fileUri }) =>
      resolveStoredPath(fileStore, fileUri),
    )

    await relaunchApp({ ...services, fileStore })

    await pressButtons(/^Kyoto/, "Photo, 1 of 2")
    expect(listImageUris(await findControl("Photo, 1 of 2", "img"))).toEqual([photoUri])
    await pressButtons("Close", /^PDF/)
    expect(await screen.findByTestId("pdf-pages")).toHaveProp("uri", pdfUri)
    expect(await fileStore.getFileSize(pdfUri!)).toBeGreaterThan(0)
  })
})

describe("actions", () => {
  it("shares a document under its own name", async () => {
    const { shareSheet } = await renderMemoWithAttachments({ kind: "pdf", fileName: "Tax 1/2.PDF" })

    await pressButtons(/^PDF/, "Share")

    const file = { uri: expect.stringMatching(/\/Tax%201%202\.pdf$/), mime: "application/pdf" }
    await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalledWith(file))
  })

  it("deletes an attachment with its file, and shows its neighbor", async () => {
    const { attachments, fileStore } = await renderMemoWithAttachments(
      { kind: "image" },
      { kind: "pdf" },
    )

    await pressButtons(/^PDF/, "Delete")
    await expectText("Delete this PDF?")
    await pressButtons("Delete")

    expect(await findControl("Photo, 1 of 1", "img")).toBeOnTheScreen()
    await waitFor(() => expect(listDocumentPaths(fileStore)).toEqual([attachments[0]?.fileUri]))
  })

  it("returns to the memo after deleting the only attachment", async () => {
    await renderMemoWithAttachments({ kind: "image" })

    await pressButtons("Photo, 1 of 1", "Delete", "Delete")

    expect(await findControl("Add file")).toBeOnTheScreen()
  })
})
