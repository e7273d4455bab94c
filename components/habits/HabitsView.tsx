import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Panes } from "@/components/layout/Panes"
import { usePaneLayout } from "@/components/layout/usePaneLayout"
import { NotificationPermissionBanner } from "@/components/schedules/NotificationPermissionBanner"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { createHabitListItems } from "@/lib/habits/habitList"
import type { HabitSummary } from "@/lib/habits/habitRepository"
import type { ReminderAgenda } from "@/lib/schedules/reminderRepository"

import { HabitList } from "./HabitList"
import { NoHabitsState } from "./NoHabitsState"
import { TodayProgress } from "./TodayProgress"

interface HabitsViewProps {
  habits: HabitSummary[]
  agenda: ReminderAgenda
  onCreateHabit: () => void
}

/** One list on a phone. With two panes, the habits have one of their own. */
export function HabitsView({ habits, agenda, onCreateHabit }: HabitsViewProps) {
  const { t } = useTranslation()
  const hasHabits = habits.length > 0
  const hasHabitPane = usePaneLayout().isSplit && hasHabits
  const items = createHabitListItems(habits, agenda)
  const emptyState = <NoHabitsState onCreateHabit={onCreateHabit} />
  if (items.length === 0) return emptyState

  const hasEnabledSchedule =
    agenda.upcoming.length > 0 ||
    habits.some(habit => habit.schedules.some(({ enabled }) => enabled))
  const header = (
    <>
      {hasHabitPane && <SectionHeader title={t("common.today")} className="mx-4" />}
      <View className="gap-2 px-4">
        {hasEnabledSchedule && <NotificationPermissionBanner />}
        {hasHabits && <TodayProgress habits={habits} />}
      </View>
      {!hasHabits && emptyState}
    </>
  )

  return hasHabitPane ? (
    <Panes
      startPane={<HabitList header={header} items={items.filter(item => item.type !== "habit")} />}
      endPane={<HabitList items={items.filter(item => item.type === "habit")} />}
    />
  ) : (
    <View className="w-full max-w-readable flex-1 self-center">
      <HabitList header={header} items={items} />
    </View>
  )
}
