import { logError } from "@/lib/errors/logError"
import type { FileStore } from "@/lib/services/fileServices"
import type { Services } from "@/lib/services/services"

type TemporaryDirectoryServices = Pick<Services, "createId" | "fileStore">

function getTemporaryRootUri(fileStore: FileStore): string {
  return `${fileStore.cacheDirectory}temporary/`
}

/** Returns a unique directory that lasts until the next launch. The first write creates it. */
export function createTemporaryDirectoryUri(services: TemporaryDirectoryServices): string {
  return `${getTemporaryRootUri(services.fileStore)}${services.createId()}/`
}

/** Not for a file to share: on Android, the receiving app reads it after the sheet has closed. */
export async function withTemporaryDirectory<Result>(
  services: TemporaryDirectoryServices,
  work: (directoryUri: string) => Promise<Result>,
): Promise<Result> {
  const directoryUri = createTemporaryDirectoryUri(services)
  try {
    return await work(directoryUri)
  } finally {
    await services.fileStore.deleteEntry(directoryUri).catch(logError)
  }
}

/** Runs at launch, to delete shared files and whatever a killed job left behind. */
export function deleteTemporaryDirectories(fileStore: FileStore): Promise<void> {
  return fileStore.deleteEntry(getTemporaryRootUri(fileStore))
}
