import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { getMeasure, type Measure, type Totals } from "@/lib/statistics/totals"

/** A longer amount would not fit a narrow phone at the display size. */
const MAX_DISPLAY_LENGTH = 12
const MAX_AMOUNT_TEXT_SCALE = 1.3

interface HeadlineAmountProps {
  totals: Totals
  measure: Measure
  caption: string | null
}

export function HeadlineAmount({ totals, measure, caption }: HeadlineAmountProps) {
  const { t } = useTranslation()
  const { formatMoney, formatSignedMoney } = useFormatter()
  const money = getMeasure(totals, measure)
  const title = measure === "net" ? t("statistics.net") : t(`statistics.directions.${measure}`)
  const amountText = measure === "net" ? formatSignedMoney(money) : formatMoney(money)

  return (
    <View
      accessible
      role="group"
      aria-label={[title, amountText, caption].filter(Boolean).join(", ")}
    >
      <Text variant="label" color="secondary">
        {title}
      </Text>
      <Text
        isTabular
        variant={amountText.length > MAX_DISPLAY_LENGTH ? "title" : "display"}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_AMOUNT_TEXT_SCALE}
      >
        {amountText}
      </Text>
      {caption !== null && (
        <Text variant="label" color="secondary">
          {caption}
        </Text>
      )}
    </View>
  )
}
