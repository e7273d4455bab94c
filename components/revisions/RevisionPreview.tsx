import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import { useTranslation } from "react-i18next"

import { TipsButton } from "@/components/tips/TipsButton"
import { Button } from "@/components/ui/Button"
import { ButtonRow } from "@/components/ui/ButtonRow"
import { Card } from "@/components/ui/Card"
import { SheetBody } from "@/components/ui/SheetBody"
import { Text } from "@/components/ui/Text"
import { useAndroidBack } from "@/components/ui/useAndroidBack"
import type { Revision } from "@/lib/revisions/revisionRepository"

import { useRevisionLabel } from "./useRevisionLabel"

/** iOS draws a text view as one bitmap, so long text is chunked, at line breaks if possible. */
const TEXT_CHUNK_PATTERN = /.{1,4000}(?:\n|$)|.{1,4000}/gsu

interface RevisionPreviewProps {
  revision: Revision
  onBack: () => void
  onRestore: () => void
}

export function RevisionPreview({ revision, onBack, onRestore }: RevisionPreviewProps) {
  const { t } = useTranslation()
  const label = useRevisionLabel(revision)
  useAndroidBack(true, onBack)

  return (
    <SheetBody
      title={label}
      titleAction={<TipsButton screenId="revisions" />}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t("revisions.showAll")}
            onPress={onBack}
            className="grow"
          />
          <Button
            icon={RotateCcw}
            label={t("revisions.restore")}
            onPress={onRestore}
            className="grow-3"
          />
        </ButtonRow>
      }
    >
      <Card className="p-4">
        {revision.content.match(TEXT_CHUNK_PATTERN)?.map((chunk, index) => (
          <Text key={index} selectable>
            {chunk.replace(/\n$/, "")}
          </Text>
        ))}
      </Card>
    </SheetBody>
  )
}
