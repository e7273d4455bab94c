import { MeterRow } from "@/components/statistics/MeterRow"
import { Text } from "@/components/ui/Text"
import type { BudgetUsage } from "@/lib/budgets/budget"
import type { Period } from "@/lib/dates/period"

import { getBudgetAppearance } from "./budgetAppearance"
import { useBudgetLabels } from "./useBudgetLabels"

interface BudgetRowProps {
  budget: BudgetUsage
  month: Period
  onPress: () => void
}

export function BudgetRow({ budget, month, onPress }: BudgetRowProps) {
  const { name, balanceText, balanceColor, usageText, dailyText } = useBudgetLabels(budget, month)
  const details = dailyText === null ? [usageText] : [usageText, dailyText]

  return (
    <MeterRow
      label={[name, balanceText, ...details].join(", ")}
      appearance={getBudgetAppearance(budget)}
      ratio={budget.spentMinor / budget.limitMinor}
      onPress={onPress}
      footer={details.map(text => (
        <Text key={text} isTabular variant="caption" color="secondary" className="shrink">
          {text}
        </Text>
      ))}
    >
      <Text variant="label" weight="semibold" className="shrink">
        {name}
      </Text>
      <Text isTabular variant="label" weight="semibold" color={balanceColor} className="shrink">
        {balanceText}
      </Text>
    </MeterRow>
  )
}
