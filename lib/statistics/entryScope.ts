export interface EntryScope {
  currency: string
}
