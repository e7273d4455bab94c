import { View } from "react-native"

import { useThemeColors } from "@/lib/theme/useThemeColors"

import { Icon, type IconComponent } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"
import { useAnnouncement } from "./useAnnouncement"

interface BannerProps {
  icon: IconComponent
  message: string
  isError?: boolean
  action?: { label: string; onPress: () => void }
}

export function Banner({ icon, message, isError, action }: BannerProps) {
  const hue = isError ? "red" : "brand"
  const backgroundColor = useThemeColors()[`${hue}-tint`]
  useAnnouncement(message)
  return (
    <View
      role="alert"
      className="min-h-11 flex-row items-center gap-3 rounded-control px-3.5"
      style={{ backgroundColor }}
    >
      <Icon icon={icon} size={20} color={`${hue}-text`} />
      <Text variant="label" weight="semibold" color={`${hue}-text`} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="min-h-11 max-w-[45%] min-w-11 items-end justify-center"
        >
          <Text variant="label" weight="semibold" color={`${hue}-text`} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  )
}
