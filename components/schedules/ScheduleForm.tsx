import { useState } from "react"
import { useTranslation } from "react-i18next"

import { TipsButton } from "@/components/tips/TipsButton"
import { Button } from "@/components/ui/Button"
import { DeleteButton } from "@/components/ui/DeleteButton"
import { FieldError } from "@/components/ui/FieldError"
import { SheetBody } from "@/components/ui/SheetBody"
import { Text } from "@/components/ui/Text"
import { useShowToast } from "@/components/ui/Toast"
import { useCurrentMinute } from "@/lib/dates/useCurrentMinute"
import { getErrorMessage } from "@/lib/errors/errorMessage"
import type { Memo } from "@/lib/memos/memoRepository"
import {
  useNotificationPermissions,
  useRequestNotificationPermission,
} from "@/lib/notifications/permissionQueries"
import {
  areScheduleFieldsEqual,
  createInitialScheduleFields,
  findNextFireTime,
  findScheduleError,
  getStartTime,
  toScheduleFields,
  type Schedule,
  type ScheduleFields,
} from "@/lib/schedules/schedule"
import { useDeleteSchedule, useSaveSchedule } from "@/lib/schedules/scheduleQueries"

import { NotificationPermissionBanner } from "./NotificationPermissionBanner"
import { ScheduleFieldGroup } from "./ScheduleFieldGroup"
import { useScheduleFormatter } from "./useScheduleFormatter"

interface ScheduleFormProps {
  memo: Pick<Memo, "key" | "template">
  /** The schedule to edit, or null to add one. */
  schedule: Schedule | null
  isDoneToday: boolean
  onDone: () => void
}

/** The body of the reminder sheet. */
export function ScheduleForm({ memo, schedule, isDoneToday, onDone }: ScheduleFormProps) {
  const { t } = useTranslation()
  const { formatFireTime, formatSchedule } = useScheduleFormatter()
  const now = useCurrentMinute()
  const saveSchedule = useSaveSchedule()
  const deleteSchedule = useDeleteSchedule()
  const permissions = useNotificationPermissions().data
  const requestPermission = useRequestNotificationPermission()
  const showToast = useShowToast()
  const [initialFields] = useState(() =>
    schedule
      ? toScheduleFields(schedule)
      : createInitialScheduleFields(memo.template === "cycle" ? "daily" : "none", now),
  )
  const [fields, setFields] = useState(initialFields)

  const isDirty = !areScheduleFieldsEqual(fields, initialFields)
  const fieldError = isDirty ? findScheduleError(fields, now) : null
  const error = fieldError ?? saveSchedule.error
  const timing = { ...fields, fireAt: getStartTime(fields) }
  const nextTime = findNextFireTime(timing, now, isDoneToday)
  const willNotify = isDirty || schedule?.enabled !== false

  function changeFields(changedFields: ScheduleFields): void {
    setFields(changedFields)
    saveSchedule.reset()
  }

  function handleSaved(): void {
    onDone()
    if (schedule && !isDirty) return
    // On a long memo, the new row is out of view.
    showToast({ message: t("reminders.saved", { schedule: formatSchedule(timing) }) })
    requestPermission()
  }

  return (
    <SheetBody
      title={t("reminders.reminder")}
      titleAction={
        <>
          {schedule && (
            <DeleteButton
              label={t("reminders.deleteReminder")}
              confirmation={{
                title: t("reminders.deleteTitle"),
                message: t("reminders.deleteMessage"),
              }}
              onConfirm={() => deleteSchedule.mutate(schedule, { onSuccess: onDone })}
            />
          )}
          <TipsButton screenId="reminder" />
        </>
      }
      hasUnsavedInput={isDirty}
      footer={
        <>
          <FieldError message={error && getErrorMessage(error, t)} />
          {!error && willNotify && nextTime !== null && fields.repeat !== "none" && (
            <Text variant="label" color="secondary" className="px-1">
              {t("reminders.next", { time: formatFireTime(nextTime) })}
            </Text>
          )}
          <Button
            label={t(schedule ? "common.save" : "reminders.setReminder")}
            disabled={saveSchedule.isPending}
            onPress={() =>
              saveSchedule.mutate(
                { memoKey: memo.key, scheduleId: schedule?.id, fields },
                { onSuccess: handleSaved },
              )
            }
          />
        </>
      }
    >
      {permissions?.notifications !== "undetermined" && <NotificationPermissionBanner />}
      <ScheduleFieldGroup
        fields={fields}
        now={now}
        isInPast={fieldError?.code === "scheduleInPast"}
        onChange={changeFields}
      />
    </SheetBody>
  )
}
