import Plus from "lucide-react-native/icons/plus"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { BudgetForm } from "@/components/budgets/BudgetForm"
import { BudgetGrid } from "@/components/budgets/BudgetGrid"
import { NoBudgetsState } from "@/components/budgets/NoBudgetsState"
import { ScreenHeader } from "@/components/navigation/ScreenHeader"
import { PeriodNavigator } from "@/components/periods/PeriodNavigator"
import { IconButton } from "@/components/ui/IconButton"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { Screen, ScreenScrollView } from "@/components/ui/Screen"
import { Sheet } from "@/components/ui/Sheet"
import type { BudgetUsage } from "@/lib/budgets/budget"
import { useBudgetUsages } from "@/lib/budgets/budgetQueries"
import { getMonthPeriod } from "@/lib/dates/period"
import { useSelectedDate } from "@/lib/dates/useSelectedDate"
import { statisticsDateAtom } from "@/lib/statistics/statisticsState"

export function BudgetsScreen() {
  const { t } = useTranslation()
  const [date, selectDate] = useSelectedDate(statisticsDateAtom)
  const [editedBudget, setEditedBudget] = useState<BudgetUsage | "new" | null>(null)
  const month = getMonthPeriod(date)
  const query = useBudgetUsages(month)
  const addBudget = (): void => setEditedBudget("new")
  const closeSheet = (): void => setEditedBudget(null)

  return (
    <Screen>
      <ScreenHeader title={t("statistics.budgets.title")} tipsScreenId="budgets">
        <IconButton icon={Plus} label={t("statistics.budgets.new")} onPress={addBudget} />
      </ScreenHeader>
      <QueryBoundary query={query}>
        {budgets =>
          budgets.length === 0 ? (
            <NoBudgetsState onAddBudget={addBudget} />
          ) : (
            <ScreenScrollView>
              <PeriodNavigator date={date} unit="month" onChangeDate={selectDate} />
              <BudgetGrid budgets={budgets} month={month} onEdit={setEditedBudget} />
            </ScreenScrollView>
          )
        }
      </QueryBoundary>
      <Sheet isOpen={editedBudget !== null} onClose={closeSheet}>
        <BudgetForm budget={editedBudget === "new" ? null : editedBudget} onDone={closeSheet} />
      </Sheet>
    </Screen>
  )
}
