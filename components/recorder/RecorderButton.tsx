import { useAtomValue } from "jotai"
import AudioLines from "lucide-react-native/icons/audio-lines"
import { useEffect } from "react"
import { useTranslation } from "react-i18next"

import { useRequestConfirmation } from "@/components/ui/ConfirmDialog"
import { IconButton } from "@/components/ui/IconButton"
import { Sheet } from "@/components/ui/Sheet"
import { importFailuresAtom } from "@/lib/attachments/importState"
import { useRecorder } from "@/lib/recorder/useRecorder"

import { RecorderNoticePanel } from "./RecorderNoticePanel"
import { RecordingPanel } from "./RecordingPanel"

interface RecorderButtonProps {
  memoKey: number
  startsOnMount: boolean
}

export function RecorderButton({ memoKey, startsOnMount }: RecorderButtonProps) {
  const { t } = useTranslation()
  const requestConfirmation = useRequestConfirmation()
  const [{ status, recording }, session] = useRecorder(memoKey)
  const hasImportFailure = useAtomValue(importFailuresAtom).length > 0
  // The sheet must not cover the dialog that gives the reason for a failed save.
  const isOpen = status !== "closed" && !(status === "saveFailed" && hasImportFailure)

  useEffect(() => {
    if (startsOnMount) void session.startRecording()
  }, [startsOnMount, session])

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t("recorder.discardTitle"),
      message: t("common.discardMessage"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    })
    if (isConfirmed) await session.discardRecording()
  }

  const panelProps = { session, onDiscard: () => void confirmDiscard() }
  return (
    <>
      <IconButton
        icon={AudioLines}
        label={t("recorder.add")}
        onPress={() => void session.startRecording()}
      />
      <Sheet isOpen={isOpen} onClose={() => void session.saveRecording()}>
        {status === "active" || status === "closed" ? (
          <RecordingPanel {...panelProps} recording={recording ?? null} />
        ) : (
          <RecorderNoticePanel {...panelProps} notice={status} />
        )}
      </Sheet>
    </>
  )
}
