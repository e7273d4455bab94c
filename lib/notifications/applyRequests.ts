import { logError } from "@/lib/errors/logError"
import type { Clock } from "@/lib/services/coreServices"
import type { NotificationSummary, Scheduler } from "@/lib/services/reminderServices"

import { hasSameText, type PlannedRequest } from "./notificationRequest"

interface ApplyOptions {
  requests: PlannedRequest[]
  pendingById: Map<string, NotificationSummary>
  /** The pending requests among `requests` that must be left to fire. */
  lateIds: Set<string>
  /** The ids whose alarm is known to be set for their next time. This function updates it. */
  confirmedIds: Set<string>
  isPermitted: boolean
}

interface ApplyResult {
  pendingRequests: PlannedRequest[]
  failedRequests: PlannedRequest[]
}

/** Makes the system's pending requests match `requests`, and touches only those that differ. */
export async function applyRequests(
  scheduler: Scheduler,
  clock: Clock,
  { requests, pendingById, lateIds, confirmedIds, isPermitted }: ApplyOptions,
): Promise<ApplyResult> {
  function hasCurrentText(request: PlannedRequest): boolean {
    const pending = pendingById.get(request.id)
    return pending !== undefined && hasSameText(pending, request)
  }

  // Outdated text is replaced in place: a suspension after a cancellation would lose the request.
  const retainedIds = new Set(
    requests
      .filter(request => (isPermitted ? pendingById.has(request.id) : hasCurrentText(request)))
      .map(request => request.id),
  )
  // Cancelling comes first, so that the pending count never passes the limit.
  for (const id of pendingById.keys()) {
    if (!retainedIds.has(id)) await scheduler.cancelNotification(id)
  }
  for (const id of lateIds) confirmedIds.delete(id)

  const failedRequests: PlannedRequest[] = []
  for (const request of isPermitted ? requests : []) {
    const { id, trigger } = request
    const isCurrent = confirmedIds.has(id) && hasCurrentText(request)
    const hasPassed = trigger.type === "date" && trigger.time <= clock.getCurrentTime()
    if (isCurrent || hasPassed || lateIds.has(id)) continue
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
  }
}
