/**
 * Returns true if more than half of `previous` lies outside the prefix and suffix that it shares
 * with `next`. Comparing lengths would miss a paste over the selected text.
 */
export function removesMostContent(previous: string, next: string): boolean {
  const maxSharedLength = Math.min(previous.length, next.length)
  let prefixLength = 0
  while (prefixLength < maxSharedLength && previous[prefixLength] === next[prefixLength]) {
    prefixLength += 1
  }
  let suffixLength = 0
  while (
    prefixLength + suffixLength < maxSharedLength &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength += 1
  }
  return prefixLength + suffixLength < previous.length / 2
}
