import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "@/components/ui/Card"
import { ListGroup } from "@/components/ui/ListGroup"
import { Text } from "@/components/ui/Text"
import { useIsShortWindow } from "@/components/ui/useIsShortWindow"
import { getMinuteOfDay, toIsoDate, toLocalDate } from "@/lib/dates/isoDate"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { createDayRule, isClampedInShortMonths } from "@/lib/schedules/recurrence"
import { changeRepeat, toWallClockFields, type ScheduleFields } from "@/lib/schedules/schedule"

import { DatePickerRow } from "./DatePickerRow"
import { RepeatPicker } from "./RepeatPicker"
import { useScheduleFormatter } from "./useScheduleFormatter"
import { WeekdayPicker } from "./WeekdayPicker"

interface ScheduleFieldGroupProps {
  fields: ScheduleFields
  now: number
  isInPast: boolean
  onChange: (fields: ScheduleFields) => void
}

/** One group of two rows, or two groups side by side in a short window. */
function RowPair({ children }: { children: [ReactNode, ReactNode] }) {
  if (!useIsShortWindow()) return <ListGroup>{children}</ListGroup>
  return (
    <View className="flex-row gap-3">
      <Card className="flex-1">{children[0]}</Card>
      <Card className="flex-1">{children[1]}</Card>
    </View>
  )
}

function MonthlyHint({ fields }: { fields: ScheduleFields }) {
  const { t } = useTranslation()
  const rule = createDayRule(fields)
  const key = isClampedInShortMonths(rule) ? "reminders.shortMonthHint" : "reminders.monthlyHint"
  return (
    <Text variant="label" color="secondary" className="px-1">
      {t(key, { day: rule.dayOfMonth })}
    </Text>
  )
}

export function ScheduleFieldGroup({ fields, now, isInPast, onChange }: ScheduleFieldGroupProps) {
  const { t } = useTranslation()
  const { formatRelativeDate, formatTime } = useFormatter()
  const { formatFireTime } = useScheduleFormatter()
  const start = toLocalDate(fields.startDate, fields.minuteOfDay)

  return (
    <>
      <RepeatPicker
        repeat={fields.repeat}
        onChange={repeat => onChange(changeRepeat(fields, repeat, now))}
      />
      {fields.repeat === "weekly" && (
        <WeekdayPicker
          weekdays={fields.weekdays ?? []}
          onChange={weekdays => onChange({ ...fields, weekdays })}
        />
      )}
      {fields.repeat === "none" ? (
        <ListGroup>
          <DatePickerRow
            title={t("reminders.fields.when")}
            label={formatFireTime(start.getTime())}
            mode="datetime"
            value={start}
            hasError={isInPast}
            onPick={date => onChange({ ...fields, ...toWallClockFields(date) })}
          />
        </ListGroup>
      ) : (
        <RowPair>
          <DatePickerRow
            title={t("reminders.fields.time")}
            label={formatTime(fields.minuteOfDay)}
            mode="time"
            value={start}
            onPick={date => onChange({ ...fields, minuteOfDay: getMinuteOfDay(date) })}
          />
          <DatePickerRow
            title={t("reminders.fields.startDate")}
            label={formatRelativeDate(fields.startDate)}
            mode="date"
            value={start}
            onPick={date => onChange({ ...fields, startDate: toIsoDate(date) })}
          />
        </RowPair>
      )}
      {fields.repeat === "monthly" && <MonthlyHint fields={fields} />}
    </>
  )
}
