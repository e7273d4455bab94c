import LocateOff from "lucide-react-native/icons/locate-off"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/ui/Banner"
import { Card } from "@/components/ui/Card"
import { Spinner } from "@/components/ui/Spinner"
import { Text } from "@/components/ui/Text"
import { useAnnouncement } from "@/components/ui/useAnnouncement"
import { getErrorMessage } from "@/lib/errors/errorMessage"
import { logError } from "@/lib/errors/logError"
import { ValidationError } from "@/lib/errors/validationError"
import type { PositionRequest } from "@/lib/location/locationQueries"
import { useServices } from "@/lib/services/servicesContext"

/** Shows that the phone is looking for its position, or why it found none. */
export function PositionStatus({ request: { isPending, error } }: { request: PositionRequest }) {
  const { t } = useTranslation()
  const { systemUi } = useServices()
  useAnnouncement(isPending ? t("location.locating") : null)

  if (isPending) {
    return (
      <Card className="min-h-11 flex-row items-center gap-3 rounded-control px-3.5 py-2">
        <Spinner />
        <Text variant="label" weight="semibold" className="flex-1">
          {t("location.locating")}
        </Text>
      </Card>
    )
  }
  if (!error) return null

  const isDenied = error instanceof ValidationError && error.code === "locationPermissionDenied"
  const settingsAction = {
    label: t("common.openSettings"),
    onPress: () => void systemUi.openAppSettings().catch(logError),
  }
  return (
    <Banner
      icon={LocateOff}
      message={getErrorMessage(error, t)}
      action={isDenied ? settingsAction : undefined}
    />
  )
}
