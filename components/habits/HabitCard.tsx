import Check from "lucide-react-native/icons/check"
import Flame from "lucide-react-native/icons/flame"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useRootNavigation } from "@/components/navigation/routes"
import { SchedulingProblem } from "@/components/schedules/SchedulingProblem"
import { Button } from "@/components/ui/Button"
import { Card } from "@/components/ui/Card"
import { Chip } from "@/components/ui/Chip"
import { Icon } from "@/components/ui/Icon"
import { Text } from "@/components/ui/Text"
import { Touchable } from "@/components/ui/Touchable"
import { useIsLargeText } from "@/components/ui/useIsLargeText"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { getStreakUnit } from "@/lib/habits/habitHistory"
import { getTodayStatus } from "@/lib/habits/habitList"
import type { HabitSummary } from "@/lib/habits/habitRepository"
import { getDisplayTitle } from "@/lib/memos/memoTitle"

import { RecentDays } from "./RecentDays"
import { useMarkHabit } from "./useMarkHabit"
import { useScheduleLabel } from "./useScheduleLabel"

export function HabitCard({ habit }: { habit: HabitSummary }) {
  const { t } = useTranslation()
  const navigation = useRootNavigation()
  const today = useCurrentDate()
  const isLargeText = useIsLargeText()
  const markHabit = useMarkHabit()

  const { memo, schedules, currentStreak } = habit
  const status = getTodayStatus(habit)
  const title = getDisplayTitle(memo, t)
  const scheduleLabel = useScheduleLabel(habit)
  const streakLabel = t(`habits.streak.${getStreakUnit(schedules)}`, { count: currentStreak })
  const openMemo = (): void => navigation.navigate("Editor", { memoKey: memo.key })

  return (
    <Card className="pt-3.5">
      <View className={isLargeText ? "gap-2 px-4" : "flex-row items-center gap-3 px-4"}>
        <Touchable
          aria-label={
            currentStreak > 0
              ? t("habits.cardLabel", { title, schedule: scheduleLabel, streak: streakLabel })
              : `${title}, ${scheduleLabel}`
          }
          onPress={openMemo}
          className={isLargeText ? undefined : "flex-1"}
        >
          <Text weight="semibold" numberOfLines={2}>
            {title}
          </Text>
          <View className="flex-row flex-wrap gap-x-2">
            <Text variant="label" color="secondary" className="shrink">
              {scheduleLabel}
            </Text>
            {currentStreak > 0 && (
              <View className="flex-row items-center gap-0.5">
                <Icon icon={Flame} size={15} color="orange-solid" />
                <Text variant="label" color="secondary">
                  {streakLabel}
                </Text>
              </View>
            )}
          </View>
        </Touchable>
        {status === "done" ? (
          <Chip
            hue="violet"
            icon={Check}
            label={t("habits.done")}
            aria-label={t("habits.doneLabel", { title })}
            // A double tap on Mark done ends here, and must not clear the day.
            onPress={openMemo}
          />
        ) : (
          <Button
            isCompact
            variant={status === "due" ? "inverse" : "secondary"}
            label={t("habits.markDone")}
            aria-label={t("habits.markDoneLabel", { title })}
            onPress={() => markHabit({ memo, date: today, isDone: true })}
          />
        )}
      </View>
      {/* The key stops a recycled row from animating between two habits. */}
      <RecentDays key={memo.key} days={habit.recentDays} onPress={openMemo} />
      <SchedulingProblem scheduleIds={schedules.map(({ id }) => id)} inset={16} />
    </Card>
  )
}
