import Type from "lucide-react-native/icons/type"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ATTACHMENT_APPEARANCES } from "@/components/attachments/attachmentAppearance"
import { Card } from "@/components/ui/Card"
import { Icon } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { ScreenScrollView } from "@/components/ui/Screen"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { Text } from "@/components/ui/Text"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { useFreeByteCount } from "@/lib/storage/storageQueries"
import type { StorageUsage } from "@/lib/storage/storageRepository"

import { UsageBar } from "./UsageBar"

export function StorageBreakdown({ usage }: { usage: StorageUsage }) {
  const { t } = useTranslation()
  const { formatByteCount } = useFormatter()
  const freeByteCount = useFreeByteCount()
  return (
    <ScreenScrollView>
      <Card accessible className="mt-1 p-4">
        <Text variant="label" color="secondary">
          {t("storage.total")}
        </Text>
        <Text isTabular variant="display">
          {formatByteCount(usage.totalByteCount)}
        </Text>
        <UsageBar usage={usage} />
        {freeByteCount !== null && (
          <Text variant="label" color="secondary">
            {t("storage.free", { size: formatByteCount(freeByteCount) })}
          </Text>
        )}
      </Card>
      <SectionHeader title={t("backup.counts.attachments")} />
      <ListGroup hasIconRows>
        {usage.kinds.map(({ kind, fileCount, byteCount }) => (
          <ListRow
            key={kind}
            title={t(`storage.kinds.${kind}`)}
            subtitle={fileCount > 0 ? t("storage.fileCount", { count: fileCount }) : undefined}
            value={fileCount > 0 ? formatByteCount(byteCount) : t("storage.none")}
            leading={<IconTile {...ATTACHMENT_APPEARANCES[kind]} />}
          />
        ))}
      </ListGroup>
      <ListGroup className="mt-4">
        <ListRow
          title={t("storage.database")}
          value={formatByteCount(usage.databaseByteCount)}
          leading={
            <View className="size-9 items-center justify-center rounded-control bg-muted">
              <Icon icon={Type} size={18} color="secondary" />
            </View>
          }
        />
      </ListGroup>
    </ScreenScrollView>
  )
}
