// A force stop removes Android's alarms but not its list of requests. So a late repeating request
// that an earlier process scheduled may never fire again, and must be rescheduled. That skips its
// late occurrence, which a dated catch-up request delivers instead.
import { millisecondsInMinute } from "date-fns/constants"

import type { DeliveredNotification, NotificationSummary } from "@/lib/services/reminderServices"

import { canStillFire, MAX_DELIVERY_DELAY_MS, type LateRequestInput } from "./lateRequests"
import { createRequest, isRequestOfSchedule, type PlannedRequest } from "./notificationRequest"

/** Leaves time for the response that launched the app, or for Done, to cancel the catch-up. */
const CATCH_UP_DELAY_MS = 2 * millisecondsInMinute

interface SystemState {
  pendingById: Map<string, NotificationSummary>
  /** A notification that the user swiped away is not among these, so it is delivered again. */
  deliveries: DeliveredNotification[]
}

interface CatchUpTracker {
  /** Records the requests whose alarms this process has set. */
  addScheduledIds: (ids: Set<string>) => void
  /** Returns the late requests that may be left to fire, and starts a catch-up for the others. */
  retainLateRequests: (lateRequests: PlannedRequest[], now: number) => PlannedRequest[]
  listCatchUpRequests: (systemState: SystemState, input: LateRequestInput) => PlannedRequest[]
}

/** Returns null once the catch-up at `time` is no longer needed. */
function createCatchUpRequest(
  scheduleId: string,
  time: number,
  { pendingById, deliveries }: SystemState,
  input: LateRequestInput,
): PlannedRequest | null {
  const reminder = input.reminders.find(candidate => candidate.scheduleId === scheduleId)
  const earliestDueTime = time - CATCH_UP_DELAY_MS - MAX_DELIVERY_DELAY_MS
  const isDelivered = deliveries.some(
    ({ id, deliveredAt }) => isRequestOfSchedule(id, scheduleId) && deliveredAt >= earliestDueTime,
  )
  if (!reminder || reminder.isDone || isDelivered) return null

  const request = createRequest({ reminder, trigger: { type: "date", time } }, input)
  return time > input.now || canStillFire(request, pendingById, input) ? request : null
}

export function createCatchUpTracker(): CatchUpTracker {
  const scheduledIds = new Set<string>()
  const fireTimesByScheduleId = new Map<string, number>()

  function retainLateRequests(lateRequests: PlannedRequest[], now: number): PlannedRequest[] {
    const retainedRequests: PlannedRequest[] = []
    for (const request of lateRequests) {
      const { id, scheduleId, trigger } = request
      if (trigger.type === "date" || scheduledIds.has(id)) retainedRequests.push(request)
      else fireTimesByScheduleId.set(scheduleId, now + CATCH_UP_DELAY_MS)
    }
    return retainedRequests
  }

  function listCatchUpRequests(
    systemState: SystemState,
    input: LateRequestInput,
  ): PlannedRequest[] {
    const requests: PlannedRequest[] = []
    for (const [scheduleId, time] of fireTimesByScheduleId) {
      const request = createCatchUpRequest(scheduleId, time, systemState, input)
      if (request) requests.push(request)
      else fireTimesByScheduleId.delete(scheduleId)
    }
    return requests
  }

  return {
    addScheduledIds: ids => ids.forEach(id => scheduledIds.add(id)),
    retainLateRequests,
    listCatchUpRequests,
  }
}
