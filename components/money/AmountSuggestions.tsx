import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Chip } from "@/components/ui/Chip"
import { Text } from "@/components/ui/Text"
import { useFormatter } from "@/lib/i18n/formatterContext"

interface AmountSuggestionsProps {
  decimalTexts: string[]
  currency: string
  onSelect: (decimalText: string) => void
}

export function AmountSuggestions({ decimalTexts, currency, onSelect }: AmountSuggestionsProps) {
  const { t } = useTranslation()
  const { formatDecimalText } = useFormatter()
  if (decimalTexts.length === 0) return null
  return (
    <View className="-mt-2 flex-row flex-wrap items-center justify-center gap-2">
      <Text variant="label" color="secondary">
        {t("receipts.otherTotals")}
      </Text>
      {decimalTexts.map(text => (
        <Chip
          key={text}
          hue="blue"
          label={formatDecimalText(text, currency)}
          onPress={() => onSelect(text)}
        />
      ))}
    </View>
  )
}
