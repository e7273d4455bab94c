import { vi } from "vitest"

import type { AppSwitcher, Authenticator, LockServices } from "@/lib/services/lockServices"

export function createFakeLockServices() {
  return {
    appSwitcher: {
      setSnapshotHidden: vi.fn<AppSwitcher["setSnapshotHidden"]>(async () => undefined),
    },
    authenticator: {
      hasPasscode: vi.fn<Authenticator["hasPasscode"]>(async () => true),
      authenticateUser: vi.fn<Authenticator["authenticateUser"]>(async () => "success"),
    },
  } satisfies LockServices
}
