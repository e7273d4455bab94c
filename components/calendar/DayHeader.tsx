import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useRootNavigation } from "@/components/navigation/routes"
import { useOpenTemplatePicker } from "@/components/templates/TemplatePickerHost"
import { IconButton } from "@/components/ui/IconButton"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import type { IsoDate } from "@/lib/dates/isoDate"
import { getDayPeriod } from "@/lib/dates/period"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { sumByCurrency } from "@/lib/money/amounts"
import { useSettings } from "@/lib/settings/settingsQueries"
import { useCurrencyTotals } from "@/lib/statistics/statisticsQueries"
import { getMeasure } from "@/lib/statistics/totals"

/** The net is grouped by `occurredOn`, as on Money, so it links to the entries behind it. */
export function DayHeader({ date }: { date: IsoDate }) {
  const { t } = useTranslation()
  const { formatDate, formatDateHeading, formatSignedMoney } = useFormatter()
  const settings = useSettings()
  const navigation = useRootNavigation()
  const openTemplatePicker = useOpenTemplatePicker()
  const dateRange = getDayPeriod(date)
  const currencyTotals = useCurrencyTotals({ dateRange }, useDeferredMemoFilter()).data ?? []
  const netAmounts = currencyTotals.map(totals => getMeasure(totals, "net"))
  const shortDate = formatDate(date, "monthDay")

  return (
    <View className="flex-row items-center pt-1 pr-3 pl-5">
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 py-3">
        <Text role="heading" variant="label" weight="semibold" className="max-w-full grow">
          {formatDateHeading(date, "weekdayMonthDay")}
        </Text>
        {sumByCurrency(netAmounts, settings.currency).map(net => (
          <Touchable
            key={net.currency}
            aria-label={t("calendar.dayNet", { date: shortDate, amount: formatSignedMoney(net) })}
            hitSlop={{ top: 12, bottom: 12 }}
            onPress={() =>
              navigation.navigate("MoneyEntries", { currency: net.currency, dateRange })
            }
          >
            <Text
              isTabular
              variant="label"
              color={net.amountMinor > 0 ? "green-text" : "secondary"}
            >
              {formatSignedMoney(net)}
            </Text>
          </Touchable>
        ))}
      </View>
      <IconButton
        icon={Plus}
        color="secondary"
        label={t("calendar.newMemoOnDate", { date: shortDate })}
        onPress={() => openTemplatePicker(date)}
      />
    </View>
  )
}
