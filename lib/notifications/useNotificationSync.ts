import { atom, useSetAtom } from "jotai"
import { useEffect, useEffectEvent, useState } from "react"
import { useTranslation } from "react-i18next"

import { useDatabase } from "@/lib/database/databaseContext"
import { useCurrentMinute } from "@/lib/dates/useCurrentMinute"
import { logError } from "@/lib/errors/logError"
import { useAppStateChange } from "@/lib/react/useAppStateChange"
import { useServices } from "@/lib/services/servicesContext"

import { createNotificationSync, type SchedulingProblems } from "./notificationSync"
import { useNotificationPermissions } from "./permissionQueries"

export const schedulingProblemsAtom = atom<SchedulingProblems>({})

/** Keeps the pending notifications current for as long as the app runs. Mount it once. */
export function useNotificationSync(): void {
  const { t } = useTranslation()
  const database = useDatabase()
  const { scheduler } = useServices()
  const { data: permissions, refetch: refetchPermissions } = useNotificationPermissions()
  const currentMinute = useCurrentMinute()
  const setProblems = useSetAtom(schedulingProblemsAtom)
  const [syncNotifications] = useState(() => createNotificationSync(database, scheduler))

  function requestSync(): void {
    if (permissions) syncNotifications({ t, permissions }).then(setProblems, logError)
  }
  const handleInputChange = useEffectEvent(requestSync)

  useEffect(() => handleInputChange(), [t, permissions, currentMinute])
  useEffect(() => database.addCommitListener(() => handleInputChange()), [database])
  useAppStateChange(status => {
    if (status !== "active") return
    void refetchPermissions()
    requestSync()
  })
}
