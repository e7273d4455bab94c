import { waitFor } from "@testing-library/react-native"
import { expect, it } from "vitest"

import type { NotificationPermissions } from "@/lib/services/reminderServices"

import { createFakeServices, type FakeServices } from "../fakes/services"
import {
  expectNoText,
  expectText,
  fillField,
  findControl,
  pressButtons,
  pressControl,
  setAppState,
} from "../interactions"
import { buildSchedule, insertScheduledMemo } from "../reminderBuilders"
import { renderApp } from "../renderApp"

const DAILY = buildSchedule("daily", "2027-04-01T08:00")

/** Launches the app and opens a memo that has `schedules`. */
async function openMemo(
  schedules: (typeof DAILY)[],
  permissions: Partial<NotificationPermissions> = {},
) {
  const services = createFakeServices()
  Object.assign(services.scheduler.state.permissions, permissions)
  await renderApp({
    services,
    seedDatabase: database => insertScheduledMemo(database, { title: "Passport", schedules }),
  })
  await pressButtons(/^Passport/)
  return services
}

async function expectPendingRequests({ scheduler }: FakeServices, expected: object[]) {
  await waitFor(() => expect(scheduler.getPendingRequests()).toMatchObject(expected))
}

it("schedules at launch what was stored before the app was killed", async () => {
  const services = await openMemo([DAILY])

  await expectPendingRequests(services, [{ title: "Passport", hasDoneAction: false }])
})

it("shows the next time in words", async () => {
  await openMemo([DAILY])

  await expectText(/^Next: Tomorrow, 8:00/)
})

it("adds a weekly reminder on the chosen weekdays", async () => {
  const services = await openMemo([])

  await pressButtons("Add reminder")
  await pressControl("Weekly", "radio")
  await pressControl("Saturday", "checkbox")
  await pressButtons("Set reminder")

  await expectText(/^Reminder saved: Wed, Sat, 10:00/)
  await expectPendingRequests(services, [{ trigger: { weekday: 3 } }, { trigger: { weekday: 6 } }])
})

it("refuses a time that passes while the sheet is open", async () => {
  const { clock } = await openMemo([])
  await pressButtons("Add reminder")
  await findControl(/^When, Today, 10:00/)

  clock.setTime("2027-04-14T10:01")
  await pressButtons("Set reminder")

  await expectText("Pick a future time.")
})

it("keeps the sheet open when the save fails", async () => {
  const services = await openMemo([])
  services.setSqlFault(/insert into "schedules"/)

  await pressButtons("Add reminder", "Set reminder")

  await expectText(/storage is full/)
  expect(await findControl("Set reminder")).toBeOnTheScreen()
})

it("puts an edited title into the pending notification", async () => {
  const services = await openMemo([DAILY])

  await fillField("Title", "Visa")
  await pressButtons("Back")

  await expectPendingRequests(services, [{ title: "Visa" }])
})

it.each([
  { change: "disabling the schedule", applyChange: () => pressControl(/^Daily/, "switch") },
  {
    change: "deleting the schedule",
    applyChange: () => pressButtons(/^Daily/, "Delete reminder", "Delete"),
  },
  {
    change: "deleting the memo",
    applyChange: () => pressButtons("Memo options", "Delete memo", "Delete"),
  },
])("cancels the notification after $change", async ({ applyChange }) => {
  const services = await openMemo([DAILY])
  await expectPendingRequests(services, [{ title: "Passport" }])

  await applyChange()

  await expectPendingRequests(services, [])
})

it("says when the limit leaves a schedule out", async () => {
  const everyWeekday = buildSchedule("weekly", "2027-04-01T08:00", [0, 1, 2, 3])
  await openMemo([
    ...Array.from({ length: 16 }, () => everyWeekday),
    buildSchedule("none", "2027-06-01T09:00"),
  ])

  await expectText(/^Waiting for room/)
})

it("asks for permission when a reminder is set, not at launch", async () => {
  const services = await openMemo([DAILY], { notifications: "undetermined" })
  await pressButtons("Add reminder")
  expect(services.scheduler.requestNotificationPermission).not.toHaveBeenCalled()

  await pressButtons("Set reminder")

  await expectPendingRequests(services, [
    { trigger: { type: "date" } },
    { trigger: { type: "daily" } },
  ])
})

it("asks for permission when a Cycle memo is created", async () => {
  const services = await openMemo([], { notifications: "undetermined" })

  await pressButtons("Back", "New memo", /^Cycle/)

  await expectPendingRequests(services, [{ trigger: { type: "daily", hour: 8, minute: 0 } }])
})

it("saves without permission and links to the system settings", async () => {
  const { systemUi } = await openMemo([], { notifications: "denied" })

  await pressButtons("Add reminder", "Set reminder")
  await findControl(/^Today, 10:00/)
  await expectText("Notifications are off")
  await pressButtons("Open settings")

  await waitFor(() => expect(systemUi.openAppSettings).toHaveBeenCalledOnce())
})

it("starts the reminders once permission is given in the system settings", async () => {
  const services = await openMemo([DAILY], { notifications: "denied" })
  await expectText("Notifications are off")
  await expectPendingRequests(services, [])

  await setAppState("background")
  services.scheduler.state.permissions.notifications = "granted"
  await setAppState("active")

  await expectNoText("Notifications are off")
  await expectPendingRequests(services, [{ title: "Passport" }])
})

it("shows the notification permission in Settings", async () => {
  await openMemo([], { notifications: "denied" })

  await pressButtons("Back", "More", "Settings")

  expect(await findControl("Notifications, Off")).toBeOnTheScreen()
})

it("schedules again after exact alarms are allowed in Settings", async () => {
  const { scheduler } = await openMemo([DAILY], { exactAlarms: "denied" })

  await pressButtons("Back", "More", "Settings", /^On-time reminders/)

  await expectNoText("Off")
  await waitFor(() => expect(scheduler.scheduleNotification).toHaveBeenCalledTimes(2))
})

it("reports a failed read of a memo's schedules", async () => {
  const { services } = await renderApp({ memos: [{ title: "Passport" }] })
  await expectText("Passport")
  services.setSqlFault(/from "schedules" where "schedules"."memo_key"/)

  await pressButtons(/^Passport/)

  await expectText("This couldn’t be loaded")
})
