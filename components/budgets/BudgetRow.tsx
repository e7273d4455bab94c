import { useTranslation } from "react-i18next"

import { MeterRow } from "@/components/statistics/MeterRow"
import { Text } from "@/components/ui/Text"
import { calculateBudgetBalance, type BudgetUsage } from "@/lib/budgets/budget"
import type { Period } from "@/lib/dates/period"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { useFormatter } from "@/lib/i18n/formatterContext"

import { getBudgetAppearance } from "./budgetAppearance"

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
      appearance={getBudgetAppearance(budget)}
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
