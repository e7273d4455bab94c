import FileX from "lucide-react-native/icons/file-x"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { IconTile, type IconAppearance } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { ImportPlan } from "@/lib/importing/importPlan"
import type { ImportSource } from "@/lib/workflows/importDocuments"

import { EncodingRow } from "./EncodingRow"
import { FORMAT_APPEARANCES } from "./formatAppearance"
import { PlanCounts } from "./PlanCounts"
import { PreviewRow } from "./PreviewRow"
import { StepHeading } from "./StepHeading"
import { StepLayout } from "./StepLayout"
import type { ImportFlow } from "./useImportFlow"

const UNKNOWN_FORMAT_APPEARANCE: IconAppearance = { icon: FileX, hue: "orange" }

interface PlanStepProps {
  flow: ImportFlow
  source: ImportSource
  plan: ImportPlan
}

function PlanHeading({ plan }: { plan: ImportPlan }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const formats = [...plan.formats]
  const dates = [...plan.dates].sort()
  const [start, end] = [dates[0], dates.at(-1)].map(date => date && formatDate(date, "medium"))
  const lines = [
    formats.map(format => t(`importing.formats.${format}.name`)).join(t("common.listSeparator")),
    start === end ? start : t("importing.summary.dateRange", { start, end }),
  ]
  const emptyStatus = plan.duplicates.length > 0 ? "nothingNew" : "nothingFound"
  return (
    <StepHeading
      title={t(`importing.summary.${plan.memoCount > 0 ? "ready" : emptyStatus}`)}
      message={lines.filter(Boolean).join("\n")}
    >
      <IconTile
        size={60}
        {...(formats[0] ? FORMAT_APPEARANCES[formats[0]] : UNKNOWN_FORMAT_APPEARANCE)}
      />
    </StepHeading>
  )
}

export function PlanStep({ flow, source, plan }: PlanStepProps) {
  const { t } = useTranslation()
  const hasMemos = plan.memoCount > 0
  const hasEncodingChoice =
    source.type === "notes" &&
    (source.encoding !== undefined ||
      plan.skippedItems.some(item => item.code === "importEncodingInvalid"))

  return (
    <StepLayout
      skipped={{ title: t("importing.summary.skipped"), items: plan.skippedItems }}
      mainAction={
        hasMemos ? (
          <Button
            label={t("importing.summary.import", { count: plan.memoCount })}
            onPress={() => flow.writingJob.startJob(plan)}
          />
        ) : (
          <Button label={t("importing.chooseOtherFiles")} onPress={flow.chooseFiles} />
        )
      }
    >
      <PlanHeading plan={plan} />
      <PlanCounts plan={plan} />
      {hasMemos && source.type === "notes" && (
        <>
          <SectionHeader title={t("importing.preview")} />
          <ListGroup hasIconRows>
            {plan.previewMemos.map(memo => (
              <PreviewRow key={memo.importKey} memo={memo} />
            ))}
          </ListGroup>
        </>
      )}
      <ListGroup className="mt-4">
        {hasEncodingChoice && <EncodingRow flow={flow} source={source} />}
        {source.type === "csv" && (
          <ListRow
            hasChevron
            title={t("importing.csv.changeColumns")}
            onPress={() => flow.editSource(source)}
          />
        )}
        {hasMemos && (
          <ListRow hasChevron title={t("importing.chooseOtherFiles")} onPress={flow.chooseFiles} />
        )}
      </ListGroup>
    </StepLayout>
  )
}
