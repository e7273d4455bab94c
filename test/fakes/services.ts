import { createFakeCoreServices } from "./coreServices"

export function createFakeServices() {
  return createFakeCoreServices()
}

export type FakeServices = ReturnType<typeof createFakeServices>
