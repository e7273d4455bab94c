import { useAtomValue } from "jotai"
import { useState } from "react"
import { View } from "react-native"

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
import { STATISTICS_UNITS, type StatisticsUnit } from "@/lib/statistics/periodStatistics"
import { usePeriodStatistics } from "@/lib/statistics/statisticsQueries"
import { statisticsDateAtom } from "@/lib/statistics/statisticsState"

import { EmptyPeriodState } from "./EmptyPeriodState"
import { EntryList } from "./EntryList"
import { FilterTotals } from "./FilterTotals"
import { PeriodSections } from "./PeriodSections"
import { SummaryCard } from "./SummaryCard"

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
