import { useTranslation } from "react-i18next"

import { countDaysBetween, toIsoDate } from "@/lib/dates/isoDate"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { useSettings } from "@/lib/settings/settingsQueries"

/** Returns "Never", "Today", "Yesterday" or "3 days ago". */
export function useLastBackupAge(): string {
  const { t } = useTranslation()
  const { lastBackupAt } = useSettings()
  const today = useCurrentDate()
  if (lastBackupAt === null) return t("backup.age.never")
  const dayCount = countDaysBetween(toIsoDate(lastBackupAt), today)
  if (dayCount <= 0) return t("common.today")
  return dayCount === 1 ? t("common.yesterday") : t("backup.age.days", { count: dayCount })
}
