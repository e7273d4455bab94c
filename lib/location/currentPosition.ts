import { withTimeout } from "@/lib/async/timeout"
import { ValidationError } from "@/lib/errors/validationError"
import type { Coordinates, Locator } from "@/lib/services/locationServices"

const FIX_TIMEOUT_MS = 20_000

function waitForFix(locator: Locator): Promise<Coordinates> {
  return withTimeout(locator.getCurrentCoordinates(), { timeoutMs: FIX_TIMEOUT_MS }).catch(
    (error: unknown) => {
      throw new ValidationError("locationUnavailable", `no location fix: ${String(error)}`)
    },
  )
}

/** Asks for permission if needed. Each way to fail has an error code of its own. */
export async function getCurrentPosition(locator: Locator): Promise<Coordinates> {
  // With the service off, iOS reports the permission as denied, so the service is checked first.
  if (!(await locator.isServiceEnabled())) {
    throw new ValidationError("locationServiceOff", "location services are disabled")
  }
  if (!(await locator.requestPermission())) {
    throw new ValidationError("locationPermissionDenied", "the location permission is denied")
  }
  return waitForFix(locator)
}
