import type { Services } from "@/lib/services/services"

import { createCoreServices } from "./core/coreServices"

export function createDeviceServices(): Services {
  return createCoreServices()
}
