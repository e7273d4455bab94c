import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import {
  formatEpochDay,
  getDayInMonth,
  getDayOfMonth,
  getWeekday,
  listEpochDays,
  listWeekdays,
  type EpochDay,
} from "@/lib/dates/epochDay"
import {
  listHabitDays,
  type DayStatus,
  type HabitDay,
  type HabitHistory,
} from "@/lib/habits/habitHistory"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { useSettings } from "@/lib/settings/settingsQueries"
import type { ColorToken } from "@/lib/theme/colors"

import { DayMark } from "./DayMark"

/** Just under a seventh, so that rounding never wraps a week early. */
const CELL_CLASS_NAME = "w-[14.28%] items-center py-1.5"
const MAX_DAY_NUMBER_SCALE = 1.4
const TEXT_COLORS_BY_STATUS: Record<DayStatus, ColorToken> = {
  done: "card",
  due: "foreground",
  missed: "foreground",
  unscheduled: "secondary",
}

interface DayCellProps extends HabitDay {
  isFuture: boolean
  onPress: () => void
}

function DayCell({ day, status, isFuture, onPress }: DayCellProps) {
  const { t } = useTranslation()
  const date = useFormatter().formatDate(formatEpochDay(day), "weekdayMonthDay")
  return (
    <Touchable
      role="checkbox"
      aria-label={t(`habits.dayLabels.${status}`, { date })}
      aria-checked={status === "done"}
      disabled={isFuture}
      onPress={() => onPress()}
      className={CELL_CLASS_NAME}
    >
      <DayMark status={isFuture ? "unscheduled" : status}>
        <Text
          isTabular
          variant="label"
          weight={status === "unscheduled" ? "normal" : "semibold"}
          color={TEXT_COLORS_BY_STATUS[status]}
          maxFontSizeMultiplier={MAX_DAY_NUMBER_SCALE}
        >
          {getDayOfMonth(day)}
        </Text>
      </DayMark>
    </Touchable>
  )
}

interface HistoryGridProps {
  history: HabitHistory
  /** The first day of the month to show. */
  firstDay: EpochDay
  today: EpochDay
  onToggleDay: (habitDay: HabitDay) => void
}

export function HistoryGrid({ history, firstDay, today, onToggleDay }: HistoryGridProps) {
  const { formatWeekday } = useFormatter()
  const weekdays = listWeekdays(useSettings().weekStart)
  const days = listEpochDays(firstDay, getDayInMonth(firstDay, 1, 1) - firstDay)

  return (
    <View className="flex-row flex-wrap">
      {weekdays.map(weekday => (
        <View key={weekday} aria-hidden className={CELL_CLASS_NAME}>
          <Text variant="caption" color="secondary">
            {formatWeekday(weekday, "weekdayNarrow")}
          </Text>
        </View>
      ))}
      {weekdays.slice(0, weekdays.indexOf(getWeekday(firstDay))).map(weekday => (
        <View key={weekday} className={CELL_CLASS_NAME} />
      ))}
      {listHabitDays(history, days, today).map(habitDay => (
        <DayCell
          key={habitDay.day}
          {...habitDay}
          // After a flight west, a day that is done can lie ahead, and must stay correctable.
          isFuture={habitDay.day > today && habitDay.status !== "done"}
          onPress={() => onToggleDay(habitDay)}
        />
      ))}
    </View>
  )
}
