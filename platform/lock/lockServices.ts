import type { LockServices } from "@/lib/services/lockServices"

import { appSwitcher } from "./appSwitcher"
import { authenticator } from "./authenticator"

export function createLockServices(): LockServices {
  return { appSwitcher, authenticator }
}
