import { measureSharedAffixes } from "@/lib/text/sharedAffixes"

/**
 * Returns true if more than half of `previous` lies outside the prefix and suffix that it shares
 * with `next`. Comparing lengths would miss a paste over the selected text.
 */
export function removesMostContent(previous: string, next: string): boolean {
  const { prefixLength, suffixLength } = measureSharedAffixes(previous, next)
  return prefixLength + suffixLength < previous.length / 2
}
