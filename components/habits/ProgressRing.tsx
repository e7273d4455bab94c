import Check from "lucide-react-native/icons/check"
import { View } from "react-native"
import Svg, { Circle } from "react-native-svg"

import { Icon } from "@/components/ui/Icon"
import { useThemeColors } from "@/lib/theme/useThemeColors"

const RING_SIZE = 56
const STROKE_WIDTH = 8
const CENTER = RING_SIZE / 2
const RADIUS = CENTER - STROKE_WIDTH / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" }

export function ProgressRing({ fraction }: { fraction: number }) {
  const colors = useThemeColors()
  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle {...CIRCLE_PROPS} stroke={colors["violet-tint"]} />
        {fraction > 0 && (
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors["violet-solid"]}
            strokeLinecap="round"
            strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      {fraction === 1 && (
        <View className="absolute">
          <Icon icon={Check} strokeWidth={3} color="violet-solid" />
        </View>
      )}
    </View>
  )
}
