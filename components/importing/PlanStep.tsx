import { useTranslation } from "react-i18next"

import { Button } from "@/components/ui/Button"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { SectionHeader } from "@/components/ui/SectionHeader"
import type { ImportPlan } from "@/lib/importing/importPlan"
import type { ImportSource } from "@/lib/workflows/importDocuments"

import { EncodingRow } from "./EncodingRow"
import { PlanCounts } from "./PlanCounts"
import { PlanHeading } from "./PlanHeading"
import { PreviewRow } from "./PreviewRow"
import { StepLayout } from "./StepLayout"
import type { ImportFlow } from "./useImportFlow"

interface PlanStepProps {
  flow: ImportFlow
  source: ImportSource
  plan: ImportPlan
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
      isCentered={!hasMemos}
      skipped={{ title: t("importing.summary.skipped"), items: plan.skippedItems }}
      footer={
        hasMemos ? (
          <Button
            label={t("importing.summary.import", { count: plan.memoCount })}
            onPress={() => flow.writingJob.startJob(plan)}
          />
        ) : (
          <Button label={t("importing.chooseOtherFiles")} onPress={flow.pickFiles} />
        )
      }
    >
      <PlanHeading plan={plan} />
      {(hasMemos || plan.duplicates.length > 0) && <PlanCounts plan={plan} />}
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
          <ListRow hasChevron title={t("importing.chooseOtherFiles")} onPress={flow.pickFiles} />
        )}
      </ListGroup>
    </StepLayout>
  )
}
