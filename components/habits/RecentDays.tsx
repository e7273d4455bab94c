import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { WeekdayHeader } from "@/components/periods/WeekdayHeader"
import { Touchable } from "@/components/ui/Touchable"
import { getWeekday } from "@/lib/dates/epochDay"
import type { HabitDay } from "@/lib/habits/habitHistory"
import { useFormatter } from "@/lib/i18n/formatterContext"

import { DayMark } from "./DayMark"

export function RecentDays({ days, onPress }: { days: HabitDay[]; onPress: () => void }) {
  const { t } = useTranslation()
  const { formatWeekday } = useFormatter()
  const dayLabels = days.map(({ day, status }) =>
    t(`habits.dayLabels.${status}`, { date: formatWeekday(getWeekday(day)) }),
  )
  return (
    // A screen reader gets one picture here, and opens the memo from the title above it.
    <Touchable
      role="img"
      aria-label={dayLabels.join(t("common.listSeparator"))}
      onPress={() => onPress()}
      className="px-2.5 pt-1 pb-4"
    >
      <WeekdayHeader firstWeekday={getWeekday(days[0]?.day ?? 0)} />
      <View className="flex-row">
        {days.map(({ day, status }) => (
          <View key={day} className="flex-1 items-center">
            <DayMark status={status} />
          </View>
        ))}
      </View>
    </Touchable>
  )
}
