import { atom, useSetAtom } from "jotai"
import { useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"

import type { Database } from "@/lib/database/database"
import { useDatabase } from "@/lib/database/databaseContext"
import { toIsoDate } from "@/lib/dates/isoDate"
import { useCurrentMinute } from "@/lib/dates/useCurrentMinute"
import { logError } from "@/lib/errors/logError"
import { useAppStateChange } from "@/lib/react/useAppStateChange"
import { parseReminders, readRemindersJson } from "@/lib/schedules/reminderRepository"
import type { DeliveredNotification } from "@/lib/services/reminderServices"
import { useServices } from "@/lib/services/servicesContext"

import { createNotificationSync, type SchedulingProblems } from "./notificationSync"
import { useNotificationPermissions } from "./permissionQueries"

export const schedulingProblemsAtom = atom<SchedulingProblems>({})

/** After a sync that failed as a whole, no schedule is known to be pending. */
async function listSchedulesAsFailed(database: Database): Promise<SchedulingProblems> {
  const now = database.clock.getCurrentTime()
  const json = await readRemindersJson(database, { date: toIsoDate(now), fromTime: now })
  return Object.fromEntries(parseReminders(json).map(({ scheduleId }) => [scheduleId, "failed"]))
}

/**
 * Keeps the pending notifications current for as long as the app runs. Mount it once, and call the
 * returned function with each notification that the user responds to.
 */
export function useNotificationSync(): (notification: DeliveredNotification) => void {
  const { t } = useTranslation()
  const database = useDatabase()
  const { scheduler } = useServices()
  const {
    data: permissions,
    error: permissionsError,
    refetch: refetchPermissions,
  } = useNotificationPermissions()
  const currentMinute = useCurrentMinute()
  const setProblems = useSetAtom(schedulingProblemsAtom)
  const [syncNotifications] = useState(() => createNotificationSync(database, scheduler))
  const [answeredNotification, setAnsweredNotification] = useState<DeliveredNotification>()

  function reportFailure(error: unknown): void {
    logError(error)
    listSchedulesAsFailed(database).then(setProblems, logError)
  }

  function requestSync(): void {
    if (permissions) {
      syncNotifications({ t, permissions, answeredNotification }).then(setProblems, reportFailure)
    } else if (permissionsError) {
      reportFailure(permissionsError)
    }
  }
  const handleInputChange = useEffectEvent(requestSync)

  useEffect(
    () => handleInputChange(),
    [t, permissions, permissionsError, answeredNotification, currentMinute],
  )
  useEffect(() => {
    // Nothing is scheduled until the permissions are known, so a failed read is repeated.
    if (!permissions) void refetchPermissions({ cancelRefetch: false })
  }, [permissions, refetchPermissions, currentMinute])
  useEffect(() => database.addCommitListener(() => handleInputChange()), [database])
  useAppStateChange(status => {
    if (status !== "active") return
    void refetchPermissions()
    requestSync()
  })
  return setAnsweredNotification
}
