import type { UseQueryResult } from "@tanstack/react-query"

import { useDatabaseMutation, type Mutation } from "@/lib/database/useDatabaseMutation"
import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"
import { createRequiredContext } from "@/lib/react/createRequiredContext"

import { getSettings, updateSettings, type Settings } from "./settingsRepository"

/** Settings are read before the first screen renders, so components get them synchronously. */
export const [SettingsContext, useSettings] = createRequiredContext<Settings>("SettingsContext")

export function useStoredSettings(): UseQueryResult<Settings> {
  return useDatabaseQuery(["settings"], getSettings)
}

export function useUpdateSettings(): Mutation<Partial<Settings>> {
  return useDatabaseMutation(updateSettings)
}
