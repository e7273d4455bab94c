import type { TFunction } from "i18next"
import { useTranslation } from "react-i18next"

import { JobFailureDialog } from "@/components/jobs/JobFailureDialog"
import { OutcomeDialog } from "@/components/jobs/OutcomeDialog"
import { StagedProgressDialog } from "@/components/jobs/StagedProgressDialog"
import { ProgressDialog } from "@/components/ui/ProgressDialog"
import { Sheet } from "@/components/ui/Sheet"
import type { MergeCounts } from "@/lib/backup/mergeMemos"

import { RestorePreview } from "./RestorePreview"
import { UnlockForm } from "./UnlockForm"
import type { RestoreFlow } from "./useRestoreFlow"

function describeMerge({ addedCount, updatedCount }: MergeCounts, t: TFunction): string[] {
  const messages: string[] = []
  if (addedCount > 0) messages.push(t("backup.restore.added", { count: addedCount }))
  if (updatedCount > 0) messages.push(t("backup.restore.updated", { count: updatedCount }))
  return messages.length > 0 ? messages : [t("backup.restore.unchanged")]
}

export function RestoreOverlays({ flow }: { flow: RestoreFlow }) {
  const { t } = useTranslation()
  const { step, openJob, restoreJob, showPreview, closeStep } = flow
  return (
    <>
      <ProgressDialog title={t("backup.restore.opening")} job={openJob} fraction={null} />
      <JobFailureDialog title={t("backup.restore.failed")} job={openJob} />
      <Sheet isOpen={step?.name === "password"} onClose={closeStep}>
        {step?.name === "password" && (
          <UnlockForm archive={step.archive} onUnlocked={showPreview} />
        )}
      </Sheet>
      <Sheet isOpen={step?.name === "preview"} onClose={closeStep}>
        {step?.name === "preview" && (
          <RestorePreview backup={step.backup} onConfirm={restoreJob.startJob} />
        )}
      </Sheet>
      <StagedProgressDialog title={t("backup.restore.progress")} job={restoreJob} />
      <JobFailureDialog title={t("backup.restore.failed")} job={restoreJob} />
      {step?.name === "outcome" && (
        <OutcomeDialog
          title={t("backup.restore.restored")}
          messages={describeMerge(step.counts, t)}
          onClose={closeStep}
        />
      )}
    </>
  )
}
