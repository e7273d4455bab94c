import { View } from "react-native"

import { usePaneLayout } from "@/components/layout/usePaneLayout"
import type { BudgetUsage } from "@/lib/budgets/budget"
import type { Period } from "@/lib/dates/period"

import { BudgetCard } from "./BudgetCard"

interface BudgetGridProps {
  budgets: BudgetUsage[]
  month: Period
  onEdit: (budget: BudgetUsage) => void
}

/** Two columns in a wide window. With an odd count, the first budget spans both. */
export function BudgetGrid({ budgets, month, onEdit }: BudgetGridProps) {
  const fullWidthCount = usePaneLayout().isSplit ? budgets.length % 2 : budgets.length
  return (
    <View className="-mx-1.5 flex-row flex-wrap">
      {budgets.map((budget, index) => (
        <View key={budget.id} className={index < fullWidthCount ? "w-full p-1.5" : "w-1/2 p-1.5"}>
          <BudgetCard budget={budget} month={month} onEdit={() => onEdit(budget)} />
        </View>
      ))}
    </View>
  )
}
