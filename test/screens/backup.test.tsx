import { waitFor } from "@testing-library/react-native"
import { eq } from "drizzle-orm"
import { expect, it, vi } from "vitest"

import { schedules } from "@/lib/database/schema"
import { listSchedules } from "@/lib/schedules/scheduleRepository"
import { getSettings, updateSettings } from "@/lib/settings/settingsRepository"

import { backUpDevice, createTestDevice, editArchiveEntry } from "../backupBuilders"
import { insertMemo, listTitles } from "../builders"
import type { FakeServices } from "../fakes/services"
import {
  expectNoText,
  expectText,
  fillField,
  findControl,
  pressButtons,
  pressControl,
} from "../interactions"
import { insertHabit } from "../reminderBuilders"
import { renderApp } from "../renderApp"

async function createBackupFile(password?: string) {
  const device = await createTestDevice()
  await insertMemo(device.database, { title: "From the old phone" })
  return { device, uri: await backUpDevice(device, password) }
}

async function chooseBackupFile(services: FakeServices, uri: string) {
  services.documentPicker.pickDocuments.mockResolvedValue([
    { uri, fileName: "backup.zip", mime: null, byteCount: null },
  ])
  await pressButtons("Restore or import", /^Restore from a backup/, "Choose a backup file")
}

async function openBackupForm() {
  const app = await renderApp({ memos: [{ title: "Lease" }] })
  await pressButtons("More", "Back up and restore, Never", "Back up now")
  return app
}

it("saves a backup, and then shows its age in More", async () => {
  const { services } = await openBackupForm()

  await pressButtons("Choose where to save")
  await expectText("Backup saved")
  await pressButtons("Done", "Back")

  await findControl("Back up and restore, Today")
  expect(await services.fileStore.listEntries(services.pickedDirectoryUri)).toHaveLength(1)
})

it("encrypts only once the password was typed the same way twice", async () => {
  const { services } = await openBackupForm()
  const createArchive = vi.spyOn(services.archiver, "createArchive")
  await pressControl(/^Protect with a password/, "switch")
  await fillField("Password", "secret")
  await fillField("Repeat the password", "secrte")
  await pressButtons("Choose where to save")
  await expectText("The two passwords are different.")

  await fillField("Repeat the password", "secret")
  await pressButtons("Choose where to save")

  await expectText("Backup saved")
  expect(createArchive.mock.calls.map(call => call[2]?.password)).toEqual(["secret"])
})

it("cancels a running backup without an error, and lets the screen sleep again", async () => {
  const { services, database } = await openBackupForm()
  services.archiver.createArchive = (_sourceUris, _uri, options) =>
    new Promise((_resolve, reject) => {
      options?.signal?.addEventListener("abort", () => reject(new Error("Operation cancelled")))
    })
  await pressButtons("Choose where to save")
  await expectText(/Packing the file/)
  expect(services.wakeLock.acquireLock).toHaveBeenCalledOnce()

  await pressButtons("Cancel")

  await findControl("Back up now")
  expect((await getSettings(database)).lastBackupAt).toBeNull()
  expect(services.wakeLock.releaseLock).toHaveBeenCalledOnce()
})

it("says how much space a backup lacks", async () => {
  const { services } = await openBackupForm()
  vi.spyOn(services.fileStore, "getFreeByteCount").mockResolvedValue(0)

  await pressButtons("Choose where to save")

  await expectText("No backup was made")
  await expectText(/Free up 1 MB/)
})

it("asks for a backup after 30 days of changes", async () => {
  await renderApp({
    memos: [{}],
    seedDatabase: database =>
      updateSettings(database, { lastBackupAt: Date.parse("2027-03-10T20:00Z") }),
  })

  await pressButtons("More")
  await findControl("Back up and restore, 35 days ago")
  await pressButtons("Back up", "Back up now", "Choose where to save", "Done", "Back")

  await findControl("Back up and restore, Today")
  await expectNoText(/aren’t in a backup yet/)
})

it("restores into an empty library after showing what the backup holds", async () => {
  const { uri } = await createBackupFile()
  const { services, database } = await renderApp()
  await chooseBackupFile(services, uri)
  await expectText("Restore this backup?")
  expect(await listTitles(database)).toEqual([])

  await pressButtons("Restore")
  await expectText("1 memo was added.")
  await pressButtons("Done", "Back")

  await expectText("From the old phone")
})

it("schedules only the enabled reminder after a restore, under new ids", async () => {
  const device = await createTestDevice()
  const enabled = await insertHabit(device.database, { title: "Stretch" })
  const disabled = await insertHabit(device.database, { title: "Run" })
  await device.database.update(schedules).set({ notificationIds: ["old-phone"] })
  await device.database
    .update(schedules)
    .set({ enabled: false })
    .where(eq(schedules.memoKey, disabled.key))
  const uri = await backUpDevice(device)
  const { services, database } = await renderApp()
  await chooseBackupFile(services, uri)

  await pressButtons("Restore", "Done")

  await waitFor(async () => {
    const requests = services.scheduler.getPendingRequests()
    expect(requests).toMatchObject([{ title: "Stretch" }])
    expect(await listSchedules(database, enabled.key)).toMatchObject([
      { notificationIds: [requests[0]?.id] },
    ])
    expect(await listSchedules(database, disabled.key)).toMatchObject([{ notificationIds: [] }])
  })
})

it("cancels opening a file whose provider never responds", async () => {
  const { services } = await renderApp()
  services.fileStore.getFileSize = async () => null
  services.fileStore.copyFile = () => new Promise(() => undefined)
  await chooseBackupFile(services, "content://drive/1")
  await expectText("Opening the backup")

  await pressButtons("Cancel")

  await expectNoText("Opening the backup")
})

it("asks again after a wrong password", async () => {
  const { uri } = await createBackupFile("secret")
  const { services } = await renderApp()
  await chooseBackupFile(services, uri)
  await fillField("Password", "guess")
  await pressButtons("Open backup")
  await expectText("That isn’t the password for this file.")

  await fillField("Password", "secret")
  await pressButtons("Open backup", "Restore")

  await expectText("Backup restored")
})

it("points to Import for an archive that is not a backup", async () => {
  const { device, uri } = await createBackupFile()
  const foreignUri = await editArchiveEntry(device, uri, "manifest.json", null)
  const { services } = await renderApp()

  await chooseBackupFile(services, foreignUri)

  await expectText("This isn’t a Sheaf backup. For files from other apps, use Import.")
})
