import { describe, expect, it, vi } from "vitest"

import { attachments } from "@/lib/database/schema"
import { deleteMemos } from "@/lib/workflows/deleteMemos"
import { insertAttachment } from "@/test/attachmentBuilders"
import { createAttachmentFixture } from "@/test/attachmentFixture"

import { deleteAttachment, storeRecognizedLines } from "./attachmentRepository"
import { deleteQueuedFiles, startFileDeletion } from "./fileDeletion"

describe("file deletion", () => {
  it("deletes a video and its poster after the commit that deletes the attachment", async () => {
    const { database, fileStore, memoKey, listStoredPaths } = await createAttachmentFixture()
    const photo = await insertAttachment(database, fileStore, { memoKey })
    const video = await insertAttachment(database, fileStore, { memoKey, kind: "video" })
    startFileDeletion(database, fileStore)

    await deleteAttachment(database, video.id)

    await expect.poll(listStoredPaths).toEqual([photo.fileUri])
  })

  it("deletes a memo's files at the next launch if the app was killed after the commit", async () => {
    const { database, fileStore, memoKey, listStoredPaths } = await createAttachmentFixture()
    await insertAttachment(database, fileStore, { memoKey, keepsOriginal: true })
    await deleteMemos(database, [memoKey])
    expect(listStoredPaths()).toHaveLength(2)

    startFileDeletion(database, fileStore)

    await expect.poll(listStoredPaths).toEqual([])
  })

  it("deletes only the original once a photo's text is stored", async () => {
    const { database, fileStore, memoKey, listStoredPaths } = await createAttachmentFixture()
    const photo = await insertAttachment(database, fileStore, { memoKey, keepsOriginal: true })

    await storeRecognizedLines(database, photo.id, [])
    await deleteQueuedFiles(database, fileStore)

    expect(listStoredPaths()).toEqual([photo.fileUri])
  })

  it("deletes nothing when the database is empty", async () => {
    const { database, fileStore, memoKey, listStoredPaths } = await createAttachmentFixture()
    const photo = await insertAttachment(database, fileStore, { memoKey })

    await deleteQueuedFiles((await createAttachmentFixture()).database, fileStore)

    expect(listStoredPaths()).toEqual([photo.fileUri])
  })

  it("keeps a file whose row is deleted and inserted again, as in a restore", async () => {
    const { database, fileStore, memoKey, listStoredPaths } = await createAttachmentFixture()
    const photo = await insertAttachment(database, fileStore, { memoKey })

    await database.runTransaction(async transaction => {
      await transaction.delete(attachments)
      await transaction.insert(attachments).values(photo)
    })
    await deleteQueuedFiles(database, fileStore)

    expect(listStoredPaths()).toEqual([photo.fileUri])
  })

  it("skips a file that cannot be deleted, and deletes it on a later run", async () => {
    const { database, fileStore, memoKey, listStoredPaths } = await createAttachmentFixture()
    await insertAttachment(database, fileStore, { memoKey, kind: "video" })
    await deleteMemos(database, [memoKey])
    vi.spyOn(console, "warn").mockImplementationOnce(() => undefined)
    vi.spyOn(fileStore, "deleteEntry").mockRejectedValueOnce(new Error("EBUSY"))

    await deleteQueuedFiles(database, fileStore)
    expect(listStoredPaths()).toHaveLength(1)

    await deleteQueuedFiles(database, fileStore)
    expect(listStoredPaths()).toEqual([])
  })
})
