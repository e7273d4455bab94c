import { replaceEqualDeep } from "@tanstack/react-query"
import { useEffect, useLayoutEffect, useMemo, useState, type PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"

import { useCurrentDate } from "@/lib/dates/todayContext"
import { logError } from "@/lib/errors/logError"
import { resolveAppLocale } from "@/lib/i18n/appLocale"
import { createFormatter } from "@/lib/i18n/createFormatter"
import { FormatterContext } from "@/lib/i18n/formatterContext"
import { applyAppLocale } from "@/lib/i18n/i18n"
import { writeCachedLanguage } from "@/lib/i18n/languageCache"
import { useAppStateChange } from "@/lib/react/useAppStateChange"
import { useServices } from "@/lib/services/servicesContext"
import { useSettings } from "@/lib/settings/settingsQueries"

export function LocaleProvider({ children }: PropsWithChildren) {
  const { t, i18n } = useTranslation()
  const { flagStore, getDeviceLocale } = useServices()
  const { language: languageSetting } = useSettings()
  const today = useCurrentDate()
  const [deviceLocale, setDeviceLocale] = useState(getDeviceLocale)

  // Android keeps the app running when its language, region or clock format changes.
  useAppStateChange(() => setDeviceLocale(replaceEqualDeep(deviceLocale, getDeviceLocale())))

  const appLocale = useMemo(
    () => resolveAppLocale(languageSetting, deviceLocale),
    [languageSetting, deviceLocale],
  )
  useLayoutEffect(() => applyAppLocale(i18n, appLocale), [i18n, appLocale])
  useEffect(() => {
    writeCachedLanguage(flagStore, languageSetting).catch(logError)
  }, [flagStore, languageSetting])

  const formatter = useMemo(() => createFormatter(appLocale, today, t), [appLocale, today, t])

  return <FormatterContext value={formatter}>{children}</FormatterContext>
}
