/** Returns a function that gives out "Name", then "Name (2)", and so on, regardless of case. */
export function createFileNameAllocator(): (baseName: string) => string {
  const requestCounts = new Map<string, number>()
  return function allocateName(baseName): string {
    const foldedName = baseName.normalize("NFC").toLowerCase().toUpperCase()
    const requestCount = (requestCounts.get(foldedName) ?? 0) + 1
    requestCounts.set(foldedName, requestCount)
    return requestCount === 1 ? baseName : allocateName(`${baseName} (${requestCount})`)
  }
}
