import { useScrollToTop } from "@react-navigation/native"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { useRef, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ReminderRow } from "@/components/schedules/ReminderRow"
import { SchedulingProblem } from "@/components/schedules/SchedulingProblem"
import { useScheduleFormatter } from "@/components/schedules/useScheduleFormatter"
import { GroupedListItem } from "@/components/ui/GroupedListItem"
import { SectionHeader } from "@/components/ui/SectionHeader"
import type { HabitListItem } from "@/lib/habits/habitList"

import { HabitCard } from "./HabitCard"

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
  items: HabitListItem[]
  header?: ReactElement
}

export function HabitList({ items, header }: HabitListProps) {
  const listRef = useRef<FlashListRef<HabitListItem>>(null)
  useScrollToTop(listRef)
  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      // By default FlashList would scroll along with a habit that moves to another group.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: 16 }}
      ListHeaderComponent={header}
      renderItem={({ item }) => <HabitListRow item={item} />}
    />
  )
}
