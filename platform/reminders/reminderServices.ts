import type { ReminderServices } from "@/lib/services/reminderServices"

import { createScheduler } from "./scheduler"

export function createReminderServices(): ReminderServices {
  return { scheduler: createScheduler() }
}
