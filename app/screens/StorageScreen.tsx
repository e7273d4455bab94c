import { useTranslation } from "react-i18next"

import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { StorageBreakdown } from "@/components/storage/StorageBreakdown"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { Screen } from "@/components/ui/Screen"
import { useStorageUsage } from "@/lib/storage/storageQueries"

export function StorageScreen() {
  const { t } = useTranslation()
  const usageQuery = useStorageUsage()
  return (
    <Screen>
      <ScreenHeader title={t("storage.title")} tipsScreenId="storage" />
      <QueryBoundary query={usageQuery}>
        {usage => <StorageBreakdown usage={usage} />}
      </QueryBoundary>
    </Screen>
  )
}
