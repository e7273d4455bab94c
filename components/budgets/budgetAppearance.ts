import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import Wallet from "lucide-react-native/icons/wallet"

import { getCategoryAppearance } from "@/components/money/categoryAppearance"
import type { IconAppearance } from "@/components/ui/IconTile"
import type { BudgetUsage } from "@/lib/budgets/budget"

export const OVERALL_BUDGET_APPEARANCE: IconAppearance = { icon: Wallet, hue: "teal" }
const EXCEEDED_APPEARANCE: IconAppearance = { icon: TriangleAlert, hue: "red" }

export function getBudgetAppearance(budget: BudgetUsage): IconAppearance {
  if (budget.spentMinor > budget.limitMinor) return EXCEEDED_APPEARANCE
  return budget.category ? getCategoryAppearance(budget.category) : OVERALL_BUDGET_APPEARANCE
}
