import type { PropsWithChildren } from "react"
import { View } from "react-native"

import { IconTile, type IconAppearance } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { useIsLargeText } from "@/components/ui/useIsLargeText"

interface ItemRowProps extends PropsWithChildren, IconAppearance {
  title: string
  subtitle: string
}

export function ItemRow({ icon, hue, title, subtitle, children }: ItemRowProps) {
  const isLargeText = useIsLargeText()
  return (
    <View accessible className="min-h-14 flex-row items-center gap-3 px-3.5 py-2">
      <IconTile icon={icon} hue={hue} />
      <View className="flex-1">
        <View className={isLargeText ? undefined : "flex-row flex-wrap gap-x-3"}>
          <Text
            weight="semibold"
            numberOfLines={3}
            className={isLargeText ? undefined : "min-w-24 flex-1"}
          >
            {title}
          </Text>
          {children}
        </View>
        <Text variant="label" color="secondary">
          {subtitle}
        </Text>
      </View>
    </View>
  )
}
