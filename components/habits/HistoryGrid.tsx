import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { MAX_GRID_TEXT_SCALE, WeekdayHeader } from "@/components/periods/WeekdayHeader"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { listGridRows } from "@/lib/calendar/calendarGrid"
import { formatEpochDay, getDayOfMonth, parseEpochDay } from "@/lib/dates/epochDay"
import type { IsoDate } from "@/lib/dates/isoDate"
import { getMonthPeriod, isInPeriod } from "@/lib/dates/period"
import { useCurrentDate } from "@/lib/dates/todayContext"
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

const CELL_CLASS_NAME = "flex-1 items-center py-1.5"
const TEXT_COLORS_BY_STATUS: Record<DayStatus, ColorToken> = {
  done: "card",
  due: "foreground",
  missed: "foreground",
  unscheduled: "secondary",
}

interface HistoryCellProps extends HabitDay {
  isFuture: boolean
  onPress: () => void
}

function HistoryCell({ day, status, isFuture, onPress }: HistoryCellProps) {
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
          maxFontSizeMultiplier={MAX_GRID_TEXT_SCALE}
        >
          {getDayOfMonth(day)}
        </Text>
      </DayMark>
    </Touchable>
  )
}

interface HistoryGridProps {
  history: HabitHistory
  /** Any day of the month to show. */
  date: IsoDate
  onToggleDay: (habitDay: HabitDay) => void
}

export function HistoryGrid({ history, date, onToggleDay }: HistoryGridProps) {
  const { weekStart } = useSettings()
  const today = parseEpochDay(useCurrentDate())
  const month = getMonthPeriod(date)

  return (
    <View>
      <WeekdayHeader firstWeekday={weekStart} />
      {listGridRows({ date, unit: "month", weekStart }).map(rowDates => (
        <View key={rowDates[0]} className="flex-row">
          {listHabitDays(history, rowDates.map(parseEpochDay), today).map(habitDay =>
            isInPeriod(formatEpochDay(habitDay.day), month) ? (
              <HistoryCell
                key={habitDay.day}
                {...habitDay}
                // After a flight west, a day that is done can lie ahead, and must stay correctable.
                isFuture={habitDay.day > today && habitDay.status !== "done"}
                onPress={() => onToggleDay(habitDay)}
              />
            ) : (
              <View key={habitDay.day} className={CELL_CLASS_NAME} />
            ),
          )}
        </View>
      ))}
    </View>
  )
}
