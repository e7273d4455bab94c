import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MAX_GRID_TEXT_SCALE } from "@/components/periods/WeekdayHeader"
import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { mergeClassNames } from "@/components/ui/classNames"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { useIsTablet } from "@/components/ui/useIsTablet"
import type { DayMarker } from "@/lib/calendar/calendarRepository"
import { getDayOfMonth, parseEpochDay } from "@/lib/dates/epochDay"
import type { IsoDate } from "@/lib/dates/isoDate"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { ColorToken } from "@/lib/theme/colors"
import { useThemeColors } from "@/lib/theme/useThemeColors"

interface DayState {
  isSelected: boolean
  isToday: boolean
  isOutsidePeriod: boolean
}

interface DayCellProps extends DayState {
  date: IsoDate
  marker: DayMarker | undefined
  onSelect: (date: IsoDate) => void
}

function getNumberColor({ isSelected, isToday, isOutsidePeriod }: DayState): ColorToken {
  if (isSelected) return "on-brand"
  if (isToday) return "brand-text"
  return isOutsidePeriod ? "secondary" : "foreground"
}

export function DayCell({ date, marker, onSelect, ...state }: DayCellProps) {
  const { t } = useTranslation()
  const colors = useThemeColors()
  const isTablet = useIsTablet()
  const dateText = useFormatter().formatDate(date, "weekdayMonthDay")
  const dateLabel = state.isToday ? t("calendar.todayLabel", { date: dateText }) : dateText

  return (
    <Touchable
      aria-label={
        marker ? t("calendar.dayLabel", { date: dateLabel, count: marker.memoCount }) : dateLabel
      }
      accessibilityState={{ selected: state.isSelected }}
      onPress={() => onSelect(date)}
      className={mergeClassNames(
        "flex-1 items-center",
        isTablet ? "min-h-20 gap-0.5 pt-3.5" : "min-h-12.5 gap-px",
      )}
    >
      <View
        collapsable={false}
        className={mergeClassNames(
          "items-center justify-center rounded-full",
          isTablet ? "size-11" : "size-8",
          state.isToday && "bg-brand-tint",
          state.isSelected && "bg-brand",
        )}
      >
        <Text
          variant={isTablet ? "body" : "label"}
          weight={state.isOutsidePeriod ? "normal" : "semibold"}
          color={getNumberColor(state)}
          maxFontSizeMultiplier={MAX_GRID_TEXT_SCALE}
        >
          {getDayOfMonth(parseEpochDay(date))}
        </Text>
      </View>
      <View className="flex-row gap-0.5">
        {marker?.templates.map(template => (
          <View
            key={template}
            className={mergeClassNames("rounded-full", isTablet ? "size-1.75" : "size-1.25")}
            style={{ backgroundColor: colors[`${TEMPLATE_APPEARANCES[template].hue}-solid`] }}
          />
        ))}
      </View>
    </Touchable>
  )
}
