import Bell from "lucide-react-native/icons/bell"
import BellOff from "lucide-react-native/icons/bell-off"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { IconTile } from "@/components/ui/IconTile"
import { ListRow } from "@/components/ui/ListRow"
import { Switch } from "@/components/ui/Switch"
import { Touchable } from "@/components/ui/Touchable"
import { useCurrentMinute } from "@/lib/dates/useCurrentMinute"
import { useRequestNotificationPermission } from "@/lib/notifications/permissionQueries"
import { findNextFireTime, type Schedule } from "@/lib/schedules/schedule"
import { useSetScheduleEnabled } from "@/lib/schedules/scheduleQueries"
import type { Hue } from "@/lib/theme/hues"

import { SchedulingProblem } from "./SchedulingProblem"
import { useScheduleFormatter } from "./useScheduleFormatter"

interface ScheduleRowProps {
  schedule: Schedule
  hue: Hue
  isDoneToday: boolean
  onPress: () => void
}

export function ScheduleRow({ schedule, hue, isDoneToday, onPress }: ScheduleRowProps) {
  const { t } = useTranslation()
  const { formatSchedule, formatFireTime } = useScheduleFormatter()
  const setEnabled = useSetScheduleEnabled()
  const requestPermission = useRequestNotificationPermission()
  const nextTime = findNextFireTime(schedule, useCurrentMinute(), isDoneToday)
  const title = formatSchedule(schedule)
  const { id, memoKey, enabled } = schedule

  function describeStatus(): string {
    if (nextTime === null) return t("reminders.finished")
    if (!enabled) return t("reminders.off")
    if (schedule.repeat === "none") return t("reminders.repeats.none")
    return t("reminders.next", { time: formatFireTime(nextTime) })
  }

  function toggleEnabled(): void {
    setEnabled.mutate({ id, memoKey, enabled: !enabled })
    if (!enabled) requestPermission()
  }

  return (
    <>
      <View className="flex-row">
        <View className="flex-1">
          <ListRow
            isEmphasized
            title={title}
            subtitle={describeStatus()}
            leading={
              <IconTile isRound icon={enabled && nextTime !== null ? Bell : BellOff} hue={hue} />
            }
            onPress={onPress}
          />
        </View>
        {nextTime !== null && (
          <Touchable
            role="switch"
            aria-label={title}
            aria-checked={enabled}
            onPress={toggleEnabled}
            className="justify-center pr-3.5"
          >
            <Switch isOn={enabled} />
          </Touchable>
        )}
      </View>
      <SchedulingProblem scheduleIds={[id]} />
    </>
  )
}
