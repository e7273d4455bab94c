import type { Direction } from "@/lib/database/schema"
import type { Money } from "@/lib/money/amounts"

/** Unsigned sums in minor units of `currency`. */
export interface Totals extends Record<Direction, number> {
  currency: string
}

export type Measure = Direction | "net"

export function createZeroTotals(currency: string): Totals {
  return { currency, income: 0, expense: 0 }
}

export function getMeasure(totals: Totals, measure: Measure): Money {
  const amountMinor = measure === "net" ? totals.income - totals.expense : totals[measure]
  return { currency: totals.currency, amountMinor }
}
