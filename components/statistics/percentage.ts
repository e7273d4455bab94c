/** Returns `ratio` as a length that is relative to the parent's size. */
export function toPercentage(ratio: number): `${number}%` {
  return `${ratio * 100}%`
}
