import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
  type LocalAuthenticationError,
} from "expo-local-authentication"

import type { Authenticator } from "@/lib/services/lockServices"

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  "user_cancel",
  "system_cancel",
  "app_cancel",
]
/** A phone without a screen lock gives the first on iOS, and the second on Android. */
const NO_PASSCODE_ERRORS: LocalAuthenticationError[] = ["passcode_not_set", "not_enrolled"]

async function hasPasscode(): Promise<boolean> {
  // `isEnrolledAsync` counts only biometrics.
  return (await getEnrolledLevelAsync()) !== SecurityLevel.NONE
}

export const authenticator: Authenticator = {
  hasPasscode,
  authenticateUser: async labels => {
    const result = await authenticateAsync({
      ...labels,
      disableDeviceFallback: false,
      requireConfirmation: false,
    })
    if (result.success) return "success"
    if (CANCELLATION_ERRORS.includes(result.error)) return "cancelled"
    // This result unlocks the app, and on iOS `not_enrolled` only means "no biometrics".
    if (NO_PASSCODE_ERRORS.includes(result.error) && !(await hasPasscode())) return "noPasscode"
    return "failed"
  },
}
