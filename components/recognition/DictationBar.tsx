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
import { InlineAction } from "@/components/ui/InlineAction"
import { hasOpenOverlayAtom } from "@/components/ui/Overlay"
import { Text } from "@/components/ui/Text"
import type { MemoDraft } from "@/lib/drafts/memoDraft"
import { useIsScreenFocused } from "@/lib/react/screenFocusContext"
import { useTranscription } from "@/lib/recognition/useTranscription"

import { TranscriptionFailure } from "./TranscriptionFailure"
import { useSpeechHint, type SpeechHint } from "./useSpeechHint"

/** Before iOS 18, a whole dictation is one partial result, so only its end is shown. */
const VISIBLE_CHARACTER_COUNT = 70

function PartialText({ text }: { text: string }) {
  const { t } = useTranslation()
  const tail = Array.from(text).slice(-VISIBLE_CHARACTER_COUNT).join("")
  const visibleText = tail === text ? text : `…${tail}`
  return (
    <View className="flex-1 flex-row gap-2 rounded-control bg-violet-tint px-3 py-2">
      <Icon icon={AudioLines} size={20} color="violet-text" />
      <Text variant="label" color="violet-text" className="flex-1">
        {visibleText || t("recognition.listening")}
      </Text>
    </View>
  )
}

/** Less prominent than a banner, because it shows in every memo on a phone that cannot dictate. */
function DictationHint({ message, action }: SpeechHint) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 px-1">
      <Text variant="caption" color="secondary" className="grow basis-1/2">
        {message}
      </Text>
      {action && <InlineAction {...action} />}
    </View>
  )
}

/** The Dictate chip and its hint. Beside it are `children`, or the partial text while it listens. */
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
    <View className="gap-2 pt-2 pb-0.5">
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        {isListening ? (
          <PartialText text={transcript.partialText} />
        ) : (
          <View className="min-h-9 justify-center self-stretch">{children}</View>
        )}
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
      {hint ? <DictationHint {...hint} /> : <TranscriptionFailure status={status} />}
    </View>
  )
}
