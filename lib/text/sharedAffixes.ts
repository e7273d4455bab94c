import { findLargestLength } from "./binarySearch"

interface SharedAffixes {
  prefixLength: number
  suffixLength: number
}

/** Measures the prefix and suffix that two texts share, in code units. The two never overlap. */
export function measureSharedAffixes(left: string, right: string): SharedAffixes {
  const maxLength = Math.min(left.length, right.length)
  // A few native comparisons of slices are much faster than a loop over the characters.
  const prefixLength = findLargestLength(
    maxLength,
    length => left.slice(0, length) === right.slice(0, length),
  )
  const suffixLength = findLargestLength(
    maxLength - prefixLength,
    length => left.slice(-length) === right.slice(-length),
  )
  return { prefixLength, suffixLength }
}
