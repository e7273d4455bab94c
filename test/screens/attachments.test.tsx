import { truncate } from "node:fs/promises"

import { fireEvent, screen, waitFor } from "@testing-library/react-native"
import { describe, expect, it, vi } from "vitest"

import { attachments } from "@/lib/database/schema"

import { createImageBytes, FILE_HEADERS, writeSourceFile } from "../attachmentBuilders"
import { listDocumentPaths } from "../attachmentFixture"
import { expectText, findControl, pressAndroidBack, pressButtons } from "../interactions"
import { relaunchApp } from "../renderApp"
import { listImageUris, renderMemoWithAttachments } from "../renderAttachments"

describe("adding", () => {
  it("blocks the app, back button included, and shows which file it is writing", async () => {
    const { fileStore, documentPicker } = await renderMemoWithAttachments()
    const pdf = await writeSourceFile(fileStore, "Form.pdf", FILE_HEADERS.pdf)
    documentPicker.pickDocuments.mockResolvedValue([pdf, pdf, pdf])
    vi.spyOn(fileStore, "copyFile")
      .mockResolvedValueOnce()
      .mockReturnValueOnce(new Promise(() => undefined))

    await pressButtons("Add file")
    await expectText("2 of 3 · 1 KB")
    await pressAndroidBack()

    await expectText("Saving media — keep the app open")
    expect(screen.queryByRole("button")).not.toBeOnTheScreen()
  })

  it("names each refused file and its cause, and adds the rest", async () => {
    const { fileStore, documentPicker } = await renderMemoWithAttachments()
    documentPicker.pickDocuments.mockResolvedValue([
      await writeSourceFile(fileStore, "Plan.docx", "text"),
      await writeSourceFile(fileStore, "Chair.usdz", FILE_HEADERS.usdz),
    ])

    await pressButtons("Add file")

    await expectText("Plan.docx")
    await expectText(/^This kind of file can’t be attached/)
    await pressButtons("Got it")
    expect(await findControl("3D model, 1 of 1, Chair.usdz, 1 KB")).toBeOnTheScreen()
  })

  it("reports a full disk, and saves the file on Retry", async () => {
    const { fileStore, documentPicker } = await renderMemoWithAttachments()
    const pdf = await writeSourceFile(fileStore, "Form.pdf", FILE_HEADERS.pdf)
    documentPicker.pickDocuments.mockResolvedValue([pdf])
    vi.spyOn(fileStore, "copyFile").mockRejectedValueOnce(new Error("ENOSPC"))

    await pressButtons("Add file")
    await expectText(/storage is full/)
    await pressButtons("Got it", "Retry")

    expect(await findControl(/^PDF, 1 of 1/)).toBeOnTheScreen()
  })

  it("leaves nothing behind when the picker is cancelled", async () => {
    const { database, ...services } = await renderMemoWithAttachments()

    await pressButtons("Add photos or videos", "Back")
    await relaunchApp(services)

    await findControl(/^Kyoto/)
    expect(services.mediaPicker.pickFromLibrary).toHaveBeenCalledOnce()
    expect(await database.$count(attachments)).toBe(0)
  })
})

describe("camera", () => {
  it("opens from the Photo shortcut, and stores when the photo was taken", async () => {
    const { database, fileStore, mediaPicker } = await renderMemoWithAttachments()
    const photo = await writeSourceFile(fileStore, "a.jpg", await createImageBytes(40, 30))
    const exif = { DateTimeOriginal: "2027:04:14 09:41:00" }
    mediaPicker.captureWithCamera.mockResolvedValue([{ ...photo, exif }])

    await pressButtons("Back", "New memo", "Photo")

    await findControl("Photo, 1 of 1")
    expect(mediaPicker.captureWithCamera).toHaveBeenCalledExactlyOnceWith("image")
    const rows = await database.select().from(attachments)
    expect(rows).toMatchObject([{ capturedAt: "2027-04-14T09:41:00" }])
  })

  it("explains a refused permission, and leads to the settings", async () => {
    const { mediaPicker, systemUi } = await renderMemoWithAttachments()
    mediaPicker.requestCameraPermission.mockResolvedValue(false)

    await pressButtons("Camera", "Take photo")
    await expectText("Camera access is off")
    await pressButtons("Open settings")

    expect(systemUi.openAppSettings).toHaveBeenCalledOnce()
    expect(mediaPicker.captureWithCamera).not.toHaveBeenCalled()
  })

  it("offers to save a recorded video elsewhere if it is over the limit", async () => {
    const { fileStore, mediaPicker, shareSheet } = await renderMemoWithAttachments()
    const uri = `${fileStore.cacheDirectory}a.mp4`
    mediaPicker.captureWithCamera.mockImplementation(async () => {
      await fileStore.writeFile(uri, FILE_HEADERS.video)
      await truncate(new URL(uri), 200_000_001)
      return [{ uri, fileName: null, exif: null }]
    })

    await pressButtons("Camera", "Record video")
    await expectText(/can be up to 200 MB/)
    await pressButtons("Save it elsewhere")

    expect(shareSheet.shareFile).toHaveBeenCalledWith({ uri, mime: "video/*" })
    await waitFor(async () => expect(await fileStore.getFileSize(uri)).toBe(200_000_001))
  })
})

describe("strip and row", () => {
  it("reorders by drag", async () => {
    await renderMemoWithAttachments({ kind: "image" }, { kind: "pdf" }, { kind: "audio" })

    await fireEvent(await findControl(/^Audio/), "dragEnd", { fromIndex: 2, toIndex: 0 })

    expect(await findControl(/^Audio, 1 of 3/)).toBeOnTheScreen()
    expect(await findControl(/^PDF, 3 of 3/)).toBeOnTheScreen()
  })

  it("reorders by a screen reader's action", async () => {
    await renderMemoWithAttachments({ kind: "image" }, { kind: "pdf" })
    const event = { nativeEvent: { actionName: "moveLater" } }

    await fireEvent(await findControl("Photo, 1 of 2"), "accessibilityAction", event)

    expect(await findControl("Photo, 2 of 2")).toBeOnTheScreen()
  })

  it("shows the first picture and the count in the row", async () => {
    const { attachments, fileStore } = await renderMemoWithAttachments(
      { kind: "pdf" },
      { kind: "video" },
      { kind: "image" },
    )

    await pressButtons("Back")

    const row = await findControl(/^Kyoto.*3 attachments/)
    expect(listImageUris(row)).toEqual([
      `${fileStore.documentDirectory}${attachments[1]?.posterUri}`,
    ])
  })

  it("deletes the files with their memo", async () => {
    const { fileStore } = await renderMemoWithAttachments({ kind: "video" }, { kind: "image" })

    await pressButtons("Memo options", "Delete memo", "Delete")

    await waitFor(() => expect(listDocumentPaths(fileStore)).toEqual([]))
  })
})
