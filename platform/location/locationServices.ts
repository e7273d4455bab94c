import type { LocationServices } from "@/lib/services/locationServices"

export function createLocationServices(): LocationServices {
  return {}
}
