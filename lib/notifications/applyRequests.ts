import { logError } from "@/lib/errors/logError"
import type { Clock } from "@/lib/services/coreServices"
import type { Scheduler } from "@/lib/services/reminderServices"

import { MAX_PENDING_COUNT } from "./notificationPlan"
import { hasSameText, type PlannedRequest } from "./notificationRequest"

interface ApplyOptions {
  requests: PlannedRequest[]
  /** Requests whose time has just passed. One that is still pending is late, and is left to fire. */
  overdueRequests: PlannedRequest[]
  /** The ids that are known to have a live alarm. This function adds those that it schedules. */
  confirmedIds: Set<string>
  isPermitted: boolean
}

interface ApplyResult {
  pendingRequests: PlannedRequest[]
  failedRequests: PlannedRequest[]
  hasLateRequests: boolean
}

/** Makes the system's pending requests match `requests`, and touches only those that differ. */
export async function applyRequests(
  scheduler: Scheduler,
  clock: Clock,
  { requests, overdueRequests, confirmedIds, isPermitted }: ApplyOptions,
): Promise<ApplyResult> {
  const pendingById = new Map(
    (await scheduler.listPendingNotifications()).map(pending => [pending.id, pending]),
  )

  function isPending(request: PlannedRequest): boolean {
    const pending = pendingById.get(request.id)
    return pending !== undefined && hasSameText(pending, request)
  }

  const lateIds = new Set(overdueRequests.filter(isPending).map(request => request.id))
  const retainedIds = new Set([
    ...requests.filter(isPending).map(request => request.id),
    ...[...lateIds]
      .filter(id => !requests.some(request => request.id === id))
      .slice(0, MAX_PENDING_COUNT - requests.length),
  ])
  // Cancelling comes first, so that the pending count never passes the limit.
  for (const id of pendingById.keys()) {
    if (!retainedIds.has(id)) await scheduler.cancelNotification(id)
  }

  const failedRequests: PlannedRequest[] = []
  for (const request of isPermitted ? requests : []) {
    const { id, trigger } = request
    const isCurrent = retainedIds.has(id) && (confirmedIds.has(id) || lateIds.has(id))
    const hasPassed = trigger.type === "date" && trigger.time <= clock.getCurrentTime()
    if (isCurrent || hasPassed) continue
    try {
      await scheduler.scheduleNotification(request)
      confirmedIds.add(id)
      retainedIds.add(id)
    } catch (error) {
      logError(error)
      failedRequests.push(request)
    }
  }

  return {
    pendingRequests: requests.filter(request => retainedIds.has(request.id)),
    failedRequests,
    hasLateRequests: lateIds.size > 0,
  }
}
