import type { CoreServices } from "@/lib/services/coreServices"
import type { FileServices } from "@/lib/services/fileServices"
import type { LocationServices } from "@/lib/services/locationServices"

export function createLocationServices(
  _baseServices: CoreServices & FileServices,
): LocationServices {
  return {}
}
