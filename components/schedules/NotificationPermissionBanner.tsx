import AlarmClock from "lucide-react-native/icons/alarm-clock"
import BellOff from "lucide-react-native/icons/bell-off"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/Banner"
import {
  useChangeNotificationPermission,
  useNotificationPermissions,
  useRequestExactAlarmPermission,
} from "@/lib/notifications/permissionQueries"

/** Says why reminders will not arrive, or not on time. Renders nothing when they will. */
export function NotificationPermissionBanner() {
  const { t } = useTranslation()
  const permissions = useNotificationPermissions().data
  const changeNotificationPermission = useChangeNotificationPermission()
  const requestExactAlarmPermission = useRequestExactAlarmPermission()
  if (!permissions) return null

  if (permissions.notifications !== "granted") {
    const isDenied = permissions.notifications === "denied"
    return (
      <Banner
        icon={BellOff}
        message={t("reminders.permission.notificationsOff")}
        action={{
          label: t(isDenied ? "common.openSettings" : "reminders.permission.allow"),
          onPress: changeNotificationPermission,
        }}
      />
    )
  }
  if (permissions.exactAlarms !== "denied") return null
  return (
    <Banner
      icon={AlarmClock}
      message={t("reminders.permission.exactAlarmsOff")}
      action={{ label: t("reminders.permission.allow"), onPress: requestExactAlarmPermission }}
    />
  )
}
