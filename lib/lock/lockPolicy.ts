const SYSTEM_SCREEN_EXEMPTION_MS = 2 * 60_000

export interface BackgroundPeriod {
  startTime: number
  /** True if a picker, share sheet or system prompt was open when the period started. */
  hasSystemScreen: boolean
}

/** Returns whether the app must lock when `period` ends at `endTime`. */
export function shouldLockAfter(period: BackgroundPeriod, endTime: number): boolean {
  const durationMs = endTime - period.startTime
  // A negative duration means that the clock was set back.
  return !period.hasSystemScreen || durationMs < 0 || durationMs > SYSTEM_SCREEN_EXEMPTION_MS
}
