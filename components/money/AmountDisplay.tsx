import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { useSheet } from "@/components/ui/Sheet"
import { Text } from "@/components/ui/Text"
import { useFormatter } from "@/lib/i18n/formatterContext"

import { CurrencySheet } from "./CurrencySheet"

/** Longer amounts use a smaller type size, so that they stay on one line. */
const MAX_DISPLAY_SIZE_LENGTH = 13
const MAX_FONT_SCALE = 1.3

interface AmountDisplayProps {
  decimalText: string
  currency: string
  onChangeCurrency: (currency: string) => void
}

export function AmountDisplay({ decimalText, currency, onChangeCurrency }: AmountDisplayProps) {
  const { t } = useTranslation()
  const [currencySheet, openCurrencySheet] = useSheet()
  const text = useFormatter().formatDecimalText(decimalText, currency)

  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-2 py-1.5">
      <Text
        aria-live="polite"
        isTabular
        variant={text.length > MAX_DISPLAY_SIZE_LENGTH ? "title" : "display"}
        color={decimalText === "" ? "secondary" : "foreground"}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {text}
      </Text>
      <Chip
        label={currency}
        aria-label={`${t("money.currency")}, ${currency}`}
        trailingIcon={ChevronDown}
        onPress={openCurrencySheet}
      />
      <CurrencySheet {...currencySheet} currency={currency} onSelect={onChangeCurrency} />
    </View>
  )
}
