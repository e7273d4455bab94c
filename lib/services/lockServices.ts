/** `noPasscode` means that the phone has no screen lock, so it cannot identify anyone. */
export type AuthenticationResult = "success" | "cancelled" | "failed" | "noPasscode"

export interface Authenticator {
  hasPasscode: () => Promise<boolean>
  /** Asks for a face or fingerprint, with the phone's passcode as the fallback. */
  authenticateUser: (labels: {
    promptMessage: string
    cancelLabel: string
  }) => Promise<AuthenticationResult>
}

export interface AppSwitcher {
  /** Sets whether the system conceals the app's snapshot in the app switcher. */
  setSnapshotHidden: (isHidden: boolean) => Promise<void>
}

export interface LockServices {
  appSwitcher: AppSwitcher
  authenticator: Authenticator
}
