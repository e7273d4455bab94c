import type { UseQueryResult } from "@tanstack/react-query"

import { useDatabaseMutation, type Mutation } from "@/lib/database/useDatabaseMutation"
import { useDatabaseQuery } from "@/lib/database/useDatabaseQuery"
import type { IsoDate } from "@/lib/dates/isoDate"
import { useCurrentMinute } from "@/lib/dates/useCurrentMinute"
import type { MemoFilter } from "@/lib/filter/memoFilter"

import {
  listDayReminders,
  getReminderAgenda,
  type ReminderAgenda,
  type ReminderOccurrence,
} from "./reminderRepository"
import type { Schedule } from "./schedule"
import {
  deleteSchedule,
  listSchedules,
  saveSchedule,
  setScheduleEnabled,
  type SaveScheduleInput,
  type ScheduleReference,
} from "./scheduleRepository"

export function useSchedules(memoKey: number): UseQueryResult<Schedule[]> {
  return useDatabaseQuery(["schedules", memoKey], database => listSchedules(database, memoKey))
}

export function useReminderAgenda(): UseQueryResult<ReminderAgenda> {
  const now = useCurrentMinute()
  return useDatabaseQuery(["reminderAgenda", now], database => getReminderAgenda(database, now), {
    keepsPreviousData: true,
  })
}

export function useDayReminders(
  date: IsoDate,
  filter: MemoFilter,
): UseQueryResult<ReminderOccurrence[]> {
  return useDatabaseQuery(["dayReminders", date, filter], database =>
    listDayReminders(database, date, filter),
  )
}

export function useSaveSchedule(): Mutation<SaveScheduleInput> {
  return useDatabaseMutation(saveSchedule, { hasInlineError: true })
}

export function useSetScheduleEnabled(): Mutation<ScheduleReference & { enabled: boolean }> {
  return useDatabaseMutation(setScheduleEnabled)
}

export function useDeleteSchedule(): Mutation<ScheduleReference> {
  return useDatabaseMutation(deleteSchedule)
}
