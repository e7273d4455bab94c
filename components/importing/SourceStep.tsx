import FolderOpen from "lucide-react-native/icons/folder-open"
import { useTranslation } from "react-i18next"

import { DATA_APPEARANCES } from "@/components/backup/dataAppearance"
import { Button } from "@/components/ui/Button"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { IMPORT_FORMATS } from "@/lib/importing/importItem"

import { FORMAT_APPEARANCES } from "./formatAppearance"
import { StepHeading } from "./StepHeading"
import { StepIllustration } from "./StepIllustration"
import { StepLayout } from "./StepLayout"

export function SourceStep({ onPickFiles }: { onPickFiles: () => void }) {
  const { t } = useTranslation()
  return (
    <StepLayout
      footer={<Button icon={FolderOpen} label={t("importing.chooseFiles")} onPress={onPickFiles} />}
    >
      <StepHeading title={t("importing.introTitle")} message={t("importing.introMessage")}>
        <StepIllustration appearance={DATA_APPEARANCES.import} />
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
