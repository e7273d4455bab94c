import { useTranslation } from "react-i18next"

import { usePeriodLabel } from "@/components/periods/usePeriodLabel"
import { Text } from "@/components/ui/Text"
import type { Direction } from "@/lib/database/schema"
import { DAYS_PER_WEEK } from "@/lib/dates/epochDay"
import type { IsoDate } from "@/lib/dates/isoDate"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { PeriodStatistics } from "@/lib/statistics/periodStatistics"
import { getMeasure } from "@/lib/statistics/totals"

import { BarChart, type ChartBar } from "./BarChart"
import { DIRECTION_APPEARANCES } from "./directionAppearance"
import { useChangeLabel } from "./useChangeLabel"

interface PeriodChartProps {
  statistics: PeriodStatistics
  direction: Direction
  onOpenBar: (date: IsoDate) => void
}

export function PeriodChart({ statistics, direction, onOpenBar }: PeriodChartProps) {
  const { unit, totals } = statistics
  const { t } = useTranslation()
  const { formatDate, formatMoney } = useFormatter()
  const period = usePeriodLabel(unit)(statistics.period.startDate)
  const changeLabel = useChangeLabel(statistics, direction)

  function getAxisLabel(date: IsoDate, index: number): string | null {
    if (unit === "year") return formatDate(date, "monthNarrow")
    return index % DAYS_PER_WEEK === 0 ? String(index + 1) : null
  }

  if (totals[direction] === 0) {
    return (
      <Text variant="label" color="secondary" className="py-8 text-center">
        {t(`statistics.chart.empty.${direction}`, { period, currency: totals.currency })}
      </Text>
    )
  }

  const bars = statistics.bars.map((bar, index): ChartBar => ({
    amountMinor: bar[direction],
    label: t("statistics.chart.value", {
      date: formatDate(bar.date, unit === "year" ? "month" : "monthDay"),
      amount: formatMoney(getMeasure(bar, direction)),
    }),
    axisLabel: getAxisLabel(bar.date, index),
    onOpen: () => onOpenBar(bar.date),
  }))
  const highestBar = bars.reduce((highest, bar) =>
    bar.amountMinor > highest.amountMinor ? bar : highest,
  )

  return (
    <BarChart
      bars={bars}
      currency={totals.currency}
      hue={DIRECTION_APPEARANCES[direction].hue}
      caption={changeLabel ?? t("statistics.chart.hint")}
      summary={t(`statistics.chart.summary.${direction}`, {
        period,
        total: formatMoney(getMeasure(totals, direction)),
        highest: highestBar.label,
      })}
    />
  )
}
