import { useDeferredValue, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ListGroup } from "@/components/ui/ListGroup"
import { OptionRow } from "@/components/ui/OptionRow"
import { SearchField } from "@/components/ui/SearchField"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { Sheet, type SheetState } from "@/components/ui/Sheet"
import { SheetBody } from "@/components/ui/SheetBody"
import { Text } from "@/components/ui/Text"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { CURRENCIES } from "@/lib/money/currencies"
import { formatCurrencyLabel } from "@/lib/money/currencyNames"
import { useRecentCurrencies } from "@/lib/money/moneyEntryQueries"
import { matchesQuery } from "@/lib/search/normalization"
import { useSettings } from "@/lib/settings/settingsQueries"

/** The rows of the first render. The rest follow without delaying the sheet. */
const INITIAL_ROW_COUNT = 14

interface CurrencyPickerProps {
  currency: string
  onSelect: (currency: string) => void
}

function CurrencyGroup({
  title,
  codes,
  currency,
  onSelect,
}: CurrencyPickerProps & { title: string; codes: string[] }) {
  const { language } = useFormatter()
  if (codes.length === 0) return null
  return (
    <View>
      <SectionHeader title={title} className="pt-1" />
      <ListGroup role="radiogroup" aria-label={title}>
        {codes.map(code => (
          <OptionRow
            key={code}
            title={formatCurrencyLabel(code, language)}
            isSelected={code === currency}
            onPress={() => onSelect(code)}
          />
        ))}
      </ListGroup>
    </View>
  )
}

function CurrencyPicker(props: CurrencyPickerProps) {
  const { t } = useTranslation()
  const { language } = useFormatter()
  const settings = useSettings()
  const [query, setQuery] = useState("")
  const rowLimit = useDeferredValue(CURRENCIES.length, INITIAL_ROW_COUNT)
  const recentCodes = new Set([
    props.currency,
    ...(useRecentCurrencies().data ?? []),
    settings.currency,
  ])

  const isMatch = (code: string): boolean =>
    matchesQuery(formatCurrencyLabel(code, language), query)
  const recentMatches = [...recentCodes].filter(isMatch)
  const otherMatches = CURRENCIES.map(({ code }) => code).filter(
    code => !recentCodes.has(code) && isMatch(code),
  )

  return (
    <SheetBody
      title={t("money.currency")}
      searchField={<SearchField label={t("money.searchCurrencies")} onChangeText={setQuery} />}
    >
      <CurrencyGroup {...props} title={t("money.recentCurrencies")} codes={recentMatches} />
      <CurrencyGroup
        {...props}
        title={t("money.allCurrencies")}
        codes={otherMatches.slice(0, rowLimit)}
      />
      {recentMatches.length + otherMatches.length === 0 && (
        <Text color="secondary" className="py-8 text-center">
          {t("money.noCurrencyFound")}
        </Text>
      )}
    </SheetBody>
  )
}

export function CurrencySheet({ currency, onSelect, ...sheet }: CurrencyPickerProps & SheetState) {
  return (
    <Sheet {...sheet} isFullHeight>
      <CurrencyPicker
        currency={currency}
        onSelect={code => {
          sheet.onClose()
          onSelect(code)
        }}
      />
    </Sheet>
  )
}
