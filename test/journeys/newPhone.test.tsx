import { screen, waitFor } from "@testing-library/react-native"
import { expect, it } from "vitest"

import type { Database } from "@/lib/database/database"
import { schedules } from "@/lib/database/schema"

import { insertAttachment } from "../attachmentBuilders"
import { insertMemo } from "../builders"
import { createFakeServices, type FakeServices } from "../fakes/services"
import { expectText, fillField, findControl, pressButtons, pressControl } from "../interactions"
import { buildSchedule, insertHabit, insertScheduledMemo } from "../reminderBuilders"
import { renderApp } from "../renderApp"
import { listImageUris } from "../renderAttachments"

const PASSWORD = "plum jam in August"

async function seedLibrary(database: Database, { fileStore }: FakeServices) {
  const nextWeek = [buildSchedule("none", "2027-04-21T10:00")]
  await insertScheduledMemo(database, { title: "Disabled reminder", schedules: nextWeek })
  await database.update(schedules).set({ enabled: false })
  await insertScheduledMemo(database, { title: "Dentist", schedules: nextWeek })
  await insertHabit(database, { title: "Stretch", doneDates: ["2027-04-12", "2027-04-13"] })
  const { key: memoKey } = await insertMemo(database, {
    title: "Kyoto",
    content: "Up at five for the gates.",
    entries: [{ amountMinor: 1840 }, { direction: "income", amountMinor: 5000 }],
  })
  await insertAttachment(database, fileStore, { memoKey })
}

/** Returns the bytes, in base64, of the file that the open editor shows as its photo. */
async function readDisplayedPhoto({ fileStore }: FakeServices) {
  return fileStore.readBase64(listImageUris(await findControl(/^Photo, 1 of 1/))[0]!)
}

async function backUpOldPhone() {
  const { services } = await renderApp({ seedDatabase: seedLibrary })
  await pressButtons(/^Kyoto/)
  const photo = await readDisplayedPhoto(services)
  await pressButtons("Back", "More", /^Back up and restore/, "Back up now")
  await pressControl(/^Protect with a password/, "switch")
  await fillField("Password", PASSWORD)
  await fillField("Repeat the password", PASSWORD)
  await pressButtons("Choose where to save")
  await expectText("Backup saved")
  await screen.unmount()
  const [file] = await services.fileStore.listEntries(services.pickedDirectoryUri)
  return { uri: file!.uri, photo }
}

async function restoreOnNewPhone(uri: string) {
  const services = createFakeServices()
  services.scheduler.state.permissions.notifications = "undetermined"
  services.documentPicker.pickDocuments.mockResolvedValue([
    { uri, fileName: "backup.zip", mime: null, byteCount: null },
  ])
  await renderApp({ services })
  await pressButtons("Restore or import", /^Restore from a backup/, "Choose a backup file")
  await fillField("Password", PASSWORD)
  await pressButtons("Open backup", "Restore")
  await expectText("4 memos were added.")
  await pressButtons("Done", "Back")
  return services
}

it("moves memos, photos, amounts, habits and pending reminders to a new phone", async () => {
  const { uri, photo } = await backUpOldPhone()

  const services = await restoreOnNewPhone(uri)

  await pressButtons(/^Kyoto/)
  expect(await screen.findByDisplayValue("Up at five for the gates.")).toBeOnTheScreen()
  expect(await readDisplayedPhoto(services)).toBe(photo)
  await pressButtons("Back", "Money")
  expect(await screen.findByLabelText("Net, +$31.60")).toBeOnTheScreen()
  await pressButtons(/^Habits/)
  await expectText("2 days")
  await waitFor(() => {
    const titles = services.scheduler.getPendingRequests().map(request => request.title)
    expect(titles.sort()).toEqual(["Dentist", "Stretch"])
  })
})
