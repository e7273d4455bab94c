const BYTE_UNITS = ["KB", "MB", "GB"]
const BYTES_PER_UNIT_STEP = 1000

/** Formats a size in decimal units, such as "1.2 MB" or "148 MB". */
export function formatByteCount(byteCount: number, locale: string): string {
  let value = Math.ceil(byteCount / BYTES_PER_UNIT_STEP)
  let unitIndex = 0
  while (Math.round(value) >= BYTES_PER_UNIT_STEP && unitIndex < BYTE_UNITS.length - 1) {
    value /= BYTES_PER_UNIT_STEP
    unitIndex += 1
  }
  const maximumFractionDigits = value < 10 ? 1 : 0
  return `${value.toLocaleString(locale, { maximumFractionDigits })} ${BYTE_UNITS[unitIndex]}`
}

/** Formats a playing time, such as "0:42" or "1:05:09". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000)
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = String(Math.floor(totalSeconds / 60) % 60)
  const seconds = String(totalSeconds % 60).padStart(2, "0")
  return hours > 0 ? `${hours}:${minutes.padStart(2, "0")}:${seconds}` : `${minutes}:${seconds}`
}
