import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { getCategoryAppearance } from "@/components/money/categoryAppearance"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"

import { OVERALL_BUDGET_APPEARANCE } from "./budgetAppearance"

export function NoBudgetsState({ onAddBudget }: { onAddBudget: () => void }) {
  const { t } = useTranslation()
  return (
    <EmptyState
      illustration={{
        left: getCategoryAppearance(t("money.categories.food")),
        center: OVERALL_BUDGET_APPEARANCE,
        right: getCategoryAppearance(t("money.categories.shopping")),
      }}
      title={t("statistics.budgets.emptyTitle")}
      message={t("statistics.budgets.emptyMessage")}
    >
      <Button icon={Plus} label={t("statistics.budgets.set")} onPress={onAddBudget} />
    </EmptyState>
  )
}
