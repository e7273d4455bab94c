import type { Services } from "@/lib/services/services"

import { createCoreServices } from "./core/coreServices"

/** Each `storageName` has browser storage of its own. */
export function createPreviewServices(storageName: string): Services {
  return createCoreServices(storageName)
}
