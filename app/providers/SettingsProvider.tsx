import { useLayoutEffect, type PropsWithChildren } from "react"
import { Uniwind } from "uniwind"

import { SettingsContext, useStoredSettings } from "@/lib/settings/settingsQueries"
import type { Settings } from "@/lib/settings/settingsRepository"

export function SettingsProvider({
  initialSettings,
  children,
}: PropsWithChildren<{ initialSettings: Settings }>) {
  const settings = useStoredSettings().data ?? initialSettings
  useLayoutEffect(() => Uniwind.setTheme(settings.theme), [settings.theme])
  return <SettingsContext value={settings}>{children}</SettingsContext>
}
