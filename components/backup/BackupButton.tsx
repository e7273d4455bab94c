import { useMutation } from "@tanstack/react-query"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { JobFailureDialog } from "@/components/jobs/JobFailureDialog"
import { OutcomeDialog } from "@/components/jobs/OutcomeDialog"
import { StagedProgressDialog } from "@/components/jobs/StagedProgressDialog"
import { Button } from "@/components/ui/Button"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { useDatabase } from "@/lib/database/databaseContext"
import { useDraftRegistry } from "@/lib/drafts/useMemoDraft"
import { useJob } from "@/lib/jobs/useJob"
import { useServices } from "@/lib/services/servicesContext"
import {
  createBackup,
  type BackupInput,
  type BackupProgress,
  type BackupResult,
} from "@/lib/workflows/createBackup"

import { BackupForm } from "./BackupForm"

export function BackupButton() {
  const { t } = useTranslation()
  const database = useDatabase()
  const services = useServices()
  const { flushDrafts } = useDraftRegistry()
  const [sheet, openSheet] = useSheet()
  const [result, setResult] = useState<BackupResult | null>(null)

  const job = useJob<BackupInput, BackupResult, BackupProgress>(
    async (input, context) => {
      await flushDrafts()
      return createBackup(database, services, input, context)
    },
    { onSuccess: setResult, hasInlineError: true },
  )

  const pickDirectoryMutation = useMutation({
    mutationFn: async (password: string | undefined) => {
      const directory = await services.directoryPicker.pickDirectory()
      if (!directory) return
      sheet.onClose()
      job.startJob({ directory, password })
    },
    gcTime: 0,
  })

  const skippedCount = result?.skippedAttachmentCount ?? 0
  return (
    <>
      <Button label={t("backup.backUpNow")} onPress={openSheet} />
      <Sheet {...sheet}>
        <BackupForm
          isSubmitting={pickDirectoryMutation.isPending}
          onSubmit={pickDirectoryMutation.mutate}
        />
      </Sheet>
      <StagedProgressDialog title={t("backup.create.progress")} job={job} />
      <JobFailureDialog title={t("backup.create.failed")} job={job} />
      {result && (
        <OutcomeDialog
          title={t("backup.create.saved")}
          messages={[
            t("backup.create.savedMessage", { fileName: result.fileName }),
            ...(skippedCount > 0 ? [t("backup.create.skipped", { count: skippedCount })] : []),
          ]}
          onClose={() => setResult(null)}
        />
      )}
    </>
  )
}
