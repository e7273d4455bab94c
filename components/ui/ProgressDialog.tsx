import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "./Button"
import { Dialog } from "./Dialog"
import { Spinner } from "./Spinner"
import { Text } from "./Text"
import { useAnnouncement } from "./useAnnouncement"

interface ProgressDialogProps {
  job: { isRunning: boolean; isCancelling: boolean; cancelJob: () => void }
  title: string
  message?: string
  /** From 0 to 1, or null while the amount of work is unknown. */
  fraction: number | null
}

/** Blocks the screen while `job` runs. */
export function ProgressDialog({ job, title, message, fraction }: ProgressDialogProps) {
  const { t } = useTranslation()
  useAnnouncement(job.isRunning ? title : undefined)
  if (!job.isRunning) return null
  const percentage = Math.round(Math.min(fraction ?? 0, 1) * 100)

  return (
    <Dialog label={title} onDismiss={job.cancelJob}>
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="heading" className="flex-1">
          {title}
        </Text>
        <Spinner />
      </View>
      {message !== undefined && (
        <Text color="secondary" isTabular>
          {message}
        </Text>
      )}
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={fraction === null ? undefined : percentage}
        className="my-3 h-2 overflow-hidden rounded-full bg-muted"
      >
        <View className="h-full rounded-full bg-brand" style={{ width: `${percentage}%` }} />
      </View>
      <Button
        variant="secondary"
        label={t("common.cancel")}
        disabled={job.isCancelling}
        onPress={job.cancelJob}
      />
    </Dialog>
  )
}
