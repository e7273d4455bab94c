import { useQuery } from "@tanstack/react-query"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Banner } from "@/components/ui/Banner"
import { ListGroup } from "@/components/ui/ListGroup"
import { SectionHeader } from "@/components/ui/SectionHeader"
import { SwitchRow } from "@/components/ui/SwitchRow"
import { useShowToast } from "@/components/ui/Toast"
import { useAppStateChange } from "@/lib/react/useAppStateChange"
import { useServices } from "@/lib/services/servicesContext"
import { useSettings, useUpdateSettings } from "@/lib/settings/settingsQueries"

import { useAuthenticateUser } from "./useAuthenticateUser"

function useIsPasscodeMissing(): boolean {
  const { authenticator } = useServices()
  const query = useQuery({
    queryKey: ["hasPasscode"],
    queryFn: () => authenticator.hasPasscode(),
    staleTime: 0,
  })
  useAppStateChange(status => {
    if (status === "active") void query.refetch()
  })
  return query.data === false
}

export function LockSettings() {
  const { t } = useTranslation()
  const { isLockEnabled } = useSettings()
  const updateSettings = useUpdateSettings()
  const authenticateUser = useAuthenticateUser()
  const showToast = useShowToast()
  const isPasscodeMissing = useIsPasscodeMissing()
  const [isAuthenticating, setIsAuthenticating] = useState(false)

  async function setLockEnabled(isEnabled: boolean): Promise<void> {
    if (isAuthenticating) return
    setIsAuthenticating(true)
    const result = await authenticateUser(isEnabled ? "enable" : "disable")
    setIsAuthenticating(false)
    if (result === "cancelled") return
    if (result === "failed") {
      showToast({ message: t("errors.authenticationFailed") })
    } else if (result === "noPasscode" && isEnabled) {
      showToast({ message: t("errors.passcodeNotSet") })
    } else {
      updateSettings.mutate({ isLockEnabled: isEnabled })
    }
  }

  return (
    <>
      <SectionHeader title={t("lock.sectionTitle")} />
      <View className="gap-2">
        <ListGroup>
          <SwitchRow
            title={t("lock.title")}
            subtitle={t(isLockEnabled ? "lock.enabledDescription" : "lock.description")}
            isOn={isLockEnabled}
            onChange={isEnabled => void setLockEnabled(isEnabled)}
          />
        </ListGroup>
        {isLockEnabled && isPasscodeMissing && (
          <Banner icon={TriangleAlert} message={t("lock.paused")} />
        )}
      </View>
    </>
  )
}
