import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/ui/Button"
import { ListGroup } from "@/components/ui/ListGroup"
import { QueryErrorBanner } from "@/components/ui/QueryErrorBanner"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { getMinuteOfDay, type IsoDate } from "@/lib/dates/isoDate"
import { useDeferredMemoFilter } from "@/lib/filter/useDeferredMemoFilter"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { useDayReminders } from "@/lib/schedules/scheduleQueries"

import { ReminderRow } from "./ReminderRow"

/** The rows are not virtualized, so a crowded day shows the rest on request. */
const INITIAL_ROW_COUNT = 12

/** The reminders of `date` under the shared filter. Renders nothing when there are none. */
export function DayReminders({ date }: { date: IsoDate }) {
  const { t } = useTranslation()
  const { formatTime } = useFormatter()
  const query = useDayReminders(date, useDeferredMemoFilter())
  const occurrences = query.data ?? []
  const [expandedDate, setExpandedDate] = useState<IsoDate | null>(null)
  if (occurrences.length === 0 && !query.error) return null

  const rowCount = expandedDate === date ? occurrences.length : INITIAL_ROW_COUNT
  return (
    <View className="px-4">
      <SectionHeader title={t("reminders.title")} />
      <QueryErrorBanner query={query} className="mb-2" />
      <ListGroup hasIconRows>
        {occurrences.slice(0, rowCount).map(({ reminder, time }) => (
          <ReminderRow
            key={reminder.scheduleId}
            reminder={reminder}
            timeLabel={formatTime(getMinuteOfDay(new Date(time)))}
          />
        ))}
        {occurrences.length > rowCount && (
          <Button
            isCompact
            variant="plain"
            label={t("reminders.showAll", { count: occurrences.length })}
            onPress={() => setExpandedDate(date)}
          />
        )}
      </ListGroup>
    </View>
  )
}
