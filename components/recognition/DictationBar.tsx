import { useAtomValue } from "jotai"
import AudioLines from "lucide-react-native/icons/audio-lines"
import Mic from "lucide-react-native/icons/mic"
import MicOff from "lucide-react-native/icons/mic-off"
import Square from "lucide-react-native/icons/square"
import { useEffect, type PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { Icon } from "@/components/ui/Icon"
import { hasOpenOverlayAtom } from "@/components/ui/Overlay"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import type { MemoDraft } from "@/lib/drafts/memoDraft"
import { useIsScreenFocused } from "@/lib/react/screenFocusContext"
import { useTranscription } from "@/lib/recognition/useTranscription"

import { TranscriptionFailure } from "./TranscriptionFailure"
import { useSpeechHint, type SpeechHint } from "./useSpeechHint"

/** Less prominent than a banner, because it shows in every memo on a phone that cannot dictate. */
function DictationHint({ message, action }: SpeechHint) {
  return (
    <View className="flex-row items-center gap-3 px-1">
      <Text variant="caption" color="secondary" className="flex-1">
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={action.onPress}
          className="min-h-11 max-w-[45%] min-w-11 items-end justify-center"
        >
          <Text variant="label" weight="semibold" className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}

/** The Dictate chip with `children` beside it, and the partial text or a hint below. */
export function DictationBar({ draft, children }: PropsWithChildren<{ draft: MemoDraft }>) {
  const { t } = useTranslation()
  const { hint } = useSpeechHint()
  const { status, transcript, startTranscription, stopTranscription, cancelTranscription } =
    useTranscription(draft)
  const hasOpenOverlay = useAtomValue(hasOpenOverlayAtom)
  const isCovered = !useIsScreenFocused() || hasOpenOverlay
  const isListening = status === "running"

  // The microphone is never on while the Stop chip is out of reach.
  useEffect(() => {
    if (isCovered) cancelTranscription()
  }, [isCovered, cancelTranscription])

  function startDictation(): void {
    Keyboard.dismiss()
    startTranscription()
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        {children}
        {isListening ? (
          <Chip
            isSelected
            icon={Square}
            label={t("recognition.stop")}
            onPress={stopTranscription}
          />
        ) : (
          <Chip
            icon={hint ? MicOff : Mic}
            label={t("recognition.dictate")}
            disabled={hint !== null}
            onPress={startDictation}
          />
        )}
      </View>
      {isListening && (
        <View className="flex-row gap-3 rounded-control bg-violet-tint px-3.5 py-3">
          <Icon icon={AudioLines} color="violet-text" />
          <Text color="violet-text" className="flex-1">
            {transcript.partialText || t("recognition.listening")}
          </Text>
        </View>
      )}
      {hint ? <DictationHint {...hint} /> : <TranscriptionFailure status={status} />}
    </View>
  )
}
