import { View } from "react-native"

import type { Hue } from "@/lib/theme/hues"
import { useThemeColors } from "@/lib/theme/useThemeColors"

import { Text } from "./Text"

interface BadgeProps {
  label: string
  hue: Hue | "brand"
}

export function Badge({ label, hue }: BadgeProps) {
  const backgroundColor = useThemeColors()[`${hue}-tint`]
  return (
    <View className="shrink rounded-badge px-2 py-[3px]" style={{ backgroundColor }}>
      <Text variant="caption" weight="semibold" color={`${hue}-text`} numberOfLines={1}>
        {label}
      </Text>
    </View>
  )
}
