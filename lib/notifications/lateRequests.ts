import { millisecondsInHour } from "date-fns/constants"

import { listWeekdays } from "@/lib/dates/epochDay"
import type { Reminder } from "@/lib/schedules/reminderRepository"
import { findNextFireTime } from "@/lib/schedules/schedule"
import type {
  NotificationPermissions,
  NotificationSummary,
  NotificationTrigger,
} from "@/lib/services/reminderServices"

import {
  createRequest,
  hasSameText,
  type PlannedRequest,
  type RequestContext,
} from "./notificationRequest"

/** Android delivers an inexact alarm within an hour of its time. */
export const MAX_DELIVERY_DELAY_MS = millisecondsInHour

export interface LateRequestInput extends RequestContext {
  reminders: Reminder[]
  permissions: NotificationPermissions
  now: number
}

function listRepeatingTriggersAt(time: number): NotificationTrigger[] {
  const date = new Date(time)
  const timeOfDay = { hour: date.getHours(), minute: date.getMinutes() }
  return [
    { type: "daily", ...timeOfDay },
    { type: "weekly", weekday: date.getDay(), ...timeOfDay },
    { type: "monthly", dayOfMonth: date.getDate(), ...timeOfDay },
  ]
}

/** True if a request whose time has passed is pending, with text that may be shown. */
export function canStillFire(
  request: PlannedRequest,
  pendingById: Map<string, NotificationSummary>,
  { isLockEnabled }: RequestContext,
): boolean {
  const pending = pendingById.get(request.id)
  const allowsOutdatedText = request.trigger.type === "date" && !isLockEnabled
  return pending !== undefined && (allowsOutdatedText || hasSameText(pending, request))
}

/**
 * Returns the pending requests that came due and may not have fired yet. Cancelling or replacing
 * one would drop its notification.
 */
export function listLateRequests(
  pendingById: Map<string, NotificationSummary>,
  input: LateRequestInput,
): PlannedRequest[] {
  const { reminders, permissions, now } = input

  function listOverdueRequests(reminder: Reminder): PlannedRequest[] {
    const time = findNextFireTime(reminder, now - MAX_DELIVERY_DELAY_MS)
    if (reminder.isDone || time === null || time > now) return []
    // A repeating request is still pending after it fires, so it counts only if alarms are inexact.
    const triggers = permissions.exactAlarms === "denied" ? listRepeatingTriggersAt(time) : []
    triggers.push({ type: "date", time })
    return triggers.map(trigger => createRequest({ reminder, trigger }, input))
  }

  return reminders
    .flatMap(listOverdueRequests)
    .filter(request => canStillFire(request, pendingById, input))
}

/**
 * A daily habit has weekly triggers after it was done early. While one of them is late, the habit
 * is planned as weekly on all days, because a daily trigger beside it would notify twice.
 */
export function retainWeeklyTriggers(reminder: Reminder, lateRequests: PlannedRequest[]): Reminder {
  const hasLateWeeklyTrigger = lateRequests.some(
    ({ scheduleId, trigger }) => scheduleId === reminder.scheduleId && trigger.type === "weekly",
  )
  return reminder.repeat === "daily" && hasLateWeeklyTrigger
    ? { ...reminder, repeat: "weekly", weekdays: listWeekdays(0) }
    : reminder
}
