import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useRootNavigation } from "@/components/navigation/routes"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { Text } from "@/components/ui/Text"
import type { DateRange } from "@/lib/filter/memoFilter"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { getCurrencyName } from "@/lib/money/currencyNames"
import { getMeasure, type Totals } from "@/lib/statistics/totals"

interface CurrencyTotalsSectionProps {
  title: string
  detail: string
  currencyTotals: Totals[]
  /** The range that `currencyTotals` cover. */
  dateRange: DateRange
}

function CurrencyRow({ totals, dateRange }: { totals: Totals; dateRange: DateRange }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const { formatMoney, formatSignedMoney, language } = useFormatter()
  const title = getCurrencyName(totals.currency, language)
  const net = getMeasure(totals, "net")
  // With one direction only, the net already is that direction's total.
  const subtitle =
    totals.income > 0 && totals.expense > 0
      ? t("statistics.incomeAndExpense", {
          income: formatMoney(getMeasure(totals, "income")),
          expense: formatMoney(getMeasure(totals, "expense")),
        })
      : undefined

  return (
    <ListRow
      hasChevron
      title={title}
      subtitle={subtitle}
      aria-label={[title, subtitle, formatSignedMoney(net)].filter(Boolean).join(", ")}
      trailing={
        <Text isTabular weight="semibold" color={net.amountMinor > 0 ? "green-text" : "foreground"}>
          {formatSignedMoney(net)}
        </Text>
      }
      onPress={() => navigation.navigate("MoneyEntries", { currency: totals.currency, dateRange })}
    />
  )
}

/** One row per currency, which opens its entries. Renders nothing without `currencyTotals`. */
export function CurrencyTotalsSection({
  currencyTotals,
  dateRange,
  ...headerProps
}: CurrencyTotalsSectionProps) {
  if (currencyTotals.length === 0) return null
  return (
    <View className="px-4">
      <SectionHeader {...headerProps} />
      <ListGroup role="group" aria-label={headerProps.title}>
        {currencyTotals.map(totals => (
          <CurrencyRow key={totals.currency} totals={totals} dateRange={dateRange} />
        ))}
      </ListGroup>
    </View>
  )
}
