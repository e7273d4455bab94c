import Plus from "lucide-react-native/icons/plus"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { HabitHistorySection } from "@/components/habits/HabitHistorySection"
import { HabitSection } from "@/components/habits/HabitSection"
import { TEMPLATE_APPEARANCES } from "@/components/templates/templateAppearance"
import { IconTile } from "@/components/ui/IconTile"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { QueryErrorBanner } from "@/components/ui/QueryErrorBanner"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { Sheet } from "@/components/ui/Sheet"
import { parseEpochDay } from "@/lib/dates/epochDay"
import { useCurrentDate } from "@/lib/dates/todayContext"
import { useHabitHistory } from "@/lib/habits/habitQueries"
import type { Memo } from "@/lib/memos/memoRepository"
import { useRequestNotificationPermission } from "@/lib/notifications/permissionQueries"
import type { Schedule } from "@/lib/schedules/schedule"
import { useSchedules } from "@/lib/schedules/scheduleQueries"

import { NotificationPermissionBanner } from "./NotificationPermissionBanner"
import { ScheduleForm } from "./ScheduleForm"
import { ScheduleRow } from "./ScheduleRow"

interface SchedulesSectionProps {
  memo: Memo
  isAdding: boolean
  onChangeAdding: (isAdding: boolean) => void
}

export function SchedulesSection({ memo, isAdding, onChangeAdding }: SchedulesSectionProps) {
  const { t } = useTranslation()
  const today = useCurrentDate()
  const schedulesQuery = useSchedules(memo.key)
  const historyQuery = useHabitHistory(memo)
  const requestPermission = useRequestNotificationPermission()
  const [editedSchedule, setEditedSchedule] = useState<Schedule | null>(null)

  // A Cycle memo comes with a schedule, so creating one is a first use of notifications.
  const isNewHabit = memo.template === "cycle" && memo.isProvisional
  useEffect(() => {
    if (isNewHabit) requestPermission()
  }, [isNewHabit, requestPermission])

  const schedules = schedulesQuery.data
  const history = historyQuery.data
  if (!schedules || history === undefined) {
    return (
      <QueryErrorBanner query={schedules ? historyQuery : schedulesQuery} className="mx-4 mt-4" />
    )
  }
  const { hue } = TEMPLATE_APPEARANCES[memo.template]
  const isDoneToday = history?.doneDays.includes(parseEpochDay(today)) ?? false

  function closeSheet(): void {
    setEditedSchedule(null)
    onChangeAdding(false)
  }

  return (
    <View className="px-4">
      {history && <HabitSection memo={memo} history={history} isDoneToday={isDoneToday} />}
      {(schedules.length > 0 || history) && (
        <>
          <SectionHeader title={t("reminders.title")} />
          <View className="gap-2">
            {schedules.some(schedule => schedule.enabled) && <NotificationPermissionBanner />}
            <ListGroup hasIconRows>
              {schedules.map(schedule => (
                <ScheduleRow
                  key={schedule.id}
                  schedule={schedule}
                  hue={hue}
                  isDoneToday={isDoneToday}
                  onPress={() => setEditedSchedule(schedule)}
                />
              ))}
              <ListRow
                title={t(schedules.length > 0 ? "reminders.addAnother" : "reminders.addFirst")}
                leading={<IconTile isRound icon={Plus} hue={hue} />}
                onPress={() => onChangeAdding(true)}
              />
            </ListGroup>
          </View>
        </>
      )}
      {history && <HabitHistorySection memo={memo} history={history} />}
      <Sheet isOpen={isAdding || editedSchedule !== null} onClose={closeSheet}>
        <ScheduleForm
          memo={memo}
          schedule={editedSchedule}
          isDoneToday={isDoneToday}
          onDone={closeSheet}
        />
      </Sheet>
    </View>
  )
}
