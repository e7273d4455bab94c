import { NavigationContainerRefContext, StackActions } from "@react-navigation/native"
import { useContext, useEffect, useEffectEvent } from "react"
import { useTranslation } from "react-i18next"

import { useMarkHabit } from "@/components/habits/useMarkHabit"
import type { RootStackParams } from "@/components/navigation/routes"
import { useShowToast } from "@/components/ui/Toast"
import { useDatabase } from "@/lib/database/databaseContext"
import { toIsoDate } from "@/lib/dates/isoDate"
import { getErrorMessage } from "@/lib/errors/errorMessage"
import { logError } from "@/lib/errors/logError"
import { useNotificationSync } from "@/lib/notifications/useNotificationSync"
import { getNotifiedMemo } from "@/lib/schedules/reminderRepository"
import type { NotificationResponse } from "@/lib/services/reminderServices"
import { useServices } from "@/lib/services/servicesContext"

/** Keeps the system's notifications current, and acts on the user's responses to them. */
export function ReminderHost() {
  const { t } = useTranslation()
  const database = useDatabase()
  const { scheduler } = useServices()
  const navigation = useContext(NavigationContainerRefContext)
  const markHabit = useMarkHabit()
  const showToast = useShowToast()
  const reportAnsweredNotification = useNotificationSync()

  function openEditor(memoKey: number): void {
    const route = navigation?.getCurrentRoute()
    const isOpen =
      route?.name === "Editor" && (route.params as RootStackParams["Editor"]).memoKey === memoKey
    // Navigating instead would replace the memo of an editor that is already open.
    if (!isOpen) navigation?.dispatch(StackActions.push("Editor", { memoKey }))
  }

  async function applyResponse({ action, notification }: NotificationResponse): Promise<void> {
    const memo = await getNotifiedMemo(database, notification.memoId)
    if (action === "open") openEditor(memo.key)
    else markHabit({ memo, date: toIsoDate(notification.deliveredAt), isDone: true })
  }

  const handleResponse = useEffectEvent((response: NotificationResponse) => {
    reportAnsweredNotification(response.notification)
    // Android leaves a notification on screen after its button is pressed.
    scheduler.dismissNotification(response.notification.id).catch(logError)
    applyResponse(response).catch((error: unknown) =>
      showToast({ message: getErrorMessage(error, t) }),
    )
  })
  useEffect(() => scheduler.addResponseListener(response => handleResponse(response)), [scheduler])

  return null
}
