import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"

import { Text } from "@/components/ui/Text"
import { formatDuration } from "@/lib/i18n/units"

interface ScrubberProps {
  positionMs: number
  durationMs: number
  /** How far a screen reader's increment and decrement move. */
  stepMs: number
  onSeek: (positionMs: number) => void
  onScrubbingChange: (isScrubbing: boolean) => void
}

export function Scrubber({
  positionMs,
  durationMs,
  stepMs,
  onSeek,
  onScrubbingChange,
}: ScrubberProps) {
  const { t } = useTranslation()
  const [trackWidth, setTrackWidth] = useState(1)
  const [draggedPositionMs, setDraggedPositionMs] = useState<number | null>(null)
  const shownPositionMs = Math.min(draggedPositionMs ?? positionMs, durationMs)
  const percentage = durationMs > 0 ? (shownPositionMs / durationMs) * 100 : 0
  const elapsed = formatDuration(shownPositionMs)
  const duration = formatDuration(durationMs)

  function calculatePositionMs(x: number): number {
    return Math.max(0, Math.min(1, x / trackWidth)) * durationMs
  }

  const gesture = usePanGesture({
    // Activating on the first movement wins the drag from the pager.
    minDistance: 0,
    runOnJS: true,
    onBegin: event => {
      onScrubbingChange(true)
      setDraggedPositionMs(calculatePositionMs(event.x))
    },
    onUpdate: event => setDraggedPositionMs(calculatePositionMs(event.x)),
    onFinalize: event => {
      onSeek(calculatePositionMs(event.x))
      setDraggedPositionMs(null)
      onScrubbingChange(false)
    },
  })

  return (
    <View>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          aria-label={t("attachments.viewer.playbackPosition")}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(percentage)}
          aria-valuetext={t("attachments.viewer.playbackTime", { elapsed, duration })}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            onSeek(positionMs + (nativeEvent.actionName === "increment" ? stepMs : -stepMs))
          }
          onLayout={event => setTrackWidth(event.nativeEvent.layout.width)}
          className="h-11 justify-center"
        >
          <View className="h-1.5 overflow-hidden rounded-full bg-thumb">
            <View className="h-full bg-violet-solid" style={{ width: `${percentage}%` }} />
          </View>
          <View
            className="absolute -ml-2.5 size-5 rounded-full bg-foreground"
            style={{ left: `${percentage}%` }}
          />
        </View>
      </GestureDetector>
      <View aria-hidden className="flex-row justify-between">
        <Text variant="caption" color="secondary" isTabular>
          {elapsed}
        </Text>
        <Text variant="caption" color="secondary" isTabular>
          {duration}
        </Text>
      </View>
    </View>
  )
}
