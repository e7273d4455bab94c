import { View } from "react-native"

import type { Hue } from "@/lib/theme/hues"
import { useThemeColors } from "@/lib/theme/useThemeColors"

import { Icon, type IconComponent } from "./Icon"

export interface IconAppearance {
  icon: IconComponent
  hue: Hue
}

interface IconTileProps extends IconAppearance {
  size?: number
  isRound?: boolean
}

export function IconTile({ icon, hue, size = 36, isRound }: IconTileProps) {
  const backgroundColor = useThemeColors()[`${hue}-tint`]
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / (isRound ? 2 : 3), backgroundColor }}
    >
      <Icon icon={icon} size={size / 2} color={`${hue}-text`} />
    </View>
  )
}
