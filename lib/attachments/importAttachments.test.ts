import { readFile, truncate } from "node:fs/promises"

import { describe, expect, it, vi } from "vitest"

import { createImageBytes, FILE_HEADERS, writeSourceFile } from "@/test/attachmentBuilders"
import { createAttachmentFixture } from "@/test/attachmentFixture"

import { resolveStoredPath } from "./attachmentPaths"
import { listAttachments } from "./attachmentRepository"
import { deleteQueuedFiles } from "./fileDeletion"
import { completeAttachment } from "./importAttachments"

describe("accepted files", () => {
  it.each([
    ["clip.MOV", "\0\0\0\x14ftypqt  ", "video", ".mov"],
    ["Voice.m4a", FILE_HEADERS.video, "audio", ".m4a"],
    ["song.mp3", "ID3\x04", "audio", ".mp3"],
    ["scan", FILE_HEADERS.pdf, "pdf", ".pdf"],
    ["100% 京都 #1.pdf", `\uFEFF\r\n${FILE_HEADERS.pdf}`, "pdf", ".pdf"],
    ["chair.usdz", FILE_HEADERS.usdz, "usdz", ".usdz"],
  ])("stores %s unchanged, by its content", async (fileName, content, kind, extension) => {
    const { fileStore, importSources } = await createAttachmentFixture()

    const result = await importSources(await writeSourceFile(fileStore, fileName, content))

    const attachment = result.attachments[0]!
    const fileUri = `media/attachments/${attachment.id}${extension}`
    expect(attachment).toMatchObject({ kind, fileName, fileUri, status: "ready" })
    expect(await readFile(new URL(resolveStoredPath(fileStore, fileUri)), "utf8")).toBe(content)
  })

  it("gives a video a poster and a duration", async () => {
    const { fileStore, importSources, listStoredPaths } = await createAttachmentFixture()

    const result = await importSources(
      await writeSourceFile(fileStore, "a.mp4", FILE_HEADERS.video),
    )

    expect(result.attachments).toMatchObject([{ durationMs: 42_000 }])
    expect(listStoredPaths()).toContain(result.attachments[0]?.posterUri)
  })

  it("moves a temporary source, and leaves any other source in place", async () => {
    const { fileStore, importSources } = await createAttachmentFixture()
    const pickerCopy = await writeSourceFile(fileStore, "a.pdf", FILE_HEADERS.pdf)
    const userFile = await writeSourceFile(fileStore, "b.pdf", FILE_HEADERS.pdf)

    await importSources({ ...pickerCopy, isTemporary: true }, userFile)

    expect(await fileStore.getFileSize(pickerCopy.uri)).toBeNull()
    expect(await fileStore.getFileSize(userFile.uri)).toBe(FILE_HEADERS.pdf.length)
  })
})

describe("refused files", () => {
  it.each([
    ["video", 200_000_000, "videoTooLarge"],
    ["pdf", 50_000_000, "documentTooLarge"],
    ["usdz", 50_000_000, "documentTooLarge"],
  ] as const)("accepts a %s of %i bytes, and refuses one byte more", async (kind, limit, code) => {
    const { fileStore, importSources } = await createAttachmentFixture()
    const atLimit = await writeSourceFile(fileStore, "at", FILE_HEADERS[kind])
    const overLimit = await writeSourceFile(fileStore, "over", FILE_HEADERS[kind])
    await truncate(new URL(atLimit.uri), limit)
    await truncate(new URL(overLimit.uri), limit + 1)
    const copyFile = vi.spyOn(fileStore, "copyFile")

    const result = await importSources(overLimit, { ...atLimit, isTemporary: true })

    expect(result).toMatchObject({
      attachments: [{ fileName: "at", bytes: limit }],
      failures: [{ fileName: "over", error: { code } }],
    })
    expect(copyFile).not.toHaveBeenCalled()
  })

  it.each([
    ["notes.txt", "Hello", "attachmentUnsupported"],
    ["blank.pdf", "", "attachmentEmpty"],
    ["login.pdf", "<html>", "attachmentDamaged"],
    ["archive.usdz", `PK\x03\x04${"\0".repeat(26)}readme.txt`, "attachmentDamaged"],
    ["truncated.jpg", new Uint8Array([0xff, 0xd8, 0xff, 0xe0]), "attachmentDamaged"],
  ])("refuses %s, keeps nothing of it, and imports the next file", async (name, content, code) => {
    const { database, fileStore, memoKey, ...fixture } = await createAttachmentFixture()

    const result = await fixture.importSources(
      await writeSourceFile(fileStore, name, content),
      await writeSourceFile(fileStore, "valid.pdf", FILE_HEADERS.pdf),
    )
    await deleteQueuedFiles(database, fileStore)

    expect(result.failures).toMatchObject([{ fileName: name, error: { code } }])
    expect(await listAttachments(database, memoKey)).toMatchObject([{ fileName: "valid.pdf" }])
    expect(fixture.listStoredPaths()).toEqual([result.attachments[0]?.fileUri])
  })

  it("keeps an unplayable video as failed if it is the user's only copy", async () => {
    const { database, fileStore, memoKey, services, ...fixture } = await createAttachmentFixture()
    vi.spyOn(services.mediaInspector, "inspectVideo").mockResolvedValue(null)
    const source = await writeSourceFile(fileStore, "a.mp4", FILE_HEADERS.video)

    await fixture.importSources({ ...source, isTemporary: true, isOnlyCopy: true })
    await deleteQueuedFiles(database, fileStore)

    expect(await listAttachments(database, memoKey)).toMatchObject([{ status: "failed" }])
    expect(fixture.listStoredPaths()).toHaveLength(1)
  })
})

describe("retry", () => {
  it("completes a photo whose source was moved before the disk filled up", async () => {
    const { database, fileStore, memoKey, services, ...fixture } = await createAttachmentFixture()
    const source = await writeSourceFile(fileStore, "a.jpg", await createImageBytes(40, 30))
    vi.spyOn(fileStore, "getFreeByteCount").mockResolvedValueOnce(0)
    await fixture.importSources({ ...source, isTemporary: true })
    const [failedPhoto] = await listAttachments(database, memoKey)
    expect(failedPhoto?.status).toBe("failed")

    await completeAttachment(database, services, failedPhoto!)

    expect(await listAttachments(database, memoKey)).toMatchObject([{ status: "ready", width: 40 }])
  })

  it("replaces a partial copy", async () => {
    const { database, fileStore, memoKey, services, ...fixture } = await createAttachmentFixture()
    vi.spyOn(fileStore, "copyFile").mockImplementationOnce(async (_sourceUri, destinationUri) => {
      await fileStore.writeFile(destinationUri, "%P")
      throw new Error("ENOSPC")
    })
    await fixture.importSources(await writeSourceFile(fileStore, "a.pdf", FILE_HEADERS.pdf))
    const [failedPdf] = await listAttachments(database, memoKey)

    const { fileUri } = await completeAttachment(database, services, failedPdf!)

    const content = await readFile(new URL(resolveStoredPath(fileStore, fileUri)), "utf8")
    expect(content).toBe(FILE_HEADERS.pdf)
  })
})
