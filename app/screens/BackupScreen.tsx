import { useTranslation } from "react-i18next"

import { BackupOverview } from "@/components/backup/BackupOverview"
import { RestoreOverlays } from "@/components/backup/RestoreOverlays"
import { useRestoreFlow } from "@/components/backup/useRestoreFlow"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { Screen } from "@/components/ui/Screen"
import { useStoredRecordCounts } from "@/lib/backup/backupQueries"

export function BackupScreen() {
  const { t } = useTranslation()
  const countsQuery = useStoredRecordCounts()
  const restoreFlow = useRestoreFlow()
  return (
    <Screen>
      <ScreenHeader title={t("backup.title")} tipsScreenId="backup" />
      <QueryBoundary query={countsQuery}>
        {counts => <BackupOverview counts={counts} onRestore={restoreFlow.pickBackup} />}
      </QueryBoundary>
      <RestoreOverlays flow={restoreFlow} />
    </Screen>
  )
}
