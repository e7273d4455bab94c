import type { CoreServices } from "@/lib/services/coreServices"
import type { NotificationPermissions, ReminderServices } from "@/lib/services/reminderServices"

import { createMemoryScheduler } from "./memoryScheduler"
import { removeBanner, showBanner } from "./notificationBanner"

const POLL_INTERVAL_MS = 1000

/** `?notifications=denied`, `undetermined` or `inexact` starts the preview in that state. */
function readInitialPermissions(): NotificationPermissions {
  const value = new URLSearchParams(location.search).get("notifications")
  return {
    notifications: value === "denied" || value === "undetermined" ? value : "granted",
    exactAlarms: value === "inexact" ? "denied" : null,
  }
}

export function createReminderServices({ clock }: CoreServices): ReminderServices {
  const system = createMemoryScheduler(clock, readInitialPermissions())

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
      dismissNotification: id => {
        removeBanner(id)
        return system.dismissNotification(id)
      },
    },
  }
}
