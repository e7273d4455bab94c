import { useTranslation } from "react-i18next"

import { getMinuteOfDay, toIsoDate } from "@/lib/dates/isoDate"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { Revision } from "@/lib/revisions/revisionRepository"

export function useRevisionLabel({ createdAt }: Revision): string {
  const { t } = useTranslation()
  const { formatRelativeDate, formatTime } = useFormatter()
  return t("common.dateAndTime", {
    date: formatRelativeDate(toIsoDate(createdAt)),
    time: formatTime(getMinuteOfDay(new Date(createdAt))),
  })
}
