import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { DATA_APPEARANCES } from "@/components/backup/dataAppearance"
import { useLastBackupAge } from "@/components/backup/useLastBackupAge"
import { useRootNavigation } from "@/components/navigation/routes"
import { Banner } from "@/components/ui/Banner"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { useIsBackupDue } from "@/lib/backup/backupQueries"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { useStorageUsage } from "@/lib/storage/storageQueries"

export function DataSection() {
  const { t } = useTranslation()
  const { formatByteCount } = useFormatter()
  const navigation = useRootNavigation()
  const lastBackupAge = useLastBackupAge()
  const isBackupDue = useIsBackupDue()
  const usage = useStorageUsage().data
  const openBackup = (): void => navigation.navigate("Backup")

  return (
    <>
      <SectionHeader title={t("backup.data.title")} detail={t("backup.data.detail")} />
      <View className="gap-2">
        {isBackupDue && (
          <Banner
            icon={DATA_APPEARANCES.backup.icon}
            message={t("backup.dueMessage")}
            action={{ label: t("backup.backUp"), onPress: openBackup }}
          />
        )}
        <ListGroup hasIconRows>
          <ListRow
            hasChevron
            title={t("backup.title")}
            value={lastBackupAge}
            leading={<IconTile {...DATA_APPEARANCES.backup} />}
            onPress={openBackup}
          />
          <ListRow
            hasChevron
            title={t("backup.data.import")}
            leading={<IconTile {...DATA_APPEARANCES.import} />}
            onPress={() => navigation.navigate("Import")}
          />
          <ListRow
            hasChevron
            title={t("exporting.title")}
            leading={<IconTile {...DATA_APPEARANCES.export} />}
            onPress={() => navigation.navigate("Export")}
          />
          <ListRow
            hasChevron
            title={t("storage.title")}
            value={usage && formatByteCount(usage.totalByteCount)}
            leading={<IconTile {...DATA_APPEARANCES.storage} />}
            onPress={() => navigation.navigate("Storage")}
          />
        </ListGroup>
      </View>
    </>
  )
}
