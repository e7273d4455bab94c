import { vi } from "vitest"

import { createMemoryScheduler } from "@/dev/services/reminders/memoryScheduler"
import { getNextTriggerTime } from "@/dev/services/reminders/triggerTime"
import type { Clock, CoreServices } from "@/lib/services/coreServices"
import type { NotificationRequest, ReminderServices } from "@/lib/services/reminderServices"

import { setTimeZone } from "../timeZone"

/** Records requests, and fires them as `platform` does. Permission starts as granted. */
export function createFakeScheduler(clock: Clock, platform: "ios" | "android" = "ios") {
  const system = createMemoryScheduler(clock, {
    notifications: "granted",
    exactAlarms: platform === "android" ? "granted" : null,
  })
  const { alarmsById } = system.state
  let peakPendingCount = 0

  return {
    ...system,
    requestNotificationPermission: vi.fn(system.requestNotificationPermission),
    scheduleNotification: vi.fn(async (request: NotificationRequest) => {
      const { trigger } = request
      if (trigger.type === "date" && trigger.time <= clock.getCurrentTime()) {
        if (platform === "android") return
        throw new Error(`trigger.time ${trigger.time} is not in the future`)
      }
      await system.scheduleNotification(request)
      peakPendingCount = Math.max(peakPendingCount, alarmsById.size)
    }),
    getPeakPendingCount: () => peakPendingCount,
    getPendingRequests: () => Array.from(alarmsById.values(), alarm => alarm.request),
    /** Android removes the alarms and the delivered notifications, and still lists the requests. */
    forceStopApp: () => {
      for (const alarm of alarmsById.values()) alarm.time = Infinity
      system.state.deliveriesById.clear()
    },
    /** iOS moves repeats to the new wall clock. Android keeps each alarm's instant. */
    changeTimeZone: (timeZone: string) => {
      setTimeZone(timeZone)
      if (platform === "android") return
      for (const alarm of alarmsById.values()) {
        alarm.time = getNextTriggerTime(alarm.request.trigger, clock.getCurrentTime())
      }
    },
  }
}

export function createFakeReminderServices({ clock }: CoreServices) {
  return { scheduler: createFakeScheduler(clock) } satisfies ReminderServices
}
