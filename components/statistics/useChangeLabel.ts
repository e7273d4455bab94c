import { useTranslation } from "react-i18next"

import { usePeriodLabel } from "@/components/periods/usePeriodLabel"
import { addPeriods } from "@/lib/dates/period"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { PeriodStatistics } from "@/lib/statistics/periodStatistics"
import { getMeasure, type Measure } from "@/lib/statistics/totals"

/** Describes the change of `measure` from the period before. Null if that period has no entries. */
export function useChangeLabel(statistics: PeriodStatistics, measure: Measure): string | null {
  const { unit, totals, previousTotals } = statistics
  const { t } = useTranslation()
  const { formatMoney } = useFormatter()
  const period = usePeriodLabel(unit)(addPeriods(statistics.period.startDate, unit, -1))
  if (!previousTotals) return null

  const difference =
    getMeasure(totals, measure).amountMinor - getMeasure(previousTotals, measure).amountMinor
  if (difference === 0) return t(`statistics.changes.${measure}.none`, { period })
  const amount = formatMoney({ currency: totals.currency, amountMinor: Math.abs(difference) })
  return t(`statistics.changes.${measure}.${difference > 0 ? "increase" : "decrease"}`, {
    amount,
    period,
  })
}
