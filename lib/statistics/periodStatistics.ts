import type { Database } from "@/lib/database/database"
import type { IsoDate } from "@/lib/dates/isoDate"
import {
  addPeriods,
  getMonthPeriod,
  getYearPeriod,
  listMonthStartDates,
  listPeriodDates,
  type Period,
} from "@/lib/dates/period"
import type { MemoFilter } from "@/lib/filter/memoFilter"

import { createZeroTotals, type Totals } from "./totals"
import {
  listCategoryTotals,
  listCurrencyTotals,
  listDatedTotals,
  type CategoryTotal,
  type DatedTotals,
} from "./totalsRepository"

export const STATISTICS_UNITS = ["month", "year"] as const
export type StatisticsUnit = (typeof STATISTICS_UNITS)[number]

export interface StatisticsRequest {
  unit: StatisticsUnit
  /** Any day of the period. */
  date: IsoDate
  currency: string
  filter: MemoFilter
}

export interface PeriodStatistics {
  unit: StatisticsUnit
  period: Period
  totals: Totals
  /** Null if the period before has no entries in the currency. */
  previousTotals: Totals | null
  /** One for each day of a month, or for each month of a year. */
  bars: DatedTotals[]
  categories: CategoryTotal[]
  otherCurrencies: Totals[]
}

function getStatisticsPeriod(date: IsoDate, unit: StatisticsUnit): Period {
  return unit === "month" ? getMonthPeriod(date) : getYearPeriod(date)
}

function sumTotals(rows: Totals[], currency: string): Totals {
  const totals = createZeroTotals(currency)
  for (const row of rows) {
    if (row.currency !== currency) continue
    totals.income += row.income
    totals.expense += row.expense
  }
  return totals
}

export async function getPeriodStatistics(
  database: Database,
  { unit, date, currency, filter }: StatisticsRequest,
): Promise<PeriodStatistics> {
  const period = getStatisticsPeriod(date, unit)
  const previousPeriod = getStatisticsPeriod(addPeriods(date, unit, -1), unit)
  const [rows, categories, [previousTotals = null]] = await Promise.all([
    listDatedTotals(database, { dateRange: period }, filter, unit === "month" ? "day" : "month"),
    listCategoryTotals(database, { dateRange: period, currency }, filter),
    listCurrencyTotals(database, { dateRange: previousPeriod, currency }, filter),
  ])

  const barDates = unit === "month" ? listPeriodDates(period) : listMonthStartDates(date)
  const otherCodes = new Set(rows.map(row => row.currency).filter(code => code !== currency))
  return {
    unit,
    period,
    totals: sumTotals(rows, currency),
    previousTotals,
    bars: barDates.map(barDate => {
      const barRows = rows.filter(row => row.date === barDate)
      return { ...sumTotals(barRows, currency), date: barDate }
    }),
    categories,
    otherCurrencies: [...otherCodes].sort().map(code => sumTotals(rows, code)),
  }
}
