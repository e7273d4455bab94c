import type { CoreServices } from "@/lib/services/coreServices"
import type { FileServices } from "@/lib/services/fileServices"
import type { LockServices } from "@/lib/services/lockServices"

export function createFakeLockServices(_baseServices: CoreServices & FileServices) {
  return {} satisfies LockServices
}
