import type { CoreServices } from "@/lib/services/coreServices"
import type { FileServices } from "@/lib/services/fileServices"
import type { ReminderServices } from "@/lib/services/reminderServices"

export function createFakeReminderServices(_baseServices: CoreServices & FileServices) {
  return {} satisfies ReminderServices
}
