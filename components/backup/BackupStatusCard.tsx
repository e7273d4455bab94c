import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "@/components/ui/Card"
import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { useIsBackupDue } from "@/lib/backup/backupQueries"
import { createEventTime } from "@/lib/dates/eventTime"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { useSettings } from "@/lib/settings/settingsQueries"

import { BackupButton } from "./BackupButton"
import { DATA_APPEARANCES } from "./dataAppearance"
import { useLastBackupAge } from "./useLastBackupAge"

export function BackupStatusCard() {
  const { t } = useTranslation()
  const { lastBackupAt } = useSettings()
  const lastBackupAge = useLastBackupAge()
  const { formatDateAndTime } = useFormatter()
  const hasBackup = lastBackupAt !== null
  const isCurrent = !useIsBackupDue() && hasBackup

  return (
    <Card className="mt-1 gap-5 p-4 pt-6">
      <View accessible className="items-center gap-0.5">
        <View className="pb-3">
          <IconTile
            size={64}
            icon={DATA_APPEARANCES.backup.icon}
            hue={isCurrent ? "green" : "orange"}
          />
        </View>
        {hasBackup && (
          <Text variant="label" color="secondary">
            {t("backup.lastBackup")}
          </Text>
        )}
        <Text variant="title" className="text-center">
          {hasBackup ? lastBackupAge : t("backup.noBackup")}
        </Text>
        <Text variant="label" color="secondary" className="max-w-80 text-center">
          {hasBackup
            ? formatDateAndTime(createEventTime(lastBackupAt), "medium")
            : t("backup.noBackupMessage")}
        </Text>
      </View>
      <View className="w-full max-w-96 self-center">
        <BackupButton />
      </View>
    </Card>
  )
}
