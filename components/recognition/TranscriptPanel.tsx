import Check from "lucide-react-native/icons/check"
import MicOff from "lucide-react-native/icons/mic-off"
import Square from "lucide-react-native/icons/square"
import { useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { TipsButton } from "@/components/tips/TipsButton"
import { Banner } from "@/components/ui/Banner"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { Icon } from "@/components/ui/Icon"
import { SheetBody } from "@/components/ui/SheetBody"
import { Spinner } from "@/components/ui/Spinner"
import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import type { MemoDraft } from "@/lib/drafts/memoDraft"
import { useTranscription, type TranscriptionStatus } from "@/lib/recognition/useTranscription"

import { TranscriptionFailure } from "./TranscriptionFailure"
import { useSpeechHint } from "./useSpeechHint"

type ProgressId = "running" | "added" | "partlyAdded" | "noSpeech" | "cancelled"

function getProgressId(status: TranscriptionStatus, hasText: boolean): ProgressId | null {
  if (status === "running") return "running"
  if (status === "completed") return hasText ? "added" : "noSpeech"
  if (hasText) return "partlyAdded"
  return status === "cancelled" ? "cancelled" : null
}

function ProgressLabel({ progressId }: { progressId: ProgressId }) {
  const { t } = useTranslation()
  const label = t(`recognition.progress.${progressId}`)
  useAnnouncement(label)
  return (
    <View className="flex-row items-center gap-2 px-1 pb-1">
      {progressId === "running" && <Spinner color="violet-solid" />}
      {progressId === "added" && <Icon icon={Check} size={20} color="green-text" />}
      <Text variant="label" weight="semibold" color="secondary" className="flex-1">
        {label}
      </Text>
    </View>
  )
}

interface TranscriptPanelProps {
  draft: MemoDraft
  audioUri: string
  onClose: () => void
}

/** Transcribes a recording into Content as soon as speech recognition is available. */
export function TranscriptPanel({ draft, audioUri, onClose }: TranscriptPanelProps) {
  const { t } = useTranslation()
  const { isAvailable, hint } = useSpeechHint()
  const { status, transcript, startTranscription, cancelTranscription } = useTranscription(
    draft,
    audioUri,
  )
  const text = [...transcript.insertedSegments, transcript.partialText].join(" ").trim()
  const progressId = getProgressId(status, text !== "")
  // A retry starts from the beginning, so it would repeat any text that is already in Content.
  const canRetry = text === "" && status !== "unsupportedFormat"

  const startIfIdle = useEffectEvent(() => {
    if (status === "idle") startTranscription()
  })
  useEffect(() => {
    if (isAvailable) startIfIdle()
  }, [isAvailable])

  return (
    <SheetBody
      title={t("recognition.transcript")}
      titleAction={<TipsButton screenId="transcript" />}
      header={progressId && <ProgressLabel progressId={progressId} />}
      footer={
        status === "running" ? (
          <Button
            variant="secondary"
            icon={Square}
            label={t("recognition.stop")}
            onPress={cancelTranscription}
          />
        ) : (
          <Button label={t("common.done")} onPress={onClose} />
        )
      }
    >
      {hint ? (
        <Banner icon={MicOff} {...hint} />
      ) : (
        <TranscriptionFailure status={status} onRetry={canRetry ? startTranscription : undefined} />
      )}
      {(text !== "" || status === "running") && (
        <Card className="min-h-28 p-4">
          <Text selectable>{text}</Text>
        </Card>
      )}
    </SheetBody>
  )
}
