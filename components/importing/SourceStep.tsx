import Download from "lucide-react-native/icons/download"
import FolderOpen from "lucide-react-native/icons/folder-open"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { CardFanIllustration } from "@/components/ui/CardFanIllustration"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { IMPORT_FORMATS } from "@/lib/importing/importItem"

import { FORMAT_APPEARANCES } from "./formatAppearance"
import { StepHeading } from "./StepHeading"
import { StepLayout } from "./StepLayout"

export function SourceStep({ onPickFiles }: { onPickFiles: () => void }) {
  const { t } = useTranslation()
  return (
    <StepLayout
      mainAction={
        <Button icon={FolderOpen} label={t("importing.chooseFiles")} onPress={onPickFiles} />
      }
    >
      <StepHeading title={t("importing.introTitle")} message={t("importing.introMessage")}>
        <CardFanIllustration
          left={FORMAT_APPEARANCES.dayOne}
          center={{ icon: Download, hue: "blue" }}
          right={FORMAT_APPEARANCES.csv}
        />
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
