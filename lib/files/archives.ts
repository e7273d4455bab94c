import { ValidationError, type ErrorCode } from "@/lib/errors/validationError"
import {
  ArchiveError,
  type ArchiveEntry,
  type ArchiveErrorReason,
  type ExtractOptions,
} from "@/lib/services/archiver"
import type { Services } from "@/lib/services/services"

import { sumByteCounts } from "./byteCounts"
import { assertFreeSpace } from "./freeSpace"

type ArchiveServices = Pick<Services, "archiver" | "fileStore">

const ERROR_CODES: Record<ArchiveErrorReason, ErrorCode> = {
  unreadable: "archiveUnreadable",
  unsafePath: "archiveUnsafePath",
  wrongPassword: "archiveWrongPassword",
}

/** An absolute path, or one with a ".." segment. */
const UNSAFE_PATH_PATTERN = /^([a-z]:)?[/\\]|(^|[/\\])\.\.([/\\]|$)/i

function rethrowArchiveError(error: unknown): never {
  throw error instanceof ArchiveError
    ? new ValidationError(ERROR_CODES[error.reason], error.message)
    : error
}

/** Lists an untrusted archive. Refuses it if a path is unsafe or it expands past free space. */
export async function inspectArchive(
  { archiver, fileStore }: ArchiveServices,
  archiveUri: string,
): Promise<ArchiveEntry[]> {
  const entries = await archiver.listEntries(archiveUri).catch(rethrowArchiveError)
  const unsafeEntry = entries.find(entry => UNSAFE_PATH_PATTERN.test(entry.path))
  if (unsafeEntry) {
    throw new ValidationError(
      "archiveUnsafePath",
      `entry path ${unsafeEntry.path} is outside the output directory`,
    )
  }
  await assertFreeSpace(fileStore, sumByteCounts(entries))
  return entries
}

/** Extracts an archive that has passed `inspectArchive`. */
export function extractArchive(
  { archiver }: ArchiveServices,
  archiveUri: string,
  directoryUri: string,
  options?: ExtractOptions,
): Promise<void> {
  return archiver.extractArchive(archiveUri, directoryUri, options).catch(rethrowArchiveError)
}
