import type { TFunction } from "i18next"

const BYTES_PER_UNIT_STEP = 1000

function roundSize(size: number): number {
  return Number(size.toFixed(size < 10 ? 1 : 0))
}

/** Formats a size in decimal units, such as "1.2 MB" or "148 MB". */
export function formatByteCount(byteCount: number, t: TFunction): string {
  let size = Math.ceil(byteCount / BYTES_PER_UNIT_STEP)
  for (const unit of ["kilobytes", "megabytes"] as const) {
    const value = roundSize(size)
    if (value < BYTES_PER_UNIT_STEP) return t(`units.${unit}`, { value })
    size /= BYTES_PER_UNIT_STEP
  }
  return t("units.gigabytes", { value: roundSize(size) })
}

/** Formats a playing time, such as "0:42" or "1:05:09". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000)
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = String(Math.floor(totalSeconds / 60) % 60)
  const seconds = String(totalSeconds % 60).padStart(2, "0")
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`
}
