/** Returns a tag or category name as it is stored: composed, trimmed and with single spaces. */
export function cleanName(name: string): string {
  return name.normalize("NFC").trim().replace(/\s+/g, " ")
}

/** Returns the value that is equal for names that differ only in case or spacing. */
export function normalizeName(name: string): string {
  return cleanName(name).toLowerCase()
}
