import { useAtomValue } from "jotai"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { BudgetsSection } from "@/components/budgets/BudgetsSection"
import { useRootNavigation } from "@/components/navigation/routes"
import { PeriodNavigator } from "@/components/periods/PeriodNavigator"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { SplitLayout } from "@/components/ui/SplitLayout"
import type { Direction } from "@/lib/database/schema"
import type { IsoDate } from "@/lib/dates/isoDate"
import { getDayPeriod } from "@/lib/dates/period"
import { useSelectedDate } from "@/lib/dates/useSelectedDate"
import { memoFilterAtom } from "@/lib/filter/filterState"
import { isFilterActive } from "@/lib/filter/memoFilter"
import { useSettings } from "@/lib/settings/settingsQueries"
import {
  STATISTICS_UNITS,
  type PeriodStatistics,
  type StatisticsUnit,
} from "@/lib/statistics/periodStatistics"
import { usePeriodStatistics } from "@/lib/statistics/statisticsQueries"
import { statisticsDateAtom } from "@/lib/statistics/statisticsState"

import { CategoryBreakdown } from "./CategoryBreakdown"
import { CurrencyTotalsSection } from "./CurrencyTotalsSection"
import { EmptyPeriodState } from "./EmptyPeriodState"
import { EntryList } from "./EntryList"
import { FilterTotals } from "./FilterTotals"
import { SummaryCard } from "./SummaryCard"

interface PeriodSectionsProps {
  statistics: PeriodStatistics
  direction: Direction
}

function PeriodSections({ statistics, direction }: PeriodSectionsProps) {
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

export function StatisticsView() {
  const navigation = useRootNavigation()
  const { currency } = useSettings()
  const filter = useAtomValue(memoFilterAtom)
  const [date, selectDate] = useSelectedDate(statisticsDateAtom)
  const [unit, setUnit] = useState<StatisticsUnit>("month")
  const [direction, setDirection] = useState<Direction>("expense")
  const query = usePeriodStatistics({ unit, date, currency, filter })

  function openBar(barDate: IsoDate): void {
    if (unit === "year") {
      setUnit("month")
      selectDate(barDate)
    } else {
      navigation.navigate("MoneyEntries", { currency, direction, dateRange: getDayPeriod(barDate) })
    }
  }

  return (
    <QueryBoundary query={query}>
      {statistics => (
        <SplitLayout
          overview={
            <>
              {isFilterActive(filter) && <FilterTotals filter={filter} />}
              <View className="px-4 pb-2">
                <PeriodNavigator
                  date={date}
                  unit={unit}
                  unitControl={{ units: STATISTICS_UNITS, onChange: setUnit }}
                  onChangeDate={selectDate}
                />
              </View>
              {statistics.categories.length + statistics.otherCurrencies.length === 0 ? (
                <EmptyPeriodState
                  unit={statistics.unit}
                  period={statistics.period}
                  onSelectDate={selectDate}
                />
              ) : (
                <SummaryCard
                  statistics={statistics}
                  direction={direction}
                  onSelectDirection={setDirection}
                  onOpenBar={openBar}
                />
              )}
            </>
          }
          renderList={inlineOverview => (
            <EntryList
              scope={{ currency, dateRange: statistics.period }}
              header={
                <>
                  {inlineOverview}
                  <PeriodSections statistics={statistics} direction={direction} />
                </>
              }
            />
          )}
        />
      )}
    </QueryBoundary>
  )
}
