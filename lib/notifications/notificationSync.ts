import { millisecondsInMinute } from "date-fns/constants"
import type { TFunction } from "i18next"

import { createSerialQueue } from "@/lib/async/serialQueue"
import type { Database } from "@/lib/database/database"
import { toIsoDate, type IsoDate } from "@/lib/dates/isoDate"
import {
  parseReminders,
  readRemindersJson,
  type Reminder,
} from "@/lib/schedules/reminderRepository"
import { storeNotificationIds } from "@/lib/schedules/scheduleRepository"
import type {
  DeliveredNotification,
  NotificationPermissions,
  Scheduler,
} from "@/lib/services/reminderServices"
import { getSettings } from "@/lib/settings/settingsRepository"

import { applyRequests } from "./applyRequests"
import { createCatchUpTracker } from "./catchUpTracker"
import { listLateRequests, MAX_DELIVERY_DELAY_MS, retainWeeklyTriggers } from "./lateRequests"
import { MAX_PENDING_COUNT, planNotifications } from "./notificationPlan"
import { createRequest, getRedactedText, hasSameText } from "./notificationRequest"

/** Why a schedule is not fully pending, by schedule id. */
export type SchedulingProblems = Record<string, "overLimit" | "failed">

interface SyncOptions {
  t: TFunction
  permissions: NotificationPermissions
  /** The notification that the user last responded to. The system no longer lists it. */
  answeredNotification?: DeliveredNotification
}

interface SyncInput extends SyncOptions {
  reminders: Reminder[]
  isLockEnabled: boolean
  now: number
  today: IsoDate
  timezoneOffset: number
}

interface AppliedPlan {
  idsByScheduleId: Map<string, string[]>
  problems: SchedulingProblems
  /** From this time on, the same input needs a new plan. */
  expiresAt: number
}

/** Removes what the lock must hide, and today's notifications of habits that are done. */
async function dismissObsoleteNotifications(scheduler: Scheduler, input: SyncInput): Promise<void> {
  const { reminders, isLockEnabled, today, t } = input
  const doneMemoIds = new Set(reminders.filter(({ isDone }) => isDone).map(({ memo }) => memo.id))
  for (const delivered of await scheduler.listDeliveredNotifications()) {
    const isExposed = isLockEnabled && !hasSameText(delivered, getRedactedText(t))
    const isDone = doneMemoIds.has(delivered.memoId) && toIsoDate(delivered.deliveredAt) === today
    if (isExposed || isDone) await scheduler.dismissNotification(delivered.id)
  }
}

/**
 * Returns the function that synchronizes the pending notifications with the database. A call
 * whose input has not changed only reads, so it may follow every commit.
 */
export function createNotificationSync(
  database: Database,
  scheduler: Scheduler,
): (options: SyncOptions) => Promise<SchedulingProblems> {
  const enqueueTask = createSerialQueue()
  // Empty at launch: after a force stop, Android still lists requests whose alarms are gone.
  const confirmedIds = new Set<string>()
  const catchUpTracker = createCatchUpTracker()
  let previous: { environmentKey: string; dataKey: string; plan: AppliedPlan } | null = null

  async function applyPlan(input: SyncInput): Promise<AppliedPlan> {
    const { reminders, permissions, now } = input
    const pendingById = new Map(
      (await scheduler.listPendingNotifications()).map(pending => [pending.id, pending]),
    )
    const deliveries = await scheduler.listDeliveredNotifications()
    if (input.answeredNotification) deliveries.push(input.answeredNotification)
    const lateRequests = catchUpTracker.retainLateRequests(
      listLateRequests(pendingById, input),
      now,
    )
    // A plan holds only future occurrences, so these are added to it.
    const overdueRequests = [
      ...lateRequests.filter(({ trigger }) => trigger.type === "date"),
      ...catchUpTracker.listCatchUpRequests({ pendingById, deliveries }, input),
    ]
    const { notifications, omittedScheduleIds } = planNotifications(
      reminders.map(reminder => retainWeeklyTriggers(reminder, lateRequests)),
      now,
      MAX_PENDING_COUNT - overdueRequests.length,
    )
    const plannedRequests = notifications.map(notification => createRequest(notification, input))
    const result = await applyRequests(scheduler, database.clock, {
      requests: [...overdueRequests, ...plannedRequests],
      pendingById,
      lateIds: new Set(lateRequests.map(request => request.id)),
      confirmedIds,
      isPermitted: permissions.notifications === "granted",
    })
    catchUpTracker.addScheduledIds(confirmedIds)
    await dismissObsoleteNotifications(scheduler, input)

    const idsByScheduleId = new Map<string, string[]>()
    for (const { scheduleId, id } of result.pendingRequests) {
      idsByScheduleId.set(scheduleId, [...(idsByScheduleId.get(scheduleId) ?? []), id].sort())
    }
    const problems: SchedulingProblems = {}
    for (const scheduleId of omittedScheduleIds) problems[scheduleId] = "overLimit"
    for (const { scheduleId } of result.failedRequests) problems[scheduleId] = "failed"
    const expiresAt = Math.min(
      notifications[0]?.firstFireTime ?? Infinity,
      lateRequests.length > 0 ? now + millisecondsInMinute : Infinity,
      result.failedRequests.length > 0 ? now : Infinity,
    )
    return { idsByScheduleId, problems, expiresAt }
  }

  async function syncNotifications(options: SyncOptions): Promise<SchedulingProblems> {
    const { t, permissions, answeredNotification } = options
    const now = database.clock.getCurrentTime()
    const today = toIsoDate(now)
    const timezoneOffset = new Date(now).getTimezoneOffset()
    const labels = { channelName: t("reminders.title"), doneAction: t("habits.done") }
    const { isLockEnabled } = await getSettings(database)
    const fromTime = now - MAX_DELIVERY_DELAY_MS
    const remindersJson = await readRemindersJson(database, { date: today, fromTime })

    const environmentKey = JSON.stringify([today, timezoneOffset, permissions, labels])
    const dataKey = [isLockEnabled, answeredNotification?.deliveredAt, remindersJson].join()
    if (previous?.environmentKey !== environmentKey) {
      previous = null
      confirmedIds.clear()
      await scheduler.setLabels(labels)
    }
    if (previous?.dataKey !== dataKey || now >= previous.plan.expiresAt) {
      // If applying fails midway, the system matches no plan.
      previous = null
      const reminders = parseReminders(remindersJson)
      const input = { ...options, reminders, isLockEnabled, now, today, timezoneOffset }
      previous = { environmentKey, dataKey, plan: await applyPlan(input) }
    }
    // This also runs for an unchanged plan, because a restore clears the stored ids.
    await storeNotificationIds(database, previous.plan.idsByScheduleId)
    return previous.plan.problems
  }

  return options => enqueueTask(() => syncNotifications(options))
}
