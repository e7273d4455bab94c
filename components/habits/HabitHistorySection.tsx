import ChevronLeft from "lucide-react-native/icons/chevron-left"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "@/components/ui/Card"
import { IconButton } from "@/components/ui/IconButton"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { Text } from "@/components/ui/Text"
import { formatEpochDay, getDayInMonth, parseEpochDay } from "@/lib/dates/epochDay"
import { useCurrentDate } from "@/lib/dates/todayContext"
import type { HabitHistory } from "@/lib/habits/habitHistory"
import { useFormatter } from "@/lib/i18n/formatterContext"
import type { Memo } from "@/lib/memos/memoRepository"

import { HistoryGrid } from "./HistoryGrid"
import { useMarkHabit } from "./useMarkHabit"

export function HabitHistorySection({ memo, history }: { memo: Memo; history: HabitHistory }) {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const today = parseEpochDay(useCurrentDate())
  const markHabit = useMarkHabit()
  const [monthOffset, setMonthOffset] = useState(0)
  const firstDay = getDayInMonth(today, 1, monthOffset)

  return (
    <>
      <SectionHeader title={t("habits.history")} detail={t("habits.historyHint")} />
      <Card className="px-1.5 pt-1 pb-2">
        <View className="flex-row items-center">
          <Text weight="semibold" aria-live="polite" className="flex-1 pl-2">
            {formatDate(formatEpochDay(firstDay), "monthYear")}
          </Text>
          <IconButton
            icon={ChevronLeft}
            label={t("habits.previousMonth")}
            onPress={() => setMonthOffset(monthOffset - 1)}
          />
          <IconButton
            icon={ChevronRight}
            label={t("habits.nextMonth")}
            disabled={monthOffset === 0}
            onPress={() => setMonthOffset(monthOffset + 1)}
          />
        </View>
        <HistoryGrid
          history={history}
          firstDay={firstDay}
          today={today}
          onToggleDay={({ day, status }) =>
            markHabit({ memo, date: formatEpochDay(day), isDone: status !== "done" })
          }
        />
      </Card>
    </>
  )
}
