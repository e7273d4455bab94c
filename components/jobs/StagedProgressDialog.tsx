import { useTranslation } from "react-i18next"

import { ProgressDialog } from "@/components/ui/ProgressDialog"
import type { Catalog } from "@/lib/i18n/locales/en"
import type { StagedProgress } from "@/lib/jobs/stagedProgress"
import type { Job } from "@/lib/jobs/useJob"

interface StagedProgressDialogProps {
  title: string
  job: Job<never, StagedProgress<keyof Catalog["backup"]["stages"]>>
}

export function StagedProgressDialog({ title, job }: StagedProgressDialogProps) {
  const { t } = useTranslation()
  const stageMessages = job.progress ? [t(`backup.stages.${job.progress.stage}`)] : []
  return (
    <ProgressDialog
      job={job}
      title={title}
      message={[...stageMessages, t("backup.keepOpen")].join("\n")}
      fraction={job.progress?.fraction ?? null}
    />
  )
}
