import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Wallet from "lucide-react-native/icons/wallet"
import { useTranslation } from "react-i18next"

import { getCategoryAppearance } from "@/components/money/categoryAppearance"
import { MeterRow } from "@/components/statistics/MeterRow"
import type { IconAppearance } from "@/components/ui/IconTile"
import { Text } from "@/components/ui/Text"
import { calculateBudgetBalance, type BudgetUsage } from "@/lib/budgets/budget"
import type { Period } from "@/lib/dates/period"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { useFormatter } from "@/lib/i18n/formatterContext"

export const OVERALL_BUDGET_APPEARANCE: IconAppearance = { icon: Wallet, hue: "teal" }
const EXCEEDED_APPEARANCE: IconAppearance = { icon: TriangleAlert, hue: "red" }

interface BudgetRowProps {
  budget: BudgetUsage
  month: Period
  onPress: () => void
}

export function BudgetRow({ budget, month, onPress }: BudgetRowProps) {
  const { category, currency, limitMinor, spentMinor } = budget
  const { t } = useTranslation()
  const { formatMoney } = useFormatter()
  const { remainingMinor, dailyMinor } = calculateBudgetBalance(budget, month, useCurrentDate())
  const formatAmount = (amountMinor: number): string => formatMoney({ currency, amountMinor })

  const isExceeded = remainingMinor < 0
  const appearance = category ? getCategoryAppearance(category) : OVERALL_BUDGET_APPEARANCE
  const name = category ?? t("statistics.budgets.allSpending")
  const balanceText = t(`statistics.budgets.${isExceeded ? "exceeded" : "remaining"}`, {
    amount: formatAmount(Math.abs(remainingMinor)),
  })
  const usageText = t("statistics.budgets.spentOfLimit", {
    spent: formatAmount(spentMinor),
    limit: formatAmount(limitMinor),
  })
  const dailyText =
    dailyMinor === null ? null : t("statistics.budgets.daily", { amount: formatAmount(dailyMinor) })
  const details = dailyText === null ? [usageText] : [usageText, dailyText]

  return (
    <MeterRow
      label={[name, balanceText, ...details].join(", ")}
      appearance={isExceeded ? EXCEEDED_APPEARANCE : appearance}
      ratio={spentMinor / limitMinor}
      onPress={onPress}
      footer={details.map(text => (
        <Text key={text} isTabular variant="caption" color="secondary">
          {text}
        </Text>
      ))}
    >
      <Text variant="label" weight="semibold" className="shrink">
        {name}
      </Text>
      <Text
        isTabular
        variant="label"
        weight="semibold"
        color={isExceeded ? "red-text" : "foreground"}
      >
        {balanceText}
      </Text>
    </MeterRow>
  )
}
