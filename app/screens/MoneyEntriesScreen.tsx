export function MoneyEntriesScreen() {
  return null
}
