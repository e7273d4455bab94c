import { View } from "react-native"
import Svg, { Circle, Ellipse, Path } from "react-native-svg"

import { mergeClassNames } from "@/components/ui/classNames"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { MapMarker } from "@/lib/services/locationServices"
import { useThemeColors } from "@/lib/theme/useThemeColors"

import { ANCHOR_SIZE } from "./MapAnchor"

const PIN_PATH = "M16 40C12 33 2 25 2 16a14 14 0 0 1 28 0c0 9-10 17-14 24Z"
const PIN_WIDTH = 32
const PIN_HEIGHT = 42
const SELECTED_PIN_SCALE = 1.3
const MAX_COUNT_TEXT_SCALE = 1.2

function Pin({ marker }: { marker: MapMarker }) {
  const { card, backdrop } = useThemeColors()
  const scale = marker.isSelected ? SELECTED_PIN_SCALE : 1
  return (
    <Svg
      width={PIN_WIDTH * scale}
      height={PIN_HEIGHT * scale}
      viewBox={`0 0 ${PIN_WIDTH} ${PIN_HEIGHT}`}
    >
      <Ellipse cx={16} cy={40} rx={6} ry={2} fill={backdrop} fillOpacity={0.4} />
      <Path
        d={PIN_PATH}
        fill={marker.pinColor}
        stroke={card}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={16} cy={16} r={5} fill={card} />
    </Svg>
  )
}

function ClusterBadge({ marker: { memoCount, isSelected } }: { marker: MapMarker }) {
  const { formatNumber } = useFormatter()
  return (
    <View className="rounded-full bg-foreground/20 p-1">
      <View
        className={mergeClassNames(
          "h-9 min-w-9 items-center justify-center rounded-full px-1.5",
          isSelected ? "bg-brand" : "bg-foreground",
        )}
      >
        <Text
          variant={memoCount < 100 ? "label" : "caption"}
          weight="bold"
          color={isSelected ? "on-brand" : "card"}
          maxFontSizeMultiplier={MAX_COUNT_TEXT_SCALE}
        >
          {formatNumber(memoCount)}
        </Text>
      </View>
    </View>
  )
}

/** A pin or a cluster, inside a `MapAnchor`. */
export function MarkerButton({ marker }: { marker: MapMarker }) {
  const isPin = marker.memoCount === 1
  return (
    <Touchable
      role={marker.onPress ? "button" : "img"}
      aria-label={marker.accessibilityLabel}
      accessibilityState={{ selected: marker.isSelected }}
      onPress={marker.onPress}
      className="min-h-11 min-w-11 items-center justify-end"
      style={[
        isPin && { position: "absolute", bottom: ANCHOR_SIZE / 2 - 2 },
        !marker.onPress && { pointerEvents: "none" },
      ]}
    >
      {isPin ? <Pin marker={marker} /> : <ClusterBadge marker={marker} />}
    </Touchable>
  )
}
