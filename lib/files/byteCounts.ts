export const BYTES_PER_MEGABYTE = 1_000_000

export function sumByteCounts(entries: { byteCount: number }[]): number {
  return entries.reduce((sum, entry) => sum + entry.byteCount, 0)
}
