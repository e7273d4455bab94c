import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { getCategoryAppearance } from "@/components/money/categoryAppearance"
import { Button } from "@/components/ui/Button"
import { ListGroup } from "@/components/ui/ListGroup"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { Text } from "@/components/ui/Text"
import type { Direction } from "@/lib/database/schema"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { Money } from "@/lib/money/amounts"
import type { CategoryTotal } from "@/lib/statistics/totalsRepository"

import { MeterRow } from "./MeterRow"

const COLLAPSED_ROW_COUNT = 6

interface CategoryRowProps {
  category: string
  money: Money
  ratio: number
  onPress: () => void
}

interface CategoryBreakdownProps {
  categories: CategoryTotal[]
  direction: Direction
  currency: string
  onOpenCategory: (category: string) => void
}

function CategoryRow({ category, money, ratio, onPress }: CategoryRowProps) {
  const { t } = useTranslation()
  const amountText = useFormatter().formatMoney(money)
  const name = category || t("statistics.categories.none")
  const shareText =
    ratio < 0.01
      ? t("statistics.percentBelowOne")
      : t("statistics.percent", { value: Math.round(ratio * 100) })

  return (
    <MeterRow
      label={[name, shareText, amountText].join(", ")}
      appearance={getCategoryAppearance(category)}
      ratio={ratio}
      onPress={onPress}
    >
      <Text variant="label" weight="semibold" className="shrink">
        {name}
        <Text variant="label" color="secondary">{`  ${shareText}`}</Text>
      </Text>
      <Text isTabular variant="label" weight="semibold">
        {amountText}
      </Text>
    </MeterRow>
  )
}

/** Renders nothing if `direction` has no entries. */
export function CategoryBreakdown({
  categories,
  direction,
  currency,
  onOpenCategory,
}: CategoryBreakdownProps) {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  const rows = categories.filter(row => row.direction === direction)
  if (rows.length === 0) return null
  const totalMinor = rows.reduce((sum, row) => sum + row.amountMinor, 0)
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)

  return (
    <View className="px-4">
      <SectionHeader
        title={t("statistics.byCategory")}
        detail={t(`statistics.directions.${direction}`)}
      />
      <ListGroup hasIconRows>
        {visibleRows.map(({ category, amountMinor }) => (
          <CategoryRow
            key={category}
            category={category}
            money={{ currency, amountMinor }}
            ratio={amountMinor / totalMinor}
            onPress={() => onOpenCategory(category)}
          />
        ))}
        {rows.length > COLLAPSED_ROW_COUNT && (
          <Button
            isCompact
            variant="plain"
            label={
              isExpanded
                ? t("statistics.categories.showFewer")
                : t("statistics.categories.showAll", { count: rows.length })
            }
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </ListGroup>
    </View>
  )
}
