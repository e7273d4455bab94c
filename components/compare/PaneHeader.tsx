import ChevronsUpDown from "lucide-react-native/icons/chevrons-up-down"
import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { MAX_HEADER_FONT_SCALE } from "@/components/ui/fontScale"
import { Icon } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import type { Template } from "@/lib/database/schema"

interface PaneHeaderProps extends PropsWithChildren {
  title: string
  template: Template
  onOpenPicker: () => void
}

export function PaneHeader({ title, template, onOpenPicker, children }: PaneHeaderProps) {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-2 border-b border-border px-2.5">
      <Touchable
        aria-label={t("compare.changeMemo", { title })}
        onPress={onOpenPicker}
        className="min-h-13 flex-1 flex-row items-center gap-2.5"
      >
        <IconTile {...TEMPLATE_APPEARANCES[template]} size={34} />
        <Text
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          className="shrink"
        >
          {title}
        </Text>
        <Icon icon={ChevronsUpDown} size={16} color="secondary" />
      </Touchable>
      {children}
    </View>
  )
}
