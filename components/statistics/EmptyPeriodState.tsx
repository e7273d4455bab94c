import { useSetAtom } from "jotai"
import ChartColumn from "lucide-react-native/icons/chart-column"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"

import { usePeriodLabel } from "@/components/periods/usePeriodLabel"
import { useOpenNewMemo } from "@/components/templates/useOpenNewMemo"
import { Button } from "@/components/ui/Button"
import { EmptyState } from "@/components/ui/EmptyState"
import { QueryBoundary } from "@/components/ui/QueryBoundary"
import type { IsoDate } from "@/lib/dates/isoDate"
import { resetMemoFilterAtom } from "@/lib/filter/filterState"
import { isFilterActive } from "@/lib/filter/memoFilter"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { PeriodStatistics } from "@/lib/statistics/periodStatistics"
import { useLatestEntryDate } from "@/lib/statistics/statisticsQueries"

import { DIRECTION_APPEARANCES } from "./directionAppearance"

const ILLUSTRATION = {
  left: DIRECTION_APPEARANCES.income,
  center: { icon: ChartColumn, hue: "blue" },
  right: DIRECTION_APPEARANCES.expense,
} as const

interface EmptyPeriodStateProps extends Pick<PeriodStatistics, "unit" | "period"> {
  onSelectDate: (date: IsoDate) => void
}

function NoEntriesState() {
  const { t } = useTranslation()
  const openNewMemo = useOpenNewMemo()
  return (
    <EmptyState
      illustration={ILLUSTRATION}
      title={t("statistics.emptyTitle")}
      message={t("statistics.emptyMessage")}
    >
      <Button
        icon={Plus}
        label={t("statistics.addAmount")}
        onPress={() => openNewMemo({ template: "finance" })}
      />
    </EmptyState>
  )
}

function NoMatchingEntriesState() {
  const { t } = useTranslation()
  const resetFilter = useSetAtom(resetMemoFilterAtom)
  return (
    <EmptyState
      illustration={ILLUSTRATION}
      title={t("statistics.noResultsTitle")}
      message={t("filter.noResultsMessage")}
    >
      <Button variant="secondary" label={t("filter.clearFilter")} onPress={resetFilter} />
    </EmptyState>
  )
}

export function EmptyPeriodState({ unit, period, onSelectDate }: EmptyPeriodStateProps) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const formatPeriod = usePeriodLabel(unit)
  const filter = useDeferredMemoFilter()
  const latestDateQuery = useLatestEntryDate(filter)

  return (
    <QueryBoundary query={latestDateQuery}>
      {latestDate => {
        if (!latestDate) {
          return isFilterActive(filter) ? <NoMatchingEntriesState /> : <NoEntriesState />
        }
        return (
          <EmptyState
            illustration={ILLUSTRATION}
            title={t("statistics.emptyPeriodTitle", { period: formatPeriod(period.startDate) })}
            message={t("statistics.emptyPeriodMessage", { date: formatDate(latestDate, "long") })}
          >
            <Button
              variant="secondary"
              label={t("statistics.showPeriod", { period: formatPeriod(latestDate) })}
              onPress={() => onSelectDate(latestDate)}
            />
          </EmptyState>
        )
      }}
    </QueryBoundary>
  )
}
