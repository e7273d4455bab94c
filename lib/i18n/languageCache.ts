// A copy of the language setting outside the database, for when the database cannot be opened.
import { logError } from "@/lib/errors/logError"
import type { FlagStore } from "@/lib/services/flagStore"

const LANGUAGE_KEY = "language"

export function writeCachedLanguage(flagStore: FlagStore, language: string | null): Promise<void> {
  return language === null
    ? flagStore.removeItem(LANGUAGE_KEY)
    : flagStore.setItem(LANGUAGE_KEY, language)
}

export function readCachedLanguage(flagStore: FlagStore): Promise<string | null> {
  return flagStore.getItem(LANGUAGE_KEY).catch((error: unknown) => {
    logError(error)
    return null
  })
}
