import { useTranslation } from "react-i18next"

import { Badge } from "@/components/ui/Badge"
import { ListGroup } from "@/components/ui/ListGroup"
import { ListRow } from "@/components/ui/ListRow"
import { SectionHeader } from "@/components/ui/SectionHeader"
import {
  useChangeNotificationPermission,
  useNotificationPermissions,
  useRequestExactAlarmPermission,
} from "@/lib/notifications/permissionQueries"
import type { NotificationPermissions } from "@/lib/services/reminderServices"

const HUES_BY_STATUS = { granted: "green", denied: "red", undetermined: "brand" } as const

interface PermissionRowProps {
  title: string
  hint?: string
  status: NotificationPermissions["notifications"]
  onPress?: () => void
}

function PermissionRow({ title, hint, status, onPress }: PermissionRowProps) {
  const { t } = useTranslation()
  const statusLabel = t(`reminders.permission.statuses.${status}`)
  return (
    <ListRow
      title={title}
      subtitle={hint}
      aria-label={[title, hint, statusLabel].filter(Boolean).join(", ")}
      trailing={<Badge label={statusLabel} hue={HUES_BY_STATUS[status]} />}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  )
}

export function NotificationSettings() {
  const { t } = useTranslation()
  const permissions = useNotificationPermissions().data
  const changeNotificationPermission = useChangeNotificationPermission()
  const requestExactAlarmPermission = useRequestExactAlarmPermission()
  if (!permissions) return null

  const isInexact = permissions.exactAlarms === "denied"
  return (
    <>
      <SectionHeader title={t("reminders.title")} />
      <ListGroup>
        <PermissionRow
          title={t("reminders.permission.notifications")}
          status={permissions.notifications}
          onPress={changeNotificationPermission}
        />
        {permissions.exactAlarms && (
          <PermissionRow
            title={t("reminders.permission.exactAlarms")}
            hint={isInexact ? t("reminders.permission.exactAlarmsHint") : undefined}
            status={permissions.exactAlarms}
            onPress={isInexact ? requestExactAlarmPermission : undefined}
          />
        )}
      </ListGroup>
    </>
  )
}
