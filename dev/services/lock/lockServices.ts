import type { CoreServices } from "@/lib/services/coreServices"
import type { FileServices } from "@/lib/services/fileServices"
import type { LockServices } from "@/lib/services/lockServices"

export function createLockServices(_baseServices: CoreServices & FileServices): LockServices {
  return {}
}
