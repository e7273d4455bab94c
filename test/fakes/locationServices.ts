import type { CoreServices } from "@/lib/services/coreServices"
import type { FileServices } from "@/lib/services/fileServices"
import type { LocationServices } from "@/lib/services/locationServices"

export function createFakeLocationServices(_baseServices: CoreServices & FileServices) {
  return {} satisfies LocationServices
}
