/** Small values that outlive the process, and are no part of the library or its backups. */
export interface FlagStore {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}
