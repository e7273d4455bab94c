import { StackActions } from "@react-navigation/native"
import Check from "lucide-react-native/icons/check"
import Pause from "lucide-react-native/icons/pause"
import { useTranslation } from "react-i18next"

import { useRootNavigation } from "@/components/navigation/routes"
import { Button } from "@/components/ui/Button"
import { ButtonRow } from "@/components/ui/ButtonRow"
import type { IconAppearance } from "@/components/ui/IconTile"
import type { ImportReport } from "@/lib/importing/importWriter"

import { StepHeading } from "./StepHeading"
import { StepIllustration } from "./StepIllustration"
import { StepLayout } from "./StepLayout"

const COMPLETED_APPEARANCE: IconAppearance = { icon: Check, hue: "green" }
const CANCELLED_APPEARANCE: IconAppearance = { icon: Pause, hue: "orange" }

interface ResultStepProps {
  report: ImportReport
  onPickFiles: () => void
}

export function ResultStep({ report, onPickFiles }: ResultStepProps) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { attachmentCount, isCancelled } = report
  const attachmentText =
    attachmentCount > 0 ? t("importing.result.attachments", { count: attachmentCount }) : undefined
  const title = t("importing.result.imported", { count: report.memoCount })
  const message = isCancelled ? t("importing.result.cancelled") : attachmentText
  const appearance = isCancelled ? CANCELLED_APPEARANCE : COMPLETED_APPEARANCE

  return (
    <StepLayout
      isCentered
      skipped={{ title: t("importing.result.skipped"), items: report.skippedItems }}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t("importing.result.importMore")}
            className="grow"
            onPress={onPickFiles}
          />
          <Button
            label={t("importing.result.showMemos")}
            className="grow"
            onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Memos" }))}
          />
        </ButtonRow>
      }
    >
      <StepHeading title={title} message={message}>
        <StepIllustration appearance={appearance} />
      </StepHeading>
    </StepLayout>
  )
}
