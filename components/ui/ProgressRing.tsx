import { View } from "react-native"
import Animated, { useAnimatedProps, useDerivedValue, withSpring } from "react-native-reanimated"
import Svg, { Circle, G } from "react-native-svg"

import type { Hue } from "@/lib/theme/hues"
import { CLAMPED_SPRING_CONFIG } from "@/lib/theme/motion"
import { useThemeColors } from "@/lib/theme/useThemeColors"

import { Icon, type IconComponent } from "./Icon"

const STROKE_WIDTH_RATIO = 1 / 8
const ICON_SIZE_RATIO = 3 / 8

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

interface ProgressRingProps {
  /** The filled part of the ring. A value above 1 fills it. */
  ratio: number
  hue: Hue
  size: number
  icon?: IconComponent
}

/** Hidden from a screen reader: the text beside it gives the value. */
export function ProgressRing({ ratio, hue, size, icon }: ProgressRingProps) {
  const colors = useThemeColors()
  const center = size / 2
  const strokeWidth = size * STROKE_WIDTH_RATIO
  const radius = center - strokeWidth / 2
  const circumference = 2 * Math.PI * radius
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: "none" }
  const animatedRatio = useDerivedValue(() => withSpring(Math.min(1, ratio), CLAMPED_SPRING_CONFIG))
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: (1 - animatedRatio.get()) * circumference,
    // An empty arc would still draw its round cap.
    strokeOpacity: animatedRatio.get() > 0 ? 1 : 0,
  }))

  return (
    <View aria-hidden className="items-center justify-center">
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors[`${hue}-tint`]} />
        <G transform={`rotate(-90 ${center} ${center})`}>
          <AnimatedCircle
            {...circleProps}
            stroke={colors[`${hue}-solid`]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </G>
      </Svg>
      {icon && (
        <View className="absolute">
          <Icon icon={icon} size={size * ICON_SIZE_RATIO} color={`${hue}-text`} />
        </View>
      )}
    </View>
  )
}
