/** Returns the largest length up to `maxLength` that `isAccepted`, which must accept all below it. */
export function findLargestLength(
  maxLength: number,
  isAccepted: (length: number) => boolean,
): number {
  let lowerBound = 0
  let upperBound = maxLength
  while (lowerBound < upperBound) {
    const middle = Math.ceil((lowerBound + upperBound) / 2)
    if (isAccepted(middle)) lowerBound = middle
    else upperBound = middle - 1
  }
  return lowerBound
}
