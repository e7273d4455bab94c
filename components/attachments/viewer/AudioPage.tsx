import Pause from "lucide-react-native/icons/pause"
import Play from "lucide-react-native/icons/play"
import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import RotateCw from "lucide-react-native/icons/rotate-cw"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon, type IconComponent } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { Touchable, type TouchableProps } from "@/components/ui/Touchable"
import { useIsScreenFocused } from "@/lib/react/screenFocusContext"

import { UnreadableFileState } from "./FileStates"
import { FileSummary } from "./FileSummary"
import type { PageProps } from "./pageProps"
import { Scrubber } from "./Scrubber"
import { useAudioPlayback } from "./useAudioPlayback"

const SKIP_SECONDS = 10
const SKIP_MS = SKIP_SECONDS * 1000

function SkipButton({ icon, ...props }: TouchableProps & { icon: IconComponent }) {
  return (
    <Touchable {...props} className="size-12 items-center justify-center">
      <Icon icon={icon} size={38} strokeWidth={1.4} />
      <Text variant="caption" weight="semibold" allowFontScaling={false} className="absolute">
        {SKIP_SECONDS}
      </Text>
    </Touchable>
  )
}

export function AudioPage({ attachment, uri, isActive, onLockPaging }: PageProps) {
  const { t } = useTranslation()
  const isFocused = useIsScreenFocused()
  const playback = useAudioPlayback(uri, attachment.durationMs, isActive && isFocused)
  const { isPlaying, positionMs, seekTo } = playback

  if (playback.hasError) return <UnreadableFileState />
  return (
    <FileSummary attachment={attachment}>
      <Scrubber
        positionMs={positionMs}
        durationMs={playback.durationMs}
        stepMs={SKIP_MS}
        onSeek={seekTo}
        onScrubbingChange={onLockPaging}
      />
      <View className="flex-row items-center justify-center gap-7">
        <SkipButton
          icon={RotateCcw}
          aria-label={t("attachments.viewer.skipBack", { seconds: SKIP_SECONDS })}
          onPress={() => seekTo(positionMs - SKIP_MS)}
        />
        <Touchable
          aria-label={t(isPlaying ? "attachments.viewer.pause" : "attachments.viewer.play")}
          onPress={playback.togglePlayback}
          className="size-17 items-center justify-center rounded-full bg-brand"
        >
          <Icon icon={isPlaying ? Pause : Play} size={28} color="on-brand" isFilled />
        </Touchable>
        <SkipButton
          icon={RotateCw}
          aria-label={t("attachments.viewer.skipForward", { seconds: SKIP_SECONDS })}
          onPress={() => seekTo(positionMs + SKIP_MS)}
        />
      </View>
    </FileSummary>
  )
}
