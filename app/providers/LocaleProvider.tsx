import { replaceEqualDeep } from "@tanstack/react-query"
import { useMemo, useState, type PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"

import { createDateFormatter } from "@/lib/dates/dateFormatter"
import { formatRelativeDate } from "@/lib/dates/relativeDate"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { FormatterContext, type Formatter } from "@/lib/i18n/formatterContext"
import { createMoneyFormatter } from "@/lib/money/moneyFormatter"
import { useAppStateChange } from "@/lib/react/useAppStateChange"
import { useServices } from "@/lib/services/servicesContext"

export function LocaleProvider({ children }: PropsWithChildren) {
  const { t, i18n } = useTranslation()
  const { getDeviceLocale } = useServices()
  const today = useCurrentDate()
  const [deviceLocale, setDeviceLocale] = useState(getDeviceLocale)

  // Android keeps the app running when its region or clock format changes.
  useAppStateChange(() => setDeviceLocale(replaceEqualDeep(deviceLocale, getDeviceLocale())))

  const locale = [i18n.language, deviceLocale.regionCode].filter(Boolean).join("-")
  const formatter = useMemo((): Formatter => {
    const dateFormatter = createDateFormatter(locale, deviceLocale.uses24HourClock)
    return {
      ...dateFormatter,
      ...createMoneyFormatter(locale, deviceLocale),
      locale,
      deviceLocale,
      formatRelativeDate: date => formatRelativeDate(date, { ...dateFormatter, today, t }),
    }
  }, [locale, deviceLocale, today, t])

  return <FormatterContext value={formatter}>{children}</FormatterContext>
}
