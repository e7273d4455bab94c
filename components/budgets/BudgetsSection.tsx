import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useRootNavigation } from "@/components/navigation/routes"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { Sheet, useSheet } from "@/components/ui/Sheet"
import { useBudgetUsages } from "@/lib/budgets/budgetQueries"
import type { Period } from "@/lib/dates/period"
import { isFilterActive } from "@/lib/filter/memoFilter"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"

import { OVERALL_BUDGET_APPEARANCE } from "./budgetAppearance"
import { BudgetForm } from "./BudgetForm"
import { BudgetRow } from "./BudgetRow"

/** The budgets on the Money tab. Each budget opens the Budgets screen. */
export function BudgetsSection({ month }: { month: Period }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const isFiltered = isFilterActive(useDeferredMemoFilter())
  const query = useBudgetUsages(month)
  const [formSheet, openFormSheet] = useSheet()
  const openBudgets = (): void => navigation.navigate("Budgets")

  return (
    <QueryBoundary query={query}>
      {budgets => (
        <View className="px-4">
          <SectionHeader
            title={t("statistics.budgets.title")}
            detail={
              isFiltered && budgets.length > 0 ? t("statistics.budgets.unfiltered") : undefined
            }
          />
          <ListGroup hasIconRows>
            {budgets.map(budget => (
              <BudgetRow key={budget.id} budget={budget} month={month} onPress={openBudgets} />
            ))}
            {budgets.length === 0 && (
              <ListRow
                hasChevron
                isEmphasized
                title={t("statistics.budgets.set")}
                subtitle={t("statistics.budgets.setHint")}
                leading={<IconTile isRound {...OVERALL_BUDGET_APPEARANCE} />}
                onPress={openFormSheet}
              />
            )}
          </ListGroup>
          <Sheet {...formSheet}>
            <BudgetForm budget={null} onDone={formSheet.onClose} />
          </Sheet>
        </View>
      )}
    </QueryBoundary>
  )
}
