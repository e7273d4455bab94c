import { useTranslation } from "react-i18next"

import { LandscapeColumns } from "@/components/layout/LandscapeColumns"
import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { ScreenScrollView } from "@/components/ui/Screen"
import { SectionHeader } from "@/components/ui/SectionHeader"
import type { RecordCounts } from "@/lib/backup/backupFormat"

import { BackupStatusCard } from "./BackupStatusCard"
import { DATA_APPEARANCES } from "./dataAppearance"
import { RecordCountGrid } from "./RecordCountGrid"

const { diary, idea } = TEMPLATE_APPEARANCES

interface BackupOverviewProps {
  counts: RecordCounts
  onRestore: () => void
}

export function BackupOverview({ counts, onRestore }: BackupOverviewProps) {
  const { t } = useTranslation()
  if (Object.values(counts).every(count => count === 0)) {
    return (
      <EmptyState
        illustration={{ left: diary, center: DATA_APPEARANCES.restore, right: idea }}
        title={t("backup.emptyTitle")}
        message={t("backup.emptyMessage")}
      >
        <Button label={t("backup.restore.chooseFile")} onPress={onRestore} />
      </EmptyState>
    )
  }

  return (
    <ScreenScrollView>
      <LandscapeColumns>
        <BackupStatusCard />
        <>
          <SectionHeader title={t("backup.libraryTitle")} />
          <RecordCountGrid counts={counts} />
          <ListGroup className="mt-4">
            <ListRow
              hasChevron
              title={t("backup.restore.choose")}
              subtitle={t("backup.restore.chooseHint")}
              leading={<IconTile {...DATA_APPEARANCES.restore} />}
              onPress={onRestore}
            />
          </ListGroup>
        </>
      </LandscapeColumns>
    </ScreenScrollView>
  )
}
