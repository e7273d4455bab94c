import { replaceEqualDeep } from "@tanstack/react-query"
import { useEffect, useLayoutEffect, useMemo, useState, type PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"

import { createDateFormatter } from "@/lib/dates/dateFormatter"
import { formatRelativeDate } from "@/lib/dates/relativeDate"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { logError } from "@/lib/errors/logError"
import { resolveAppLocale } from "@/lib/i18n/appLocale"
import { FormatterContext, type Formatter } from "@/lib/i18n/formatterContext"
import { applyAppLocale } from "@/lib/i18n/i18n"
import { writeCachedLanguage } from "@/lib/i18n/languageCache"
import { createNumberFormatter } from "@/lib/i18n/numberFormatter"
import { formatByteCount } from "@/lib/i18n/units"
import { createMoneyFormatter } from "@/lib/money/moneyFormatter"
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

  const formatter = useMemo((): Formatter => {
    const dateFormatter = createDateFormatter(appLocale.locale, deviceLocale.uses24HourClock)
    return {
      ...appLocale,
      ...dateFormatter,
      ...createMoneyFormatter(appLocale.locale, deviceLocale),
      ...createNumberFormatter(appLocale.locale, deviceLocale),
      formatByteCount: byteCount => formatByteCount(byteCount, t),
      formatRelativeDate: date => formatRelativeDate(date, { ...dateFormatter, today, t }),
    }
  }, [appLocale, deviceLocale, today, t])

  return <FormatterContext value={formatter}>{children}</FormatterContext>
}
