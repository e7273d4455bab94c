import Check from "lucide-react-native/icons/check"
import Mic from "lucide-react-native/icons/mic"
import Pause from "lucide-react-native/icons/pause"
import Trash from "lucide-react-native/icons/trash"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { TipsButton } from "@/components/tips/TipsButton"
import { Button } from "@/components/ui/Button"
import { ButtonRow } from "@/components/ui/ButtonRow"
import { IconButton } from "@/components/ui/IconButton"
import { SheetBody } from "@/components/ui/SheetBody"
import { Text } from "@/components/ui/Text"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { logError } from "@/lib/errors/logError"
import { formatDuration } from "@/lib/i18n/units"
import type { RecorderSession } from "@/lib/recorder/recorderSession"
import type { Recording } from "@/lib/services/audioRecorder"

import { LevelMeter } from "./LevelMeter"
import { useRecordingMeter } from "./useRecordingMeter"

interface RecordingPanelProps {
  /** Null while the microphone starts. */
  recording: Recording | null
  session: RecorderSession
  onDiscard: () => void
}

export function RecordingPanel({ recording, session, onDiscard }: RecordingPanelProps) {
  const { t } = useTranslation()
  const { isPaused, durationMs, levels } = useRecordingMeter(
    recording,
    () => void session.interruptRecording(),
  )
  // Fixed widths keep Save from moving under the finger when the other label changes.
  const buttonClassName = useIsLargeText() ? "w-full" : "grow basis-2/5"
  const stateLabel = t(isPaused ? "recorder.paused" : "recorder.recording")

  function togglePause(): void {
    if (!recording) return
    try {
      if (isPaused) recording.resumeRecording()
      else recording.pauseRecording()
    } catch (error) {
      logError(error)
      void session.interruptRecording()
    }
  }

  return (
    <SheetBody
      title={t("recorder.title")}
      titleAction={
        <>
          <IconButton
            icon={Trash}
            label={t("recorder.discard")}
            color="red-text"
            disabled={!recording}
            onPress={onDiscard}
          />
          <TipsButton screenId="recorder" />
        </>
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={isPaused ? Mic : Pause}
            label={t(isPaused ? "recorder.resume" : "recorder.pause")}
            disabled={!recording}
            onPress={togglePause}
            className={buttonClassName}
          />
          <Button
            icon={Check}
            label={t("common.save")}
            disabled={!recording}
            onPress={() => void session.saveRecording()}
            className={buttonClassName}
          />
        </ButtonRow>
      }
    >
      <View className="items-center gap-1 rounded-card bg-violet-tint p-4">
        <Text variant="label" weight="semibold" color="violet-text">
          {recording ? stateLabel : t("recorder.starting")}
        </Text>
        <Text role="timer" variant="display" isTabular>
          {formatDuration(durationMs)}
        </Text>
        <LevelMeter levels={levels} isPaused={isPaused} />
      </View>
    </SheetBody>
  )
}
