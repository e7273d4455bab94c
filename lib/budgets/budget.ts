import type { budgets } from "@/lib/database/schema"
import { countDaysBetween, type IsoDate } from "@/lib/dates/isoDate"
import { isInPeriod, type Period } from "@/lib/dates/period"

export type Budget = typeof budgets.$inferSelect

/** A budget with the expenses that count against it in one month. */
export type BudgetUsage = Budget & { spentMinor: number }

export interface BudgetBalance {
  /** Negative when the budget is exceeded. */
  remainingMinor: number
  /** Null outside the current month, and when nothing remains. */
  dailyMinor: number | null
}

/** `today` counts as a remaining day. `dailyMinor` rounds down, so it never exceeds the limit. */
export function calculateBudgetBalance(
  { limitMinor, spentMinor }: Pick<BudgetUsage, "limitMinor" | "spentMinor">,
  month: Period,
  today: IsoDate,
): BudgetBalance {
  const remainingMinor = limitMinor - spentMinor
  if (remainingMinor <= 0 || !isInPeriod(today, month)) return { remainingMinor, dailyMinor: null }
  const remainingDayCount = countDaysBetween(today, month.endDate) + 1
  return { remainingMinor, dailyMinor: Math.floor(remainingMinor / remainingDayCount) }
}
