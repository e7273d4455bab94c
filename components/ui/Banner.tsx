import { View } from "react-native"

import { useThemeColors } from "@/lib/theme/useThemeColors"

import { mergeClassNames } from "./classNames"
import { Icon, type IconComponent } from "./Icon"
import { InlineAction } from "./InlineAction"
import type { LabeledAction } from "./labeledAction"
import { Text } from "./Text"
import { useAnnouncement } from "./useAnnouncement"

interface BannerProps {
  icon: IconComponent
  message: string
  isError?: boolean
  action?: LabeledAction
  maxFontScale?: number
  className?: string
}

export function Banner({ icon, message, isError, action, maxFontScale, className }: BannerProps) {
  const hue = isError ? "red" : "brand"
  const backgroundColor = useThemeColors()[`${hue}-tint`]
  useAnnouncement(message)
  return (
    <View
      role="alert"
      className={mergeClassNames(
        "min-h-11 flex-row items-center gap-3 rounded-control px-3.5",
        className,
      )}
      style={{ backgroundColor }}
    >
      <Icon icon={icon} size={20} color={`${hue}-text`} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
        <Text
          variant="label"
          weight="semibold"
          color={`${hue}-text`}
          maxFontSizeMultiplier={maxFontScale}
          className="grow basis-1/2 py-2.5"
        >
          {message}
        </Text>
        {action && <InlineAction {...action} maxFontScale={maxFontScale} color={`${hue}-text`} />}
      </View>
    </View>
  )
}
