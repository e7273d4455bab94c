import type { TFunction } from "i18next"

import { getDisplayExcerpt, getDisplayTitle } from "@/lib/memos/memoTitle"
import type { NotificationRequest, NotificationSummary } from "@/lib/services/reminderServices"

import type { PlannedNotification } from "./notificationPlan"

type NotificationText = Pick<NotificationSummary, "title" | "body">

export interface PlannedRequest extends NotificationRequest {
  scheduleId: string
}

export interface RequestContext {
  t: TFunction
  isLockEnabled: boolean
  timezoneOffset: number
}

/** The text of every notification while the app lock is on. */
export function getRedactedText(t: TFunction): NotificationText {
  return { title: t("reminders.reminder"), body: t("reminders.notification.lockedBody") }
}

export function hasSameText(left: NotificationText, right: NotificationText): boolean {
  return left.title === right.title && left.body === right.body
}

export function createRequest(
  { reminder: { scheduleId, memo }, trigger }: Pick<PlannedNotification, "reminder" | "trigger">,
  { t, isLockEnabled, timezoneOffset }: RequestContext,
): PlannedRequest {
  const isHabit = memo.template === "cycle"
  const defaultBodyKey = isHabit ? "reminders.notification.habitBody" : "reminders.reminder"
  const text = isLockEnabled
    ? getRedactedText(t)
    : { title: getDisplayTitle(memo, t), body: getDisplayExcerpt(memo) || t(defaultBodyKey) }
  return {
    ...text,
    // The id determines the fire times, so a pending request can be matched without stored state.
    id: [scheduleId, ...Object.values<string | number>({ ...trigger }), timezoneOffset].join("_"),
    scheduleId,
    memoId: memo.id,
    hasDoneAction: isHabit,
    trigger,
  }
}

export function isRequestOfSchedule(requestId: string, scheduleId: string): boolean {
  return requestId.startsWith(`${scheduleId}_`)
}
