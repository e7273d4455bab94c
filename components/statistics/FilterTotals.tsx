import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { QueryBoundary } from "@/components/ui/QueryBoundary"
import { UNBOUNDED_DATE_RANGE, type MemoFilter } from "@/lib/filter/memoFilter"
import { useSettings } from "@/lib/settings/settingsQueries"
import { useCurrencyTotals } from "@/lib/statistics/statisticsQueries"

import { CurrencyTotalsSection } from "./CurrencyTotalsSection"
import { useRangeCaption } from "./useRangeCaption"

/** The totals of everything that `filter` matches, whichever period is on screen. */
export function FilterTotals({ filter }: { filter: MemoFilter }) {
  const { t } = useTranslation()
  const { currency } = useSettings()
  const rangeCaption = useRangeCaption(filter.dateRange)
  const query = useCurrencyTotals({ dateRange: UNBOUNDED_DATE_RANGE }, filter)
  return (
    <View className="pb-3">
      <QueryBoundary query={query}>
        {currencyTotals => (
          <CurrencyTotalsSection
            title={t("statistics.filterTotal")}
            detail={rangeCaption}
            dateRange={filter.dateRange}
            currencyTotals={[
              ...currencyTotals.filter(totals => totals.currency === currency),
              ...currencyTotals.filter(totals => totals.currency !== currency),
            ]}
          />
        )}
      </QueryBoundary>
    </View>
  )
}
