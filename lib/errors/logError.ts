import { getRootCause } from "./errorMessage"

/** Records a failure that needs nothing from the user, such as a cleanup that runs again later. */
export function logError(error: unknown): void {
  console.warn(getRootCause(error))
}
