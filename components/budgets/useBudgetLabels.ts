import { useTranslation } from "react-i18next"

import { calculateBudgetBalance, type BudgetUsage } from "@/lib/budgets/budget"
import type { Period } from "@/lib/dates/period"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { ColorToken } from "@/lib/theme/colors"

interface BudgetLabels {
  name: string
  /** "$170.00 left" or "$5.00 over" */
  balanceText: string
  balanceColor: ColorToken
  /** "$30.00 of $200.00" */
  usageText: string
  /** "$10.00 a day" */
  dailyText: string | null
}

export function useBudgetLabels(budget: BudgetUsage, month: Period): BudgetLabels {
  const { category, currency, limitMinor, spentMinor } = budget
  const { t } = useTranslation()
  const { formatMoney } = useFormatter()
  const { remainingMinor, dailyMinor } = calculateBudgetBalance(budget, month, useCurrentDate())
  const formatAmount = (amountMinor: number): string => formatMoney({ currency, amountMinor })
  const isExceeded = remainingMinor < 0

  return {
    name: category ?? t("statistics.budgets.allSpending"),
    balanceText: t(`statistics.budgets.${isExceeded ? "exceeded" : "remaining"}`, {
      amount: formatAmount(Math.abs(remainingMinor)),
    }),
    balanceColor: isExceeded ? "red-text" : "foreground",
    usageText: t("statistics.budgets.spentOfLimit", {
      spent: formatAmount(spentMinor),
      limit: formatAmount(limitMinor),
    }),
    dailyText:
      dailyMinor === null
        ? null
        : t("statistics.budgets.daily", { amount: formatAmount(dailyMinor) }),
  }
}
