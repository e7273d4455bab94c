import type { Money } from "@/lib/money/amounts"
import { getCurrency } from "@/lib/money/currencies"

const MAX_STEP_COUNT = 3
const STEP_FACTORS = [1, 2, 5]

export interface ValueAxis {
  /** Whole major units, ascending from 0. */
  ticks: number[]
  /** The last tick in minor units. */
  maximumMinor: number
}

/** A horizontal range, measured in bars. */
export interface TouchRange {
  barIndex: number
  start: number
  end: number
}

/** Returns an axis that covers `maximum` in steps of 1, 2 or 5 times a power of ten. */
export function calculateValueAxis(maximum: Money): ValueAxis {
  const minorPerMajor = 10 ** getCurrency(maximum.currency).exponent
  const maximumMajor = Math.max(1, Math.ceil(maximum.amountMinor / minorPerMajor))
  const minimumStep = Math.ceil(maximumMajor / MAX_STEP_COUNT)
  const magnitude = 10 ** (String(minimumStep).length - 1)
  const step = (STEP_FACTORS.find(factor => factor * magnitude >= minimumStep) ?? 10) * magnitude
  const stepCount = Math.ceil(maximumMajor / step)
  return {
    ticks: Array.from({ length: stepCount + 1 }, (_, index) => index * step),
    maximumMinor: stepCount * step * minorPerMajor,
  }
}

/** Divides the chart's width among its non-zero bars, because one bar is narrower than a finger. */
export function calculateTouchRanges(values: number[]): TouchRange[] {
  const barIndexes = values.flatMap((value, index) => (value > 0 ? [index] : []))
  return barIndexes.map((barIndex, rangeIndex) => {
    const previousIndex = barIndexes[rangeIndex - 1]
    const nextIndex = barIndexes[rangeIndex + 1]
    return {
      barIndex,
      start: previousIndex === undefined ? 0 : (previousIndex + barIndex + 1) / 2,
      end: nextIndex === undefined ? values.length : (barIndex + nextIndex + 1) / 2,
    }
  })
}
