import FolderOpen from "lucide-react-native/icons/folder-open"
import { useTranslation } from "react-i18next"
import { useWindowDimensions } from "react-native"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { DATA_APPEARANCES } from "@/components/backup/dataAppearance"
import { Button } from "@/components/ui/Button"
import { CardFanIllustration } from "@/components/ui/CardFanIllustration"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { IMPORT_FORMATS } from "@/lib/importing/importItem"

import { FORMAT_APPEARANCES } from "./formatAppearance"
import { StepHeading } from "./StepHeading"
import { StepLayout } from "./StepLayout"

/** At 100% text size. In a shorter window, the illustration would push the formats out of view. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 700

export function SourceStep({ onPickFiles }: { onPickFiles: () => void }) {
  const { t } = useTranslation()
  const { height } = useSafeAreaFrame()
  const { fontScale } = useWindowDimensions()
  return (
    <StepLayout
      footer={<Button icon={FolderOpen} label={t("importing.chooseFiles")} onPress={onPickFiles} />}
    >
      <StepHeading title={t("importing.introTitle")} message={t("importing.introMessage")}>
        {height / fontScale >= MIN_ILLUSTRATED_WINDOW_HEIGHT ? (
          <CardFanIllustration
            left={FORMAT_APPEARANCES.dayOne}
            center={DATA_APPEARANCES.import}
            right={FORMAT_APPEARANCES.csv}
          />
        ) : (
          <IconTile size={60} {...DATA_APPEARANCES.import} />
        )}
      </StepHeading>
      <ListGroup hasIconRows>
        {IMPORT_FORMATS.map(format => (
          <ListRow
            key={format}
            isEmphasized
            leading={<IconTile {...FORMAT_APPEARANCES[format]} />}
            title={t(`importing.formats.${format}.name`)}
            subtitle={t(`importing.formats.${format}.hint`)}
          />
        ))}
      </ListGroup>
    </StepLayout>
  )
}
