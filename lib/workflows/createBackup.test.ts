import { truncate } from "node:fs/promises"

import * as fc from "fast-check"
import { expect, it, vi } from "vitest"

import { deleteAttachment } from "@/lib/attachments/attachmentRepository"
import { listFilesRecursively } from "@/lib/files/directoryListing"
import { getSettings } from "@/lib/settings/settingsRepository"
import { insertAttachment } from "@/test/attachmentBuilders"
import {
  backUpDevice,
  captureLibraryState,
  createTestDevice,
  readMemos,
  restoreDevice,
  type TestDevice,
} from "@/test/backupBuilders"
import { insertMemo, listTitles } from "@/test/builders"
import { createTestJob } from "@/test/jobs"
import { insertRandomLibrary, libraryArbitrary } from "@/test/libraryArbitraries"

import { createBackup, type BackupProgress } from "./createBackup"

async function createDeviceWithAttachment() {
  const device = await createTestDevice()
  const { key: memoKey } = await insertMemo(device.database, { title: "Lease" })
  const options = { memoKey, kind: "pdf" as const }
  return {
    device,
    options,
    attachment: await insertAttachment(device.database, device.fileStore, options),
  }
}

function runBackup(device: TestDevice, job = createTestJob<BackupProgress>()) {
  return createBackup(device.database, device, { directory: device.pickedDirectory }, job)
}

async function expectNoBackup({ database, fileStore, pickedDirectoryUri }: TestDevice) {
  expect((await getSettings(database)).lastBackupAt).toBeNull()
  expect(await fileStore.listEntries(pickedDirectoryUri)).toEqual([])
  expect(await listFilesRecursively(fileStore, fileStore.cacheDirectory)).toEqual([])
}

it("backs up and restores any library to identical records and files", async () => {
  const passwordArbitrary = fc.constantFrom(undefined, "pässword 東京")
  const property = fc.asyncProperty(
    libraryArbitrary,
    passwordArbitrary,
    async (library, password) => {
      const source = await createTestDevice()
      const target = await createTestDevice()
      await insertRandomLibrary(source, library)

      await restoreDevice(target, await backUpDevice(source, password), { password })

      expect(await captureLibraryState(target)).toEqual(await captureLibraryState(source))
      expect(await readMemos(target)).toEqual(await readMemos(source))
    },
  )
  await fc.assert(property, { seed: 7, numRuns: 25 })
})

it("saves a dated file and records its time", async () => {
  const { device } = await createDeviceWithAttachment()
  device.clock.setTime("2027-04-14T18:05:09")

  await runBackup(device)

  expect(await device.fileStore.listEntries(device.pickedDirectoryUri)).toMatchObject([
    { name: "Sheaf-backup-2027-04-14-180509.zip" },
  ])
  expect((await getSettings(device.database)).lastBackupAt).toBe(device.clock.getCurrentTime())
})

it("encrypts every entry when there is a password", async () => {
  const { device } = await createDeviceWithAttachment()

  const entries = await device.archiver.listEntries(await backUpDevice(device, "secret"))

  expect(entries.map(entry => entry.isEncrypted)).toEqual(Array(6).fill(true))
})

it("accepts the password whether or not its accents are composed", async () => {
  const { device } = await createDeviceWithAttachment()
  const target = await createTestDevice()

  await restoreDevice(target, await backUpDevice(device, "cafe\u0301"), { password: "caf\u00e9" })

  expect(await listTitles(target.database)).toEqual(["Lease"])
})

it("never reads an attachment into memory or copies it", async () => {
  const { device, attachment } = await createDeviceWithAttachment()
  const guardFiles = (original: TestDevice): TestDevice => ({
    ...original,
    fileStore: {
      ...original.fileStore,
      copyFile: () => Promise.reject(new Error("copyFile was called")),
      readBase64: () => Promise.reject(new Error("readBase64 was called")),
      readBytes: (uri, ...range) => {
        expect(uri).toMatch(/\.jsonl?$/)
        return original.fileStore.readBytes(uri, ...range)
      },
    },
  })
  const target = await createTestDevice()

  await restoreDevice(guardFiles(target), await backUpDevice(guardFiles(device)))

  expect(await captureLibraryState(target)).toHaveProperty([attachment.fileUri])
})

it("leaves out and reports an attachment whose file is gone", async () => {
  const { device, attachment } = await createDeviceWithAttachment()
  await device.fileStore.deleteEntry(device.fileStore.documentDirectory + attachment.fileUri)

  expect(await runBackup(device)).toMatchObject({
    skippedAttachmentCount: 1,
    manifest: { counts: { memos: 1, attachments: 0 } },
  })
})

it("leaves out the file of an attachment that was just deleted", async () => {
  const { device, options, attachment } = await createDeviceWithAttachment()
  await insertAttachment(device.database, device.fileStore, options)
  await deleteAttachment(device.database, attachment.id)

  const entries = await device.archiver.listEntries(await backUpDevice(device))

  expect(entries.filter(entry => entry.path.includes(attachment.id))).toEqual([])
})

it("refuses at once when free space is short", async () => {
  const { device } = await createDeviceWithAttachment()
  vi.spyOn(device.fileStore, "getFreeByteCount").mockResolvedValue(1000)
  const onProgress = vi.fn()

  const result = runBackup(device, createTestJob(onProgress))

  await expect(result).rejects.toMatchObject({ code: "freeSpaceInsufficient" })
  expect(onProgress).not.toHaveBeenCalled()
})

it("does not count an archive that was written incompletely", async () => {
  const { device } = await createDeviceWithAttachment()
  const { createArchive } = device.archiver
  device.archiver.createArchive = async (sourceUris, archiveUri) => {
    await createArchive(sourceUris, archiveUri)
    await truncate(new URL(archiveUri), 400)
  }

  await expect(runBackup(device)).rejects.toMatchObject({ code: "copyUnverified" })
  await expectNoBackup(device)
})

it("does not count a copy that reads back differently", async () => {
  const { device } = await createDeviceWithAttachment()
  const { saveFile } = device.pickedDirectory
  device.pickedDirectory.saveFile = async uri => ({ ...(await saveFile(uri)), isIdentical: false })

  await expect(runBackup(device)).rejects.toMatchObject({ code: "copyUnverified" })
  await expectNoBackup(device)
})

it.each(["collecting", "compressing", "verifying", "saving"])(
  "leaves nothing behind when cancelled while %s",
  async stage => {
    const { device } = await createDeviceWithAttachment()
    const job = createTestJob<BackupProgress>((progress, cancelJob) => {
      if (progress.stage === stage) cancelJob()
    })

    await expect(runBackup(device, job)).rejects.toMatchObject({ name: "AbortError" })
    await expectNoBackup(device)
  },
)
