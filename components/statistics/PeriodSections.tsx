import { useTranslation } from "react-i18next"

import { BudgetsSection } from "@/components/budgets/BudgetsSection"
import { useRootNavigation } from "@/components/navigation/routes"
import type { Direction } from "@/lib/database/schema"
import type { PeriodStatistics } from "@/lib/statistics/periodStatistics"

import { CategoryBreakdown } from "./CategoryBreakdown"
import { CurrencyTotalsSection } from "./CurrencyTotalsSection"

interface PeriodSectionsProps {
  statistics: PeriodStatistics
  direction: Direction
}

export function PeriodSections({ statistics, direction }: PeriodSectionsProps) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { currency } = statistics.totals
  const dateRange = statistics.period
  return (
    <>
      <CategoryBreakdown
        categories={statistics.categories}
        direction={direction}
        currency={currency}
        onOpenCategory={category =>
          navigation.navigate("MoneyEntries", { currency, dateRange, direction, category })
        }
      />
      <CurrencyTotalsSection
        title={t("statistics.otherCurrencies")}
        detail={t("statistics.notConverted")}
        currencyTotals={statistics.otherCurrencies}
        dateRange={dateRange}
      />
      {statistics.unit === "month" && <BudgetsSection month={dateRange} />}
    </>
  )
}
