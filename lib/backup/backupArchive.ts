import { ValidationError } from "@/lib/errors/validationError"
import { extractArchive, inspectArchive } from "@/lib/files/archives"
import { withTemporaryDirectory } from "@/lib/files/temporaryDirectory"
import { joinUri } from "@/lib/files/uris"
import type { ArchiveEntry } from "@/lib/services/archiver"
import type { Services } from "@/lib/services/services"

import {
  BACKUP_FILE_NAMES,
  FORMAT_VERSION,
  manifestHeaderSchema,
  manifestSchema,
  type Manifest,
} from "./backupFormat"
import { tryParseJson, validateRecord } from "./jsonLines"
import { normalizePassword } from "./password"

export type BackupArchiveServices = Pick<Services, "archiver" | "createId" | "fileStore">

const MAX_MANIFEST_BYTE_COUNT = 1_000_000
/** A backup that was unzipped and zipped again has its files inside one directory. */
const MANIFEST_PATH_PATTERN = /^([^/]+\/)?manifest\.json$/

export interface BackupArchive {
  uri: string
  /** The directory that holds the manifest: empty, or ending in a slash. */
  rootPath: string
  entries: ArchiveEntry[]
  isEncrypted: boolean
}

export interface UnlockedBackup extends BackupArchive {
  password: string | undefined
  manifest: Manifest
}

/** Reads only the list of entries of the local file at `uri`. */
export async function openBackupArchive(
  services: BackupArchiveServices,
  uri: string,
): Promise<BackupArchive> {
  const entries = await inspectArchive(services, uri)
  const manifestEntry = entries.find(entry => MANIFEST_PATH_PATTERN.test(entry.path))
  if (!manifestEntry || manifestEntry.byteCount > MAX_MANIFEST_BYTE_COUNT) {
    throw new ValidationError("backupForeign", `${uri} has no backup manifest`)
  }
  const rootPath = manifestEntry.path.slice(0, -BACKUP_FILE_NAMES.manifest.length)
  return { uri, rootPath, entries, isEncrypted: manifestEntry.isEncrypted }
}

function parseManifest(text: string): Manifest {
  const value = tryParseJson(text)
  const header = manifestHeaderSchema.safeParse(value).data
  if (!header) throw new ValidationError("backupForeign", "The manifest is of another format")
  if (header.formatVersion > FORMAT_VERSION) {
    const message = `formatVersion ${header.formatVersion} exceeds ${FORMAT_VERSION}`
    throw new ValidationError("backupTooNew", message)
  }
  return validateRecord(manifestSchema, value)
}

/** Extracts the manifest alone, so a wrong password or format is refused at once at any size. */
export function unlockBackup(
  services: BackupArchiveServices,
  archive: BackupArchive,
  enteredPassword?: string,
): Promise<UnlockedBackup> {
  const password = normalizePassword(enteredPassword)
  const path = archive.rootPath + BACKUP_FILE_NAMES.manifest
  return withTemporaryDirectory(services, async directoryUri => {
    await extractArchive(services, archive.uri, directoryUri, { entryPaths: [path], password })
    const manifestUri = joinUri(directoryUri, path)
    const bytes = await services.fileStore.readBytes(manifestUri, 0, MAX_MANIFEST_BYTE_COUNT)
    return { ...archive, password, manifest: parseManifest(new TextDecoder().decode(bytes)) }
  })
}
