import Undo2 from "lucide-react-native/icons/undo-2"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconButton } from "@/components/ui/IconButton"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { Statistic } from "@/components/ui/Statistic"
import { parseEpochDay } from "@/lib/dates/epochDay"
import { useCurrentDate } from "@/lib/dates/todayContext"
import {
  calculateHabitStatistics,
  getStreakUnit,
  type HabitHistory,
} from "@/lib/habits/habitHistory"
import type { Memo } from "@/lib/memos/memoRepository"

import { DayMark } from "./DayMark"
import { useMarkHabit } from "./useMarkHabit"

function StatisticsRow({ history }: { history: HabitHistory }) {
  const { t } = useTranslation()
  const today = parseEpochDay(useCurrentDate())
  const { currentStreak, bestStreak, doneCount, dueCount } = calculateHabitStatistics(
    history,
    today,
  )
  const streakKey = `habits.streak.${getStreakUnit(history.schedules)}` as const
  // Rounding down keeps 100% for a habit that was never missed.
  const percent = Math.floor((100 * doneCount) / dueCount)
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-2 p-3.5">
      <Statistic
        className="grow"
        label={t("habits.currentStreak")}
        value={t(streakKey, { count: currentStreak })}
      />
      <Statistic
        className="grow"
        label={t("habits.bestStreak")}
        value={t(streakKey, { count: bestStreak })}
      />
      <Statistic
        className="grow"
        label={t("habits.completionRate")}
        value={dueCount === 0 ? "–" : t("statistics.percent", { value: percent })}
      />
    </View>
  )
}

interface HabitSectionProps {
  memo: Memo
  history: HabitHistory
  isDoneToday: boolean
}

export function HabitSection({ memo, history, isDoneToday }: HabitSectionProps) {
  const { t } = useTranslation()
  const today = useCurrentDate()
  const markHabit = useMarkHabit()
  return (
    <>
      <SectionHeader title={t("habits.habit")} />
      <ListGroup>
        <View className="flex-row items-center">
          <View className="flex-1">
            <ListRow
              isEmphasized
              role="checkbox"
              aria-checked={isDoneToday}
              title={t("habits.doneForToday")}
              leading={
                <View className="px-0.5 py-1.5">
                  <DayMark status={isDoneToday ? "done" : "due"} />
                </View>
              }
              // Not a toggle, so that a double tap cannot clear the day.
              onPress={() => markHabit({ memo, date: today, isDone: true })}
            />
          </View>
          {isDoneToday && (
            <IconButton
              hasBackground
              icon={Undo2}
              color="secondary"
              label={`${t("common.undo")}, ${t("habits.doneForToday")}`}
              className="mr-2"
              onPress={() => markHabit({ memo, date: today, isDone: false })}
            />
          )}
        </View>
        <StatisticsRow history={history} />
      </ListGroup>
    </>
  )
}
