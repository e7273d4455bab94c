import { onTestFinished, vi } from "vitest"

/** Fakes the timers until the current test ends. */
export function installFakeTimers(config?: Parameters<typeof vi.useFakeTimers>[0]) {
  vi.useFakeTimers(config)
  onTestFinished(() => void vi.useRealTimers())
}
