import type { ImportFormat } from "./importItem"

export type CreateImportKey = (format: ImportFormat, fields: unknown[]) => string

/** A 64-bit hash in two 32-bit lanes. Stored keys depend on it, so it must never change. */
function hashText(text: string): string {
  let low = 0x811c9dc5
  let high = text.length
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index)
    low = Math.imul(low ^ codeUnit, 0x85ebca6b)
    low ^= low >>> 13
    high = Math.imul(high ^ codeUnit, 0xc2b2ae35)
    high ^= high >>> 16
  }
  return [high, low].map(lane => (lane >>> 0).toString(16).padStart(8, "0")).join("")
}

/**
 * Creates keys for items that have no id. The occurrence index lets identical items of one
 * import all go in, while a repeated import produces the same keys.
 */
export function createImportKeyFactory(): CreateImportKey {
  const occurrenceCounts = new Map<string, number>()
  return (format, fields) => {
    const hash = hashText(JSON.stringify(fields))
    const occurrenceIndex = occurrenceCounts.get(hash) ?? 0
    occurrenceCounts.set(hash, occurrenceIndex + 1)
    return `${format}:${hash}:${occurrenceIndex}`
  }
}
