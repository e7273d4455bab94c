/** Returns `ratio` as a length that is relative to the parent's size. */
export function toPercentage(ratio: number): `${number}%` {
  // Unrounded, a tiny ratio would print in exponent notation.
  return `${Math.round(ratio * 10_000) / 100}%`
}
