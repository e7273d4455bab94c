import { useTranslation } from "react-i18next"

import { ListGroup } from "@/components/ui/ListGroup"
import { SegmentedControl } from "@/components/ui/SegmentedControl"
import { Text } from "@/components/ui/Text"
import { REPEATS } from "@/lib/database/schema"
import { getMinuteOfDay, toIsoDate, toLocalDate } from "@/lib/dates/isoDate"
import { useFormatter } from "@/lib/i18n/formatterContext"
import { createDayRule, isClampedInShortMonths } from "@/lib/schedules/recurrence"
import { changeRepeat, toWallClockFields, type ScheduleFields } from "@/lib/schedules/schedule"

import { DatePickerRow } from "./DatePickerRow"
import { useScheduleFormatter } from "./useScheduleFormatter"
import { WeekdayPicker } from "./WeekdayPicker"

interface ScheduleFieldGroupProps {
  fields: ScheduleFields
  now: number
  isInPast: boolean
  onChange: (fields: ScheduleFields) => void
}

export function ScheduleFieldGroup({ fields, now, isInPast, onChange }: ScheduleFieldGroupProps) {
  const { t } = useTranslation()
  const { formatRelativeDate, formatTime } = useFormatter()
  const { formatFireTime } = useScheduleFormatter()
  const start = toLocalDate(fields.startDate, fields.minuteOfDay)

  return (
    <>
      <SegmentedControl
        label={t("reminders.fields.repeat")}
        segments={REPEATS.map(value => ({ value, label: t(`reminders.repeats.${value}`) }))}
        value={fields.repeat}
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
        <ListGroup>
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
        </ListGroup>
      )}
      {fields.repeat === "monthly" && <MonthlyHint fields={fields} />}
    </>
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
