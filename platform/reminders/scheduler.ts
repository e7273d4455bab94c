import * as Notifications from "expo-notifications"
import { Platform } from "react-native"

import type {
  DeliveredNotification,
  NotificationPermissions,
  NotificationRequest,
  NotificationResponse,
  NotificationSummary,
  NotificationTrigger,
  Scheduler,
  SchedulerLabels,
} from "@/lib/services/reminderServices"

const CHANNEL_ID = "reminders"
const HABIT_CATEGORY_ID = "habit"
const DONE_ACTION_ID = "done"

function toTriggerInput(
  trigger: NotificationTrigger,
): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY, WEEKLY, MONTHLY } = Notifications.SchedulableTriggerInputTypes
  if (trigger.type === "date") return { type: DATE, date: trigger.time, channelId: CHANNEL_ID }

  const fields = { hour: trigger.hour, minute: trigger.minute, channelId: CHANNEL_ID }
  switch (trigger.type) {
    case "daily":
      return { type: DAILY, ...fields }
    case "weekly":
      // The library counts weekdays from 1.
      return { type: WEEKLY, weekday: trigger.weekday + 1, ...fields }
    case "monthly":
      return { type: MONTHLY, day: trigger.dayOfMonth, ...fields }
  }
}

function toNotificationSummary({
  identifier,
  content,
}: Notifications.NotificationRequest): NotificationSummary {
  return { id: identifier, title: content.title ?? "", body: content.body ?? "" }
}

/** Returns null for a notification without a `memoId`, such as Android's group summary. */
function toDeliveredNotification({
  request,
  date,
}: Notifications.Notification): DeliveredNotification | null {
  const memoId = request.content.data?.memoId
  return typeof memoId === "string"
    ? { ...toNotificationSummary(request), memoId, deliveredAt: date }
    : null
}

async function setLabels({ channelName, doneAction }: SchedulerLabels): Promise<void> {
  if (Platform.OS === "android") {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    })
  }
  // iOS keeps a response in memory only, so an action that left the app closed would be lost.
  await Notifications.setNotificationCategoryAsync(HABIT_CATEGORY_ID, [
    {
      identifier: DONE_ACTION_ID,
      buttonTitle: doneAction,
      options: { opensAppToForeground: true },
    },
  ])
}

async function getPermissions(hasPrompted: boolean): Promise<NotificationPermissions> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync()
  const isGranted = status === Notifications.PermissionStatus.GRANTED
  // Android 13 reports "denied" both before the first prompt and after a first refusal.
  const fallbackStatus = canAskAgain && !granted && !hasPrompted ? "undetermined" : "denied"
  const notifications = isGranted ? "granted" : fallbackStatus
  if (Platform.OS !== "android") return { notifications, exactAlarms: null }

  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID)
  const isChannelBlocked = channel?.importance === Notifications.AndroidImportance.NONE
  const exactAlarms = await Notifications.getExactAlarmPermissionsAsync()
  return {
    notifications: isChannelBlocked ? "denied" : notifications,
    exactAlarms: exactAlarms.granted ? "granted" : "denied",
  }
}

async function scheduleNotification(request: NotificationRequest): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: request.id,
    content: {
      title: request.title,
      body: request.body,
      data: { memoId: request.memoId },
      sound: true,
      ...(request.hasDoneAction && { categoryIdentifier: HABIT_CATEGORY_ID }),
    },
    trigger: toTriggerInput(request.trigger),
  })
}

function addResponseListener(listener: (response: NotificationResponse) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next listener would receive this response again.
    Notifications.clearLastNotificationResponse()
    const notification = toDeliveredNotification(response.notification)
    const action = response.actionIdentifier === DONE_ACTION_ID ? "done" : "open"
    if (notification) listener({ action, notification })
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
  const launchResponse = Notifications.getLastNotificationResponse()
  if (launchResponse) handleResponse(launchResponse)
  return () => subscription.remove()
}

export function createScheduler(): Scheduler {
  let hasPrompted = false
  return {
    setLabels,
    getPermissions: () => getPermissions(hasPrompted),
    requestNotificationPermission: async () => {
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })
      hasPrompted = true
    },
    requestExactAlarmPermission: async () => {
      await Notifications.requestExactAlarmPermissionsAsync()
    },
    listPendingNotifications: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(toNotificationSummary),
    scheduleNotification,
    cancelNotification: Notifications.cancelScheduledNotificationAsync,
    listDeliveredNotifications: async () =>
      (await Notifications.getPresentedNotificationsAsync()).flatMap(
        notification => toDeliveredNotification(notification) ?? [],
      ),
    dismissNotification: Notifications.dismissNotificationAsync,
    addResponseListener,
  }
}
