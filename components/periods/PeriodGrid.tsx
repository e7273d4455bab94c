import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { mergeClassNames } from "@/components/ui/classNames"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"
import type { IsoDate } from "@/lib/dates/isoDate"
import { getMonthPeriod, getYearPeriod, isInPeriod } from "@/lib/dates/period"
import { useFormatter } from "@/lib/i18n/formatterContext"

interface PeriodGridProps {
  unit: "month" | "year"
  /** One date of each period to offer. */
  dates: IsoDate[]
  selectedDate: IsoDate
  onSelect: (date: IsoDate) => void
}

function useColumnWidthClassName(): string {
  const isShortWindow = useIsShortWindow()
  if (useIsLargeText()) return "w-1/2"
  return isShortWindow ? "w-1/4" : "w-[33.3%]"
}

export function PeriodGrid({ unit, dates, selectedDate, onSelect }: PeriodGridProps) {
  const { t } = useTranslation()
  const { formatDateHeading } = useFormatter()
  const widthClassName = useColumnWidthClassName()
  const getPeriod = unit === "year" ? getYearPeriod : getMonthPeriod
  return (
    <View
      role="radiogroup"
      aria-label={t(`calendar.periods.units.${unit}`)}
      className="-m-1 flex-row flex-wrap"
    >
      {dates.map(date => {
        const isSelected = isInPeriod(selectedDate, getPeriod(date))
        return (
          <View key={date} className={mergeClassNames("p-1", widthClassName)}>
            <Touchable
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(date)}
              className={mergeClassNames(
                "min-h-12 items-center justify-center rounded-control px-1",
                isSelected ? "bg-foreground" : "bg-field",
              )}
            >
              <Text
                variant="label"
                weight="semibold"
                color={isSelected ? "card" : "foreground"}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {formatDateHeading(date, unit)}
              </Text>
            </Touchable>
          </View>
        )
      })}
    </View>
  )
}
