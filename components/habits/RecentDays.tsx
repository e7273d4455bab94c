import Check from "lucide-react-native/icons/check"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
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
      className="flex-row px-2.5 pt-2.5 pb-4"
    >
      {days.map(({ day, status }) => (
        <View key={day} className="flex-1 items-center gap-1">
          <Text variant="caption" color="secondary">
            {formatWeekday(getWeekday(day), "weekdayNarrow")}
          </Text>
          <DayMark status={status}>
            {status === "done" && <Icon icon={Check} size={16} strokeWidth={3} color="card" />}
            {status === "unscheduled" && <View className="size-1 rounded-full bg-secondary" />}
          </DayMark>
        </View>
      ))}
    </Touchable>
  )
}
