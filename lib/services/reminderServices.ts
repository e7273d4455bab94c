interface TimeOfDay {
  hour: number
  minute: number
}

/** A repeating trigger follows the wall clock, has no start date and cannot skip an occurrence. */
export type NotificationTrigger =
  | { type: "date"; time: number }
  | ({ type: "daily" } & TimeOfDay)
  /** `weekday` 0 is Sunday. */
  | ({ type: "weekly"; weekday: number } & TimeOfDay)
  | ({ type: "monthly"; dayOfMonth: number } & TimeOfDay)

export interface NotificationSummary {
  id: string
  title: string
  body: string
}

export interface NotificationRequest extends NotificationSummary {
  memoId: string
  hasDoneAction: boolean
  trigger: NotificationTrigger
}

export interface DeliveredNotification extends NotificationSummary {
  memoId: string
  deliveredAt: number
}

export interface NotificationResponse {
  action: "open" | "done"
  notification: DeliveredNotification
}

export interface NotificationPermissions {
  /** While "undetermined", a request shows the system's prompt. */
  notifications: "granted" | "denied" | "undetermined"
  /** Null where the platform has no such permission. */
  exactAlarms: "granted" | "denied" | null
}

export interface SchedulerLabels {
  channelName: string
  doneAction: string
}

export interface Scheduler {
  /** Call this before requesting permission or scheduling. */
  setLabels: (labels: SchedulerLabels) => Promise<void>
  getPermissions: () => Promise<NotificationPermissions>
  requestNotificationPermission: () => Promise<void>
  /** Opens the system's settings, and resolves when the user returns. */
  requestExactAlarmPermission: () => Promise<void>
  listPendingNotifications: () => Promise<NotificationSummary[]>
  /** Replaces a pending request with the same id. */
  scheduleNotification: (request: NotificationRequest) => Promise<void>
  cancelNotification: (id: string) => Promise<void>
  listDeliveredNotifications: () => Promise<DeliveredNotification[]>
  dismissNotification: (id: string) => Promise<void>
  /** Also reports the response that launched the app. Returns the function that unsubscribes. */
  addResponseListener: (listener: (response: NotificationResponse) => void) => () => void
}

export interface ReminderServices {
  scheduler: Scheduler
}
