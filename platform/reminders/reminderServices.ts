import type { ReminderServices } from "@/lib/services/reminderServices"

export function createReminderServices(): ReminderServices {
  return {}
}
