import { useTranslation } from "react-i18next"

import type { LabeledAction } from "@/components/ui/labeledAction"
import { logError } from "@/lib/errors/logError"
import {
  useDownloadSpeechModel,
  useRefreshSpeechStatus,
  useSpeechStatus,
  type SpeechStatus,
} from "@/lib/recognition/speechQueries"
import { useServices } from "@/lib/services/servicesContext"

export interface SpeechHint {
  message: string
  action?: LabeledAction
}

/** `hint` says why speech recognition cannot start, and what the user can do about it. */
export function useSpeechHint(): { isAvailable: boolean; hint: SpeechHint | null } {
  const { t } = useTranslation()
  const { systemUi } = useServices()
  const refreshSpeechStatus = useRefreshSpeechStatus()
  const downloadModel = useDownloadSpeechModel()
  const isDownloading = downloadModel.isPending || downloadModel.isSuccess
  const status = useSpeechStatus(isDownloading)

  const actionsByStatus: Partial<Record<SpeechStatus, LabeledAction>> = {
    checkFailed: { label: t("common.retry"), onPress: () => void refreshSpeechStatus() },
    permissionDenied: {
      label: t("common.openSettings"),
      onPress: () => void systemUi.openAppSettings().catch(logError),
    },
    // The user can dismiss the system's download dialog, so the action stays.
    modelMissing: {
      label: t(isDownloading ? "common.retry" : "recognition.download"),
      onPress: () => downloadModel.mutate(),
    },
  }

  if (status === "available" || status === "checking") {
    return { isAvailable: status === "available", hint: null }
  }
  const hintId = status === "modelMissing" && isDownloading ? "modelDownloading" : status
  const message = t(`recognition.hints.${hintId}`)
  return { isAvailable: false, hint: { message, action: actionsByStatus[status] } }
}
