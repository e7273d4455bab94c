import type { Coordinates, LocationServices } from "@/lib/services/locationServices"

const PORTLAND: Coordinates = { lat: 45.5202, lng: -122.6742 }
const FIX_DELAY_MS = 600

/** Set `localStorage.locationFault` to preview a failure. */
function hasFault(fault: "serviceOff" | "permissionDenied" | "noFix"): boolean {
  return localStorage.getItem("locationFault") === fault
}

export function createLocationServices(): LocationServices {
  return {
    locator: {
      isServiceEnabled: () => Promise.resolve(!hasFault("serviceOff")),
      requestPermission: () => Promise.resolve(!hasFault("permissionDenied")),
      getCurrentCoordinates: () =>
        new Promise(resolve => {
          if (!hasFault("noFix")) setTimeout(resolve, FIX_DELAY_MS, PORTLAND)
        }),
    },
    NativeMap: null,
  }
}
