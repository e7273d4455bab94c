import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"
import { useSafeAreaFrame } from "react-native-safe-area-context"

import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { Icon } from "@/components/ui/Icon"
import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import type { Template } from "@/lib/database/schema"
import { useThemeColors } from "@/lib/theme/useThemeColors"

import { useToolbarPlacement } from "./toolbarPlacement"

/** The narrowest header, at 100% text size, that fits the template's name. */
const MIN_WIDTH_FOR_TEMPLATE_NAME = 370
/** How many characters of the name and the save status fit in that width. */
const MAX_CHARACTER_COUNT = 12
const CHARACTER_WIDTH = 8

export function TemplatePill({ template }: { template: Template }) {
  const { t } = useTranslation()
  const { icon, hue } = TEMPLATE_APPEARANCES[template]
  const backgroundColor = useThemeColors()[`${hue}-tint`]
  const { width } = useSafeAreaFrame()
  const { fontScale } = useWindowDimensions()
  const name = t(`memos.templates.${template}.shortName`)
  const characterCount = name.length + t("editor.saveStatuses.saved").length
  const extraWidth = Math.max(0, characterCount - MAX_CHARACTER_COUNT) * CHARACTER_WIDTH
  const isToolbarInHeader = useToolbarPlacement() === "header"

  if (isToolbarInHeader || width / fontScale < MIN_WIDTH_FOR_TEMPLATE_NAME + extraWidth) {
    return (
      <View accessible role="img" aria-label={name}>
        <IconTile isRound icon={icon} hue={hue} size={34} />
      </View>
    )
  }
  return (
    <View
      className="min-h-8.5 max-w-full flex-row items-center gap-1.5 rounded-full px-3"
      style={{ backgroundColor }}
    >
      <Icon icon={icon} size={16} color={`${hue}-text`} />
      <Text
        variant="label"
        weight="semibold"
        color={`${hue}-text`}
        numberOfLines={1}
        className="shrink"
      >
        {name}
      </Text>
    </View>
  )
}
