import { useEffect, useEffectEvent, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { AppState, Keyboard } from "react-native"

import { useShowToast } from "@/components/ui/Toast"
import { logError } from "@/lib/errors/logError"
import { shouldLockAfter, type BackgroundPeriod } from "@/lib/lock/lockPolicy"
import { useAppStateChange } from "@/lib/react/useAppStateChange"
import type { AuthenticationResult } from "@/lib/services/lockServices"
import { useServices } from "@/lib/services/servicesContext"
import { useSettings } from "@/lib/settings/settingsQueries"

import { useAuthenticateUser } from "./useAuthenticateUser"

export interface AppLock {
  isLocked: boolean
  /** True while locked, and also while the app switcher can show the app. */
  isContentHidden: boolean
  hasUnlockFailed: boolean
  requestUnlock: () => Promise<void>
}

function useHiddenSnapshot(isHidden: boolean): void {
  const { appSwitcher } = useServices()
  useEffect(() => {
    if (!isHidden) return
    appSwitcher.setSnapshotHidden(true).catch(logError)
    return () => void appSwitcher.setSnapshotHidden(false).catch(logError)
  }, [appSwitcher, isHidden])
}

export function useAppLock(isSystemScreenOpen: () => boolean): AppLock {
  const { t } = useTranslation()
  const { clock } = useServices()
  const { isLockEnabled } = useSettings()
  const authenticateUser = useAuthenticateUser()
  const showToast = useShowToast()
  const [isLocked, setIsLocked] = useState(isLockEnabled)
  const [isAppActive, setIsAppActive] = useState(true)
  const [hasUnlockFailed, setHasUnlockFailed] = useState(false)
  const backgroundPeriodRef = useRef<BackgroundPeriod | null>(null)
  useHiddenSnapshot(isLockEnabled)

  function applyUnlockResult(result: AuthenticationResult): void {
    setHasUnlockFailed(result === "failed")
    // Removing a passcode requires that passcode, so only its owner can get `noPasscode`.
    if (result === "success" || result === "noPasscode") setIsLocked(false)
    if (result === "noPasscode") showToast({ message: t("lock.paused") })
  }

  function requestUnlock(): Promise<void> {
    return authenticateUser("unlock").then(applyUnlockResult)
  }

  function startBackgroundPeriod(): void {
    if (backgroundPeriodRef.current) return
    backgroundPeriodRef.current = {
      startTime: clock.getCurrentTime(),
      hasSystemScreen: isSystemScreenOpen(),
    }
  }

  function endBackgroundPeriod(): void {
    const period = backgroundPeriodRef.current
    backgroundPeriodRef.current = null
    if (!isLockEnabled || !period || !shouldLockAfter(period, clock.getCurrentTime())) return
    Keyboard.dismiss()
    setIsLocked(true)
    void requestUnlock()
  }

  useAppStateChange(status => {
    setIsAppActive(status === "active")
    if (status === "background") startBackgroundPeriod()
    if (status === "active") endBackgroundPeriod()
  })

  const handleLaunch = useEffectEvent(() => {
    if (!isLocked) return
    // The system shows no prompt for an app that it launched in the background.
    if (AppState.currentState === "background") startBackgroundPeriod()
    else void requestUnlock()
  })
  useEffect(() => handleLaunch(), [])

  const isContentHidden = isLocked || (isLockEnabled && !isAppActive)
  return { isLocked, isContentHidden, hasUnlockFailed, requestUnlock }
}
