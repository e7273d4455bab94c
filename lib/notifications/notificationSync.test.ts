import { describe, expect, it, vi } from "vitest"

import { schedules } from "@/lib/database/schema"
import { setCompletion } from "@/lib/habits/habitRepository"
import { createI18n } from "@/lib/i18n/i18n"
import { updateMemoText } from "@/lib/memos/memoRepository"
import { listSchedules } from "@/lib/schedules/scheduleRepository"
import type { DeliveredNotification } from "@/lib/services/reminderServices"
import { updateSettings } from "@/lib/settings/settingsRepository"
import { createTestDatabase } from "@/test/database"
import { createFakeClock } from "@/test/fakes/clock"
import { createFakeScheduler } from "@/test/fakes/reminderServices"
import { buildSchedule, insertHabit, type ScheduledMemoOptions } from "@/test/reminderBuilders"
import { setTimeZone } from "@/test/timeZone"

import { createNotificationSync } from "./notificationSync"

const { t } = createI18n()

/** Stores one habit on an Android phone and applies the first plan. */
async function createFixture(habitOptions?: ScheduledMemoOptions) {
  const clock = createFakeClock("2027-04-14T07:00")
  const database = await createTestDatabase(clock)
  const scheduler = createFakeScheduler(clock, "android")
  const memo = await insertHabit(database, habitOptions)
  const syncNotifications = createNotificationSync(database, scheduler)
  const runSync = () => syncNotifications({ t, permissions: scheduler.state.permissions })
  await runSync()

  function deliverUntil(localTime: string) {
    clock.setTime(localTime)
    return scheduler.deliverDueNotifications().map(({ deliveredAt }) => new Date(deliveredAt))
  }
  return { clock, database, scheduler, memo, runSync, deliverUntil }
}

it("skips today for a habit that is done before its time", async () => {
  const { database, memo, runSync, deliverUntil } = await createFixture()

  await setCompletion(database, { memoKey: memo.key, date: "2027-04-14", isDone: true })
  await runSync()

  expect(deliverUntil("2027-04-15T23:00")).toEqual([new Date("2027-04-15T20:00")])
})

it("notifies today again after Done is undone", async () => {
  const { database, memo, runSync, deliverUntil } = await createFixture({
    doneDates: ["2027-04-14"],
  })

  await setCompletion(database, { memoKey: memo.key, date: "2027-04-14", isDone: false })
  await runSync()

  expect(deliverUntil("2027-04-14T23:00")).toEqual([new Date("2027-04-14T20:00")])
})

it("follows the wall clock from London to Tokyo", async () => {
  setTimeZone("Europe/London")
  const { scheduler, runSync, deliverUntil } = await createFixture({
    schedules: [buildSchedule("daily", "2027-04-10T08:00")],
  })

  scheduler.changeTimeZone("Asia/Tokyo")
  await runSync()

  expect(deliverUntil("2027-04-15T23:00")).toEqual([new Date("2027-04-15T08:00+09:00")])
})

it("neither schedules nor commits when nothing has changed", async () => {
  const { database, scheduler, runSync } = await createFixture()
  const commitListener = vi.fn()
  database.addCommitListener(commitListener)

  await runSync()

  expect(scheduler.scheduleNotification).toHaveBeenCalledOnce()
  expect(commitListener).not.toHaveBeenCalled()
})

it("reschedules only the memo whose title changed", async () => {
  const { database, scheduler, memo, runSync } = await createFixture()
  await insertHabit(database, { title: "Read" })
  await runSync()
  scheduler.scheduleNotification.mockClear()

  await updateMemoText(database, memo.key, { title: "Yoga" })
  await runSync()

  expect(scheduler.scheduleNotification.mock.calls).toMatchObject([[{ title: "Yoga" }]])
})

it("keeps a request pending when replacing its text does not complete", async () => {
  const { database, scheduler, memo, runSync } = await createFixture()
  vi.spyOn(console, "warn").mockImplementationOnce(() => undefined)
  scheduler.scheduleNotification.mockRejectedValueOnce(new Error("injected failure"))

  await updateMemoText(database, memo.key, { title: "Yoga" })
  await runSync()

  expect(scheduler.getPendingRequests()).toMatchObject([{ title: "Stretch" }])
})

it("schedules listed requests again at launch, since a force stop removes their alarms", async () => {
  const { database, scheduler } = await createFixture()

  await createNotificationSync(database, scheduler)({ t, permissions: scheduler.state.permissions })

  expect(scheduler.scheduleNotification).toHaveBeenCalledTimes(2)
  expect(scheduler.getPendingRequests()).toHaveLength(1)
})

it("stores the pending ids again after a restore has cleared them", async () => {
  const { database, scheduler, memo, runSync } = await createFixture()

  await database.update(schedules).set({ notificationIds: [] })
  await runSync()

  expect(await listSchedules(database, memo.key)).toMatchObject([
    { notificationIds: [scheduler.getPendingRequests()[0]?.id] },
  ])
})

it("clears the ids of a disabled schedule", async () => {
  const { database, memo, runSync } = await createFixture()

  await database.update(schedules).set({ enabled: false })
  await runSync()

  expect(await listSchedules(database, memo.key)).toMatchObject([{ notificationIds: [] }])
})

it("removes memo text from pending and delivered notifications when the lock is enabled", async () => {
  const { database, scheduler, runSync, deliverUntil } = await createFixture({ content: "Secret" })
  deliverUntil("2027-04-14T21:00")

  await updateSettings(database, { isLockEnabled: true })
  await runSync()

  expect(scheduler.getPendingRequests()).toMatchObject([
    { title: "Reminder", body: "Unlock Sheaf to see it." },
  ])
  expect(await scheduler.listDeliveredNotifications()).toEqual([])
})

it("dismisses today's notification once the habit is done", async () => {
  const { database, scheduler, memo, runSync, deliverUntil } = await createFixture()
  deliverUntil("2027-04-14T21:00")

  await setCompletion(database, { memoKey: memo.key, date: "2027-04-14", isDone: true })
  await runSync()

  expect(await scheduler.listDeliveredNotifications()).toEqual([])
})

it("reports a rejected request and retries it on the next call", async () => {
  const { database, scheduler, runSync } = await createFixture()
  vi.spyOn(console, "warn").mockImplementationOnce(() => undefined)
  scheduler.scheduleNotification.mockRejectedValueOnce(new Error("injected failure"))
  await insertHabit(database, { title: "Read" })

  expect(Object.values(await runSync())).toEqual(["failed"])
  expect(await runSync()).toEqual({})
  expect(scheduler.getPendingRequests()).toHaveLength(2)
})

it("adds an omitted schedule once earlier ones have fired", async () => {
  const { runSync, deliverUntil } = await createFixture({
    schedules: [
      ...Array.from({ length: 64 }, () => buildSchedule("none", "2027-04-14T08:00")),
      buildSchedule("none", "2027-04-14T09:00"),
    ],
  })
  deliverUntil("2027-04-14T08:01")

  await runSync()

  expect(deliverUntil("2027-04-14T10:00")).toEqual([new Date("2027-04-14T09:00")])
})

describe("a request that is due but not delivered yet", () => {
  const buildOneOff = () => buildSchedule("none", "2027-04-14T08:00")

  it.each([
    buildSchedule("none", "2027-04-16T08:00"),
    buildSchedule("daily", "2027-04-16T08:00"),
    buildSchedule("weekly", "2027-04-01T08:00", [5]),
    buildSchedule("monthly", "2027-03-16T08:00"),
  ])("fires after a launch with inexact alarms and repeat $repeat", async fields => {
    const { clock, database, scheduler, deliverUntil } = await createFixture({
      schedules: [fields],
    })
    const permissions = { notifications: "granted", exactAlarms: "denied" } as const

    clock.setTime("2027-04-16T08:05")
    await createNotificationSync(database, scheduler)({ t, permissions })

    expect(deliverUntil("2027-04-16T08:10")).toHaveLength(1)
  })

  it("fires after a sync with exact alarms", async () => {
    const { clock, runSync, deliverUntil } = await createFixture({ schedules: [buildOneOff()] })

    clock.setTime("2027-04-14T08:00:01")
    await runSync()

    expect(deliverUntil("2027-04-14T08:01")).toHaveLength(1)
  })

  it("fires after its memo's title is edited", async () => {
    const { clock, database, memo, runSync, deliverUntil } = await createFixture({
      schedules: [buildOneOff()],
    })

    clock.setTime("2027-04-14T08:05")
    await updateMemoText(database, memo.key, { title: "Yoga" })
    await runSync()

    expect(deliverUntil("2027-04-14T08:10")).toHaveLength(1)
  })

  it("fires when the plan is full", async () => {
    const laterSchedules = Array.from({ length: 64 }, () =>
      buildSchedule("none", "2027-05-01T08:00"),
    )
    const { clock, scheduler, runSync, deliverUntil } = await createFixture({
      schedules: [buildOneOff(), ...laterSchedules],
    })

    clock.setTime("2027-04-14T08:05")
    await runSync()

    expect(deliverUntil("2027-04-14T08:10")).toHaveLength(1)
    expect(scheduler.getPeakPendingCount()).toBe(64)
  })

  it("fires, and then once a day, for a habit that was done early the day before", async () => {
    const { clock, scheduler, runSync, deliverUntil } = await createFixture({
      doneDates: ["2027-04-14"],
    })
    scheduler.state.permissions.exactAlarms = "denied"

    clock.setTime("2027-04-15T20:05")
    await runSync()

    const daysOfMonth = deliverUntil("2027-04-23T23:00").map(date => date.getDate())
    expect(daysOfMonth).toEqual([15, 16, 17, 18, 19, 20, 21, 22, 23])
  })

  it("does not fire once its habit is done", async () => {
    const { clock, database, scheduler, memo, runSync, deliverUntil } = await createFixture()
    scheduler.state.permissions.exactAlarms = "denied"
    await runSync()
    clock.setTime("2027-04-14T20:05")
    await runSync()

    await setCompletion(database, { memoKey: memo.key, date: "2027-04-14", isDone: true })
    await runSync()

    expect(deliverUntil("2027-04-14T23:00")).toEqual([])
  })

  it("does not fire with memo text once the lock is enabled", async () => {
    const { clock, database, runSync, deliverUntil } = await createFixture({
      schedules: [buildOneOff()],
    })

    clock.setTime("2027-04-14T08:05")
    await updateSettings(database, { isLockEnabled: true })
    await runSync()

    expect(deliverUntil("2027-04-14T08:10")).toEqual([])
  })
})

describe("a launch with inexact alarms, shortly after a repeating request came due", () => {
  async function createInexactFixture() {
    const fixture = await createFixture()
    const { clock, database, scheduler } = fixture
    const { permissions } = scheduler.state
    permissions.exactAlarms = "denied"
    clock.setTime("2027-04-14T20:05")
    const syncNotifications = createNotificationSync(database, scheduler)
    const runSync = (answeredNotification?: DeliveredNotification) =>
      syncNotifications({ t, permissions, answeredNotification })
    return { ...fixture, runSync }
  }

  it("delivers that occurrence and the later ones after a force stop", async () => {
    const { scheduler, runSync, deliverUntil } = await createInexactFixture()
    scheduler.forceStopApp()

    await runSync()

    expect(deliverUntil("2027-04-16T23:00")).toEqual([
      new Date("2027-04-14T20:07"),
      new Date("2027-04-15T20:00"),
      new Date("2027-04-16T20:00"),
    ])
  })

  it("keeps a catch-up request that is itself late", async () => {
    const { clock, runSync, deliverUntil } = await createInexactFixture()
    await runSync()

    clock.setTime("2027-04-14T20:30")
    await runSync()

    expect(deliverUntil("2027-04-14T23:00")).toHaveLength(1)
  })

  it("does not repeat a notification that is still shown", async () => {
    const { runSync, deliverUntil } = await createInexactFixture()
    deliverUntil("2027-04-14T20:05")

    await runSync()

    expect(deliverUntil("2027-04-14T23:00")).toEqual([])
  })

  it("does not repeat the notification that opened the app", async () => {
    const { scheduler, runSync, deliverUntil } = await createInexactFixture()
    const [notification] = scheduler.deliverDueNotifications()
    await scheduler.dismissNotification(notification!.id)
    await runSync()

    await runSync(notification)

    expect(deliverUntil("2027-04-14T23:00")).toEqual([])
  })

  it("cancels the catch-up request once the habit is done", async () => {
    const { database, memo, runSync, deliverUntil } = await createInexactFixture()
    await runSync()

    await setCompletion(database, { memoKey: memo.key, date: "2027-04-14", isDone: true })
    await runSync()

    expect(deliverUntil("2027-04-14T23:00")).toEqual([])
  })

  it("cancels a late catch-up request with memo text once the lock is enabled", async () => {
    const { clock, database, runSync, deliverUntil } = await createInexactFixture()
    await runSync()

    clock.setTime("2027-04-14T20:30")
    await updateSettings(database, { isLockEnabled: true })
    await runSync()

    expect(deliverUntil("2027-04-14T23:00")).toEqual([])
  })
})
