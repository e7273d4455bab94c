import { createEventTime } from "@/lib/dates/eventTime"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { Revision } from "@/lib/revisions/revisionRepository"

export function useRevisionLabel({ createdAt }: Revision): string {
  return useFormatter().formatDateAndTime(createEventTime(createdAt))
}
