import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MAX_GRID_TEXT_SCALE } from "@/components/periods/WeekdayHeader"
import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { mergeClassNames } from "@/components/ui/classNames"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import type { DayMarker } from "@/lib/calendar/calendarRepository"
import { getDayOfMonth, parseEpochDay } from "@/lib/dates/epochDay"
import type { IsoDate } from "@/lib/dates/isoDate"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { ColorToken } from "@/lib/theme/colors"
import { useThemeColors } from "@/lib/theme/useThemeColors"

const CLASS_NAMES_BY_SIZE = {
  compact: { cell: "min-h-11 gap-px pt-1", circle: "size-7.5", dot: "size-1.25" },
  regular: { cell: "min-h-12.5 gap-px pt-1", circle: "size-8", dot: "size-1.25" },
  large: { cell: "min-h-23 gap-1 pt-5", circle: "size-11", dot: "size-1.75" },
}

export type DayCellSize = keyof typeof CLASS_NAMES_BY_SIZE

interface DayState {
  isSelected: boolean
  isToday: boolean
  isOutsidePeriod: boolean
}

interface DayCellProps extends DayState {
  date: IsoDate
  marker: DayMarker | undefined
  size: DayCellSize
  onSelect: (date: IsoDate) => void
}

function getNumberColor({ isSelected, isToday, isOutsidePeriod }: DayState): ColorToken {
  if (isSelected) return "on-brand"
  if (isToday) return "brand-text"
  return isOutsidePeriod ? "secondary" : "foreground"
}

export function DayCell({ date, marker, size, onSelect, ...state }: DayCellProps) {
  const { t } = useTranslation()
  const colors = useThemeColors()
  const classNames = CLASS_NAMES_BY_SIZE[size]
  const dateText = useFormatter().formatDate(date, "weekdayMonthDay")
  const dateLabel = state.isToday ? t("calendar.todayLabel", { date: dateText }) : dateText

  return (
    <Touchable
      aria-label={
        marker ? t("calendar.dayLabel", { date: dateLabel, count: marker.memoCount }) : dateLabel
      }
      accessibilityState={{ selected: state.isSelected }}
      onPress={() => onSelect(date)}
      className={mergeClassNames("flex-1 items-center", classNames.cell)}
    >
      <View
        collapsable={false}
        className={mergeClassNames(
          "items-center justify-center rounded-full",
          classNames.circle,
          state.isToday && "bg-brand-tint",
          state.isSelected && "bg-brand",
        )}
      >
        <Text
          variant={size === "large" ? "body" : "label"}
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
            className={mergeClassNames("rounded-full", classNames.dot)}
            style={{ backgroundColor: colors[`${TEMPLATE_APPEARANCES[template].hue}-solid`] }}
          />
        ))}
      </View>
    </Touchable>
  )
}
