import { useState, type ReactElement } from "react"
import { View } from "react-native"

import { SplitLayout } from "@/components/layout/SplitLayout"
import { usePaneLayout } from "@/components/layout/usePaneLayout"
import { useRootNavigation } from "@/components/navigation/routes"
import { PeriodNavigator } from "@/components/periods/PeriodNavigator"
import { Card } from "@/components/ui/Card"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"
import type { Direction } from "@/lib/database/schema"
import type { IsoDate } from "@/lib/dates/isoDate"
import { getDayPeriod } from "@/lib/dates/period"
import { useSelectedDate } from "@/lib/dates/useSelectedDate"
import { isFilterActive } from "@/lib/filter/memoFilter"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"
import { useSettings } from "@/lib/settings/settingsQueries"
import {
  STATISTICS_UNITS,
  type PeriodStatistics,
  type StatisticsUnit,
} from "@/lib/statistics/periodStatistics"
import { usePeriodStatistics } from "@/lib/statistics/statisticsQueries"
import { statisticsDateAtom } from "@/lib/statistics/statisticsState"

import { EmptyPeriodState } from "./EmptyPeriodState"
import { EntryList } from "./EntryList"
import { FilterTotals } from "./FilterTotals"
import { PeriodChart } from "./PeriodChart"
import { PeriodSections } from "./PeriodSections"
import { SummaryCard } from "./SummaryCard"

export function StatisticsView() {
  const navigation = useRootNavigation()
  const { currency } = useSettings()
  const filter = useDeferredMemoFilter()
  const [date, selectDate] = useSelectedDate(statisticsDateAtom)
  const [unit, setUnit] = useState<StatisticsUnit>("month")
  const [direction, setDirection] = useState<Direction>("expense")
  const { isSplit } = usePaneLayout()
  // On a phone in landscape, the totals take the whole height of their pane.
  const isChartInList = useIsShortWindow() && isSplit
  const query = usePeriodStatistics({ unit, date, currency, filter })

  function openBar(barDate: IsoDate): void {
    if (unit === "year") {
      setUnit("month")
      selectDate(barDate)
    } else {
      navigation.navigate("MoneyEntries", { currency, direction, dateRange: getDayPeriod(barDate) })
    }
  }

  function renderStatistics(statistics: PeriodStatistics): ReactElement {
    const hasEntries = statistics.categories.length + statistics.otherCurrencies.length > 0
    const chart = hasEntries ? (
      <PeriodChart statistics={statistics} direction={direction} onOpenBar={openBar} />
    ) : (
      <EmptyPeriodState
        unit={statistics.unit}
        period={statistics.period}
        onSelectDate={selectDate}
      />
    )
    const overview = (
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
        {hasEntries || isSplit ? (
          <SummaryCard
            statistics={statistics}
            direction={direction}
            onSelectDirection={setDirection}
          >
            {!isChartInList && <View className="pt-1.5">{chart}</View>}
          </SummaryCard>
        ) : (
          chart
        )}
      </>
    )
    return (
      <SplitLayout
        overview={overview}
        renderList={inlineOverview => (
          <EntryList
            scope={{ currency, dateRange: statistics.period }}
            header={
              // The padding aligns the first group with the summary card beside it.
              <View className={isSplit && !isChartInList ? "pt-2" : undefined}>
                {inlineOverview}
                {isChartInList && (
                  <Card className={hasEntries ? "mx-4 px-4 py-3" : "mx-4"}>{chart}</Card>
                )}
                <PeriodSections statistics={statistics} direction={direction} />
              </View>
            }
          />
        )}
      />
    )
  }

  return <QueryBoundary query={query}>{renderStatistics}</QueryBoundary>
}
