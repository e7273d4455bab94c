import MicOff from "lucide-react-native/icons/mic-off"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/Banner"
import type { TranscriptionStatus } from "@/lib/recognition/useTranscription"

interface TranscriptionFailureProps {
  status: TranscriptionStatus
  onRetry?: () => void
}

/** Renders nothing unless `status` is a failure. */
export function TranscriptionFailure({ status, onRetry }: TranscriptionFailureProps) {
  const { t } = useTranslation()
  if (status === "idle" || status === "running" || status === "completed" || status === "cancelled")
    return null
  return (
    <Banner
      icon={MicOff}
      isError={status === "failed"}
      message={t(`recognition.failures.${status}`)}
      action={onRetry && { label: t("common.retry"), onPress: onRetry }}
    />
  )
}
