import type { CoreServices } from "@/lib/services/coreServices"
import type { NotificationPermissions, ReminderServices } from "@/lib/services/reminderServices"

import { createMemoryScheduler } from "./memoryScheduler"
import { removeBanner, showBanner } from "./notificationBanner"

const POLL_INTERVAL_MS = 1000

function createPermissions(scenario: string | null): NotificationPermissions {
  return {
    notifications: scenario === "denied" || scenario === "undetermined" ? scenario : "granted",
    exactAlarms: scenario === "inexact" ? "denied" : null,
  }
}

/** `?notifications=denied`, `undetermined`, `inexact` or `failing` starts in that state. */
export function createReminderServices({ clock }: CoreServices): ReminderServices {
  const scenario = new URLSearchParams(location.search).get("notifications")
  const system = createMemoryScheduler(clock, createPermissions(scenario))

  function showDueNotifications(): void {
    for (const notification of system.deliverDueNotifications()) {
      showBanner(notification, system.state.labels?.doneAction ?? "", action =>
        system.emitResponse({ action, notification }),
      )
    }
  }
  setInterval(showDueNotifications, POLL_INTERVAL_MS)

  return {
    scheduler: {
      ...system,
      listPendingNotifications: () => {
        // A request that came due since the last poll must fire before the app replans.
        showDueNotifications()
        return system.listPendingNotifications()
      },
      scheduleNotification: request =>
        scenario === "failing"
          ? Promise.reject(new Error(`request ${request.id} was rejected`))
          : system.scheduleNotification(request),
      dismissNotification: id => {
        removeBanner(id)
        return system.dismissNotification(id)
      },
    },
  }
}
