import { FlashList } from "@shopify/flash-list"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { NotificationPermissionBanner } from "@/components/schedules/NotificationPermissionBanner"
import { ReminderRow } from "@/components/schedules/ReminderRow"
import { SchedulingProblem } from "@/components/schedules/SchedulingProblem"
import { useScheduleFormatter } from "@/components/schedules/useScheduleFormatter"
import { GroupedListItem } from "@/components/ui/GroupedListItem"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { createHabitListItems, type HabitListItem } from "@/lib/habits/habitList"
import type { HabitSummary } from "@/lib/habits/habitRepository"
import type { ReminderAgenda } from "@/lib/schedules/reminderRepository"

import { HabitCard } from "./HabitCard"
import { NoHabitsState } from "./NoHabitsState"
import { TodayProgress } from "./TodayProgress"

function HabitListRow({ item }: { item: HabitListItem }) {
  const { t } = useTranslation()
  const { formatFireTime } = useScheduleFormatter()

  if (item.type === "habit") {
    return (
      <View className={item.isFirstInGroup ? "px-4" : "px-4 pt-2"}>
        {item.isFirstInGroup && <SectionHeader title={t(`habits.groups.${item.status}`)} />}
        <HabitCard habit={item.habit} />
      </View>
    )
  }
  const { reminder, time } = item.occurrence
  return (
    <GroupedListItem
      isFirstInGroup={item.isFirstInGroup}
      isLastInGroup={item.isLastInGroup}
      header={<SectionHeader title={t(`reminders.groups.${item.group}`)} />}
    >
      <ReminderRow reminder={reminder} timeLabel={formatFireTime(time)} />
      <SchedulingProblem scheduleIds={[reminder.scheduleId]} />
    </GroupedListItem>
  )
}

interface HabitListProps {
  habits: HabitSummary[]
  agenda: ReminderAgenda
  onCreateHabit: () => void
}

export function HabitList({ habits, agenda, onCreateHabit }: HabitListProps) {
  const items = createHabitListItems(habits, agenda)
  const emptyState = <NoHabitsState onCreateHabit={onCreateHabit} />
  if (items.length === 0) return emptyState

  const hasEnabledSchedule =
    agenda.upcoming.length > 0 ||
    habits.some(habit => habit.schedules.some(({ enabled }) => enabled))
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      // By default FlashList would scroll along with a habit that moves to another group.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: 16 }}
      ListHeaderComponent={
        <>
          <View className="gap-2 px-4">
            {hasEnabledSchedule && <NotificationPermissionBanner />}
            {habits.length > 0 && <TodayProgress habits={habits} />}
          </View>
          {habits.length === 0 && emptyState}
        </>
      }
      renderItem={({ item }) => <HabitListRow item={item} />}
    />
  )
}
