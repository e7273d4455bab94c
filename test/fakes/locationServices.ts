import { vi } from "vitest"

import type { LocationServices, Locator } from "@/lib/services/locationServices"

/** The phone is in Portland. `createServicesWithFakeMap` adds a native map. */
export function createFakeLocationServices() {
  return {
    locator: {
      isServiceEnabled: vi.fn<Locator["isServiceEnabled"]>(async () => true),
      requestPermission: vi.fn<Locator["requestPermission"]>(async () => true),
      getCurrentCoordinates: vi.fn(async () => ({ lat: 45.5202, lng: -122.6742 })),
    },
    NativeMap: null as LocationServices["NativeMap"],
  } satisfies LocationServices
}
