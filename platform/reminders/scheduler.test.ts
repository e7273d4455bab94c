import { Platform } from "react-native"
import { beforeEach, expect, it, vi } from "vitest"

import { createScheduler } from "./scheduler"

const library = vi.hoisted(() => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  PermissionStatus: { GRANTED: "granted" },
  SchedulableTriggerInputTypes: {
    DATE: "date",
    DAILY: "daily",
    WEEKLY: "weekly",
    MONTHLY: "monthly",
  },
  addNotificationResponseReceivedListener: vi.fn((_listener: (response: object) => void) => ({
    remove: vi.fn(),
  })),
  cancelScheduledNotificationAsync: vi.fn(),
  clearLastNotificationResponse: vi.fn(),
  dismissNotificationAsync: vi.fn(),
  getAllScheduledNotificationsAsync: vi.fn(),
  getExactAlarmPermissionsAsync: vi.fn(async () => ({ granted: false })),
  getLastNotificationResponse: vi.fn(),
  getNotificationChannelAsync: vi.fn(),
  getPermissionsAsync: vi.fn(async () => ({ status: "granted", granted: true, canAskAgain: true })),
  getPresentedNotificationsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
  scheduleNotificationAsync: vi.fn(),
  setNotificationCategoryAsync: vi.fn(),
  setNotificationChannelAsync: vi.fn(),
}))
vi.mock("expo-notifications", () => library)
beforeEach(() => void vi.resetAllMocks())

const isAndroid = Platform.OS === "android"
const SUMMARY = { id: "request-1", title: "Stretch", body: "Ten minutes" }
const CONTENT = { title: "Stretch", body: "Ten minutes", data: { memoId: "memo-1" } }
const NOTIFICATION = { date: 5000, request: { identifier: "request-1", content: CONTENT } }
const DELIVERED = { ...SUMMARY, memoId: "memo-1", deliveredAt: 5000 }
const TIME = { hour: 8, minute: 30 }

it.each([
  { trigger: { type: "date", time: 9000 }, expected: { type: "date", date: 9000 } },
  { trigger: { type: "daily", ...TIME }, expected: { type: "daily", ...TIME } },
  {
    trigger: { type: "weekly", weekday: 0, ...TIME },
    expected: { type: "weekly", weekday: 1, ...TIME },
  },
  {
    trigger: { type: "monthly", dayOfMonth: 28, ...TIME },
    expected: { type: "monthly", day: 28, ...TIME },
  },
] as const)("schedules a $trigger.type trigger on the channel", async ({ trigger, expected }) => {
  await createScheduler().scheduleNotification({
    ...SUMMARY,
    memoId: "memo-1",
    hasDoneAction: false,
    trigger,
  })

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "request-1",
    content: { ...CONTENT, sound: true },
    trigger: { ...expected, channelId: "reminders" },
  })
})

it("gives a habit a Done action that opens the app", async () => {
  const scheduler = createScheduler()
  const trigger = { type: "daily", ...TIME } as const

  await scheduler.setLabels({ channelName: "Reminders", doneAction: "Done" })
  await scheduler.scheduleNotification({
    ...SUMMARY,
    memoId: "memo-1",
    hasDoneAction: true,
    trigger,
  })

  expect(library.setNotificationCategoryAsync).toHaveBeenCalledWith("habit", [
    { identifier: "done", buttonTitle: "Done", options: { opensAppToForeground: true } },
  ])
  expect(library.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    { content: { categoryIdentifier: "habit" } },
  ])
})

it("creates a high-importance channel on Android only", async () => {
  await createScheduler().setLabels({ channelName: "Reminders", doneAction: "Done" })

  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    isAndroid ? [["reminders", { name: "Reminders", importance: 6 }]] : [],
  )
})

it.each([
  { status: "granted", granted: true, canAskAgain: true, expected: "granted" },
  { status: "undetermined", granted: false, canAskAgain: true, expected: "undetermined" },
  { status: "denied", granted: false, canAskAgain: true, expected: "undetermined" },
  { status: "denied", granted: false, canAskAgain: false, expected: "denied" },
  { status: "denied", granted: true, canAskAgain: true, expected: "denied" },
])(
  "maps $status, granted $granted, canAskAgain $canAskAgain to $expected",
  async ({ expected, ...response }) => {
    library.getPermissionsAsync.mockResolvedValue(response)

    expect(await createScheduler().getPermissions()).toEqual({
      notifications: expected,
      exactAlarms: isAndroid ? "denied" : null,
    })
  },
)

it("reports a refused prompt as denied although Android could ask again", async () => {
  library.getPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: false,
    canAskAgain: true,
  })
  const scheduler = createScheduler()

  await scheduler.requestNotificationPermission()

  expect(await scheduler.getPermissions()).toMatchObject({ notifications: "denied" })
})

it("reports a blocked channel as denied on Android", async () => {
  library.getNotificationChannelAsync.mockResolvedValue({ importance: 2 })

  const { notifications } = await createScheduler().getPermissions()

  expect(notifications).toBe(isAndroid ? "denied" : "granted")
})

it("lists pending requests with their text", async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([NOTIFICATION.request])

  expect(await createScheduler().listPendingNotifications()).toEqual([SUMMARY])
})

it("leaves a notification without a memo out of the delivered ones", async () => {
  const groupSummary = { date: 1, request: { identifier: "summary", content: { title: null } } }
  library.getPresentedNotificationsAsync.mockResolvedValue([groupSummary, NOTIFICATION])

  expect(await createScheduler().listDeliveredNotifications()).toEqual([DELIVERED])
})

it("reports and clears the response that launched the app", () => {
  library.getLastNotificationResponse.mockReturnValue({
    actionIdentifier: "done",
    notification: NOTIFICATION,
  })
  const listener = vi.fn()

  createScheduler().addResponseListener(listener)

  expect(listener).toHaveBeenCalledExactlyOnceWith({ action: "done", notification: DELIVERED })
  expect(library.clearLastNotificationResponse).toHaveBeenCalledOnce()
})

it("reports a tap while the app runs as open", () => {
  const listener = vi.fn()
  createScheduler().addResponseListener(listener)

  library.addNotificationResponseReceivedListener.mock.lastCall?.[0]({
    actionIdentifier: "expo.modules.notifications.actions.DEFAULT",
    notification: NOTIFICATION,
  })

  expect(listener).toHaveBeenCalledExactlyOnceWith({ action: "open", notification: DELIVERED })
})
