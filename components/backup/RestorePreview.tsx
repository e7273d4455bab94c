import { useTranslation } from "react-i18next"

import { TipsButton } from "@/components/tips/TipsButton"
import { Button } from "@/components/ui/Button"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { SheetBody } from "@/components/ui/SheetBody"
import { Text } from "@/components/ui/Text"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"
import type { UnlockedBackup } from "@/lib/backup/backupArchive"
import { createEventTime } from "@/lib/dates/eventTime"
import { sumByteCounts } from "@/lib/files/byteCounts"
import { useFormatter } from "@/lib/i18n/formatterContext"

import { DATA_APPEARANCES } from "./dataAppearance"
import { RecordCountGrid } from "./RecordCountGrid"

interface RestorePreviewProps {
  backup: UnlockedBackup
  onConfirm: (backup: UnlockedBackup) => void
}

export function RestorePreview({ backup, onConfirm }: RestorePreviewProps) {
  const { t } = useTranslation()
  const { formatByteCount, formatDateAndTime } = useFormatter()
  const isShortWindow = useIsShortWindow()
  return (
    <SheetBody
      title={t("backup.restore.previewTitle")}
      titleAction={<TipsButton screenId="backup" />}
      footer={<Button label={t("backup.restore.confirm")} onPress={() => onConfirm(backup)} />}
    >
      <ListGroup>
        <ListRow
          isEmphasized
          title={formatDateAndTime(createEventTime(backup.manifest.createdAt), "medium")}
          subtitle={formatByteCount(sumByteCounts(backup.entries))}
          leading={<IconTile {...DATA_APPEARANCES.backup} />}
        />
      </ListGroup>
      <RecordCountGrid isSingleRow={isShortWindow} counts={backup.manifest.counts} />
      <Text variant="label" color="secondary" className="px-1">
        {t("backup.restore.mergeHint")}
      </Text>
    </SheetBody>
  )
}
