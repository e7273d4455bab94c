import type { AuthenticationResult, LockServices } from "@/lib/services/lockServices"

const PROMPT_DURATION_MS = 600

/** Set `localStorage.authenticationResult` to preview a result other than success. */
function getAuthenticationResult(): AuthenticationResult {
  return (localStorage.getItem("authenticationResult") ?? "success") as AuthenticationResult
}

export function createLockServices(): LockServices {
  return {
    appSwitcher: { setSnapshotHidden: () => Promise.resolve() },
    authenticator: {
      hasPasscode: () => Promise.resolve(getAuthenticationResult() !== "noPasscode"),
      authenticateUser: () =>
        new Promise(resolve => setTimeout(resolve, PROMPT_DURATION_MS, getAuthenticationResult())),
    },
  }
}
