import type { Clock } from "@/lib/services/coreServices"
import type {
  DeliveredNotification,
  NotificationPermissions,
  NotificationRequest,
  NotificationResponse,
  Scheduler,
  SchedulerLabels,
} from "@/lib/services/reminderServices"

import { getNextTriggerTime } from "./triggerTime"

export type Delivery = NotificationRequest & DeliveredNotification

interface SystemState {
  permissions: NotificationPermissions
  labels: SchedulerLabels | null
  alarmsById: Map<string, { request: NotificationRequest; time: number }>
  deliveriesById: Map<string, Delivery>
}

export interface MemoryScheduler extends Scheduler {
  state: SystemState
  /** Fires every trigger up to the clock's time, and returns the deliveries in order. */
  deliverDueNotifications: () => Delivery[]
  /** Without a listener, the response waits for the next one, as at a cold start. */
  emitResponse: (response: NotificationResponse) => void
}

/** A phone's notification center in memory, for the preview and for tests. */
export function createMemoryScheduler(
  clock: Clock,
  permissions: NotificationPermissions,
): MemoryScheduler {
  const state: SystemState = {
    permissions,
    labels: null,
    alarmsById: new Map(),
    deliveriesById: new Map(),
  }
  const { alarmsById, deliveriesById } = state
  let responseListener: ((response: NotificationResponse) => void) | null = null
  let launchResponse: NotificationResponse | null = null

  function runAsync(operation: () => unknown): Promise<void> {
    operation()
    return Promise.resolve()
  }

  function deliverDueNotifications(): Delivery[] {
    const deliveries: Delivery[] = []
    for (const [id, alarm] of alarmsById) {
      const { trigger } = alarm.request
      while (alarmsById.has(id) && alarm.time <= clock.getCurrentTime()) {
        const delivery = { ...alarm.request, deliveredAt: alarm.time }
        deliveries.push(delivery)
        deliveriesById.set(id, delivery)
        if (trigger.type === "date") alarmsById.delete(id)
        else alarm.time = getNextTriggerTime(trigger, alarm.time)
      }
    }
    return deliveries.sort((left, right) => left.deliveredAt - right.deliveredAt)
  }

  return {
    state,
    deliverDueNotifications,
    emitResponse: response => {
      if (responseListener) responseListener(response)
      else launchResponse = response
    },
    setLabels: labels => runAsync(() => (state.labels = labels)),
    getPermissions: () => Promise.resolve({ ...permissions }),
    requestNotificationPermission: () => runAsync(() => (permissions.notifications = "granted")),
    requestExactAlarmPermission: () => runAsync(() => (permissions.exactAlarms = "granted")),
    listPendingNotifications: () =>
      Promise.resolve(Array.from(alarmsById.values(), alarm => alarm.request)),
    scheduleNotification: request => {
      const time = getNextTriggerTime(request.trigger, clock.getCurrentTime())
      return runAsync(() => alarmsById.set(request.id, { request, time }))
    },
    cancelNotification: id => runAsync(() => alarmsById.delete(id)),
    listDeliveredNotifications: () => Promise.resolve([...deliveriesById.values()]),
    dismissNotification: id => runAsync(() => deliveriesById.delete(id)),
    addResponseListener: listener => {
      responseListener = listener
      if (launchResponse) listener(launchResponse)
      launchResponse = null
      return () => {
        responseListener = null
      }
    },
  }
}
