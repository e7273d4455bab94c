import { ValidationError } from "@/lib/errors/validationError"
import type { FileStore } from "@/lib/services/fileServices"

import { BYTES_PER_MEGABYTE } from "./byteCounts"

export async function assertFreeSpace(
  fileStore: FileStore,
  requiredByteCount: number,
): Promise<void> {
  const freeByteCount = await fileStore.getFreeByteCount()
  if (freeByteCount === null || requiredByteCount <= freeByteCount) return
  throw new ValidationError(
    "freeSpaceInsufficient",
    `requiredByteCount ${requiredByteCount} exceeds freeByteCount ${freeByteCount}`,
    { megabytes: Math.ceil((requiredByteCount - freeByteCount) / BYTES_PER_MEGABYTE) },
  )
}
