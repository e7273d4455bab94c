import type { LucideIcon } from "lucide-react-native"

import type { ColorToken } from "@/lib/theme/colors"
import { useThemeColors } from "@/lib/theme/useThemeColors"

export type IconComponent = LucideIcon

interface IconProps {
  icon: IconComponent
  size?: number
  color?: ColorToken
  strokeWidth?: number
  isFilled?: boolean
}

export function Icon({
  icon: Glyph,
  size = 22,
  color = "foreground",
  strokeWidth = 2,
  isFilled,
}: IconProps) {
  const colorValue = useThemeColors()[color]
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colorValue}
      strokeWidth={strokeWidth}
      fill={isFilled ? colorValue : "none"}
      style={{ flexShrink: 0 }}
    />
  )
}
