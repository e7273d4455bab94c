import { lightFormat } from "date-fns/lightFormat"

import { withAbortSignal } from "@/lib/async/timeout"
import { logError } from "@/lib/errors/logError"
import { ValidationError } from "@/lib/errors/validationError"
import type { PickedDirectory } from "@/lib/services/backupServices"

/** Returns a name such as "Sheaf-backup-2027-04-14-094100.zip", which sorts by age. */
export function createOutputFileName(label: string, time: number, extension: string): string {
  return `Sheaf-${label}-${lightFormat(time, "yyyy-MM-dd-HHmmss")}.${extension}`
}

/** Moves a file into `directory`, and deletes it there unless it reads back identically. */
export async function saveVerifiedFile(
  directory: PickedDirectory,
  sourceUri: string,
  signal: AbortSignal,
): Promise<void> {
  signal.throwIfAborted()
  // A cloud provider can stall, and the user must still be able to cancel.
  const savedFile = await withAbortSignal(directory.saveFile(sourceUri), signal, lateFile =>
    lateFile.deleteFile(),
  )
  if (savedFile.isIdentical && !signal.aborted) return
  await savedFile.deleteFile().catch(logError)
  signal.throwIfAborted()
  throw new ValidationError("copyUnverified", `the saved copy differs from sourceUri ${sourceUri}`)
}
