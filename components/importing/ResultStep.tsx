import { StackActions } from "@react-navigation/native"
import Check from "lucide-react-native/icons/check"
import Pause from "lucide-react-native/icons/pause"
import { useTranslation } from "react-i18next"

import { useRootNavigation } from "@/components/navigation/routes"
import { Button } from "@/components/ui/Button"
import { IconTile } from "@/components/ui/IconTile"
import type { ImportReport } from "@/lib/importing/importWriter"

import { StepHeading } from "./StepHeading"
import { StepLayout } from "./StepLayout"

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
  return (
    <StepLayout
      skipped={{ title: t("importing.result.skipped"), items: report.skippedItems }}
      mainAction={
        <Button
          label={t("importing.result.showMemos")}
          onPress={() => navigation.dispatch(StackActions.popTo("Tabs", { screen: "Memos" }))}
        />
      }
    >
      <StepHeading
        title={t("importing.result.imported", { count: report.memoCount })}
        message={isCancelled ? t("importing.result.cancelled") : attachmentText}
      >
        <IconTile
          isRound
          size={72}
          icon={isCancelled ? Pause : Check}
          hue={isCancelled ? "orange" : "green"}
        />
      </StepHeading>
      <Button
        isCompact
        variant="secondary"
        label={t("importing.result.importMore")}
        className="self-center"
        onPress={onPickFiles}
      />
    </StepLayout>
  )
}
