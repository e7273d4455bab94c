import { vi } from "vitest"

import type { CoreServices } from "@/lib/services/coreServices"
import type { FileServices } from "@/lib/services/fileServices"
import type { AppSwitcher, Authenticator, LockServices } from "@/lib/services/lockServices"

export function createFakeLockServices(_baseServices: CoreServices & FileServices) {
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
