import type { PropsWithChildren, ReactNode } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { IconTile, type IconAppearance } from "@/components/ui/IconTile"
import { Touchable } from "@/components/ui/Touchable"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import type { Hue } from "@/lib/theme/hues"
import { CLAMPED_SPRING_CONFIG } from "@/lib/theme/motion"
import { useThemeColors } from "@/lib/theme/useThemeColors"

import { toPercentage } from "./percentage"

interface MeterRowProps extends PropsWithChildren {
  label: string
  appearance: IconAppearance
  /** The filled part of the meter. A value above 1 fills it. */
  ratio: number
  footer?: ReactNode
  onPress: () => void
}

function Meter({ ratio, hue }: { ratio: number; hue: Hue }) {
  const backgroundColor = useThemeColors()[`${hue}-solid`]
  const width = toPercentage(Math.min(1, ratio))
  const fillStyle = useAnimatedStyle(() => ({ width: withSpring(width, CLAMPED_SPRING_CONFIG) }))
  return (
    <View className="h-1.5 rounded-full bg-muted">
      <Animated.View style={fillStyle}>
        {ratio > 0 && <View className="h-1.5 min-w-1.5 rounded-full" style={{ backgroundColor }} />}
      </Animated.View>
    </View>
  )
}

/** A row with an icon, `children` as its first line, and a horizontal meter below them. */
export function MeterRow({ label, appearance, ratio, footer, onPress, children }: MeterRowProps) {
  const lineClassName = useIsLargeText()
    ? undefined
    : "flex-row flex-wrap items-center justify-between gap-x-2"
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-2.5"
    >
      <IconTile isRound {...appearance} />
      <View className="flex-1 gap-1.5">
        <View className={lineClassName}>{children}</View>
        <Meter ratio={ratio} hue={appearance.hue} />
        {footer ? <View className={lineClassName}>{footer}</View> : null}
      </View>
    </Touchable>
  )
}
