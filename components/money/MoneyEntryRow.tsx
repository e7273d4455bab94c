import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { mergeClassNames } from "@/components/ui/classNames"
import { IconTile } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { useIsNarrowWindow } from "@/components/ui/useIsNarrowWindow"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { toSignedMoney } from "@/lib/money/amounts"
import type { MoneyEntry } from "@/lib/money/moneyEntry"

import { getCategoryAppearance } from "./categoryAppearance"

interface MoneyEntryRowProps {
  entry: Pick<MoneyEntry, "direction" | "amountMinor" | "currency" | "category">
  /** Defaults to the category, or to the direction of an entry that has none. */
  title?: string
  subtitle: string
  onPress: () => void
}

export function MoneyEntryRow({ entry, title, subtitle, onPress }: MoneyEntryRowProps) {
  const { t } = useTranslation()
  const isLargeText = useIsLargeText()
  const isNarrowWindow = useIsNarrowWindow()
  const amountText = useFormatter().formatSignedMoney(toSignedMoney(entry))
  const titleText = title ?? (entry.category || t(`money.directions.${entry.direction}`))

  return (
    <Touchable
      aria-label={[titleText, subtitle, amountText].filter(Boolean).join(", ")}
      onPress={() => onPress()}
      className="min-h-14 flex-row items-center gap-3 px-3.5 py-1.5"
    >
      <IconTile isRound {...getCategoryAppearance(entry.category)} />
      <View className={mergeClassNames("flex-1", !isLargeText && "flex-row items-center gap-3")}>
        <View className={isLargeText ? undefined : "flex-1"}>
          <Text weight="semibold" numberOfLines={isLargeText || isNarrowWindow ? 2 : 1}>
            {titleText}
          </Text>
          {subtitle !== "" && (
            <Text variant="caption" color="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          )}
        </View>
        <Text
          isTabular
          weight="semibold"
          color={entry.direction === "income" ? "green-text" : "foreground"}
        >
          {amountText}
        </Text>
      </View>
    </Touchable>
  )
}
