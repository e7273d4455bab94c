import { useMutation, useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query"

import type { NotificationPermissions } from "@/lib/services/reminderServices"
import { useServices } from "@/lib/services/servicesContext"

const PERMISSIONS_QUERY_KEY = ["notificationPermissions"]

export function useNotificationPermissions(): UseQueryResult<NotificationPermissions> {
  const { scheduler } = useServices()
  return useQuery({ queryKey: PERMISSIONS_QUERY_KEY, queryFn: () => scheduler.getPermissions() })
}

function usePermissionChange(changePermission: () => Promise<void>): () => void {
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: changePermission,
    onSettled: () => queryClient.invalidateQueries({ queryKey: PERMISSIONS_QUERY_KEY }),
  }).mutate
}

/** Returns a function that shows the system's prompt, unless the user has already answered it. */
export function useRequestNotificationPermission(): () => void {
  const { scheduler } = useServices()
  return usePermissionChange(async () => {
    const { notifications } = await scheduler.getPermissions()
    if (notifications === "undetermined") await scheduler.requestNotificationPermission()
  })
}

/** Returns a function that shows the system's prompt if it can, and its settings otherwise. */
export function useChangeNotificationPermission(): () => void {
  const { scheduler, systemUi } = useServices()
  const canPrompt = useNotificationPermissions().data?.notifications === "undetermined"
  return usePermissionChange(() =>
    canPrompt ? scheduler.requestNotificationPermission() : systemUi.openAppSettings(),
  )
}

export function useRequestExactAlarmPermission(): () => void {
  const { scheduler } = useServices()
  return usePermissionChange(() => scheduler.requestExactAlarmPermission())
}
