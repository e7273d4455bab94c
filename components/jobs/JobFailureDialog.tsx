import { useTranslation } from "react-i18next"

import { getErrorMessage } from "@/lib/errors/errorMessage"

import { OutcomeDialog } from "./OutcomeDialog"

interface JobFailureDialogProps {
  title: string
  job: { error: Error | null; clearError: () => void }
}

export function JobFailureDialog({ title, job }: JobFailureDialogProps) {
  const { t } = useTranslation()
  if (!job.error) return null
  const messages = [getErrorMessage(job.error, t)]
  return <OutcomeDialog isFailure title={title} messages={messages} onClose={job.clearError} />
}
