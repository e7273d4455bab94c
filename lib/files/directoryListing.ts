import type { FileStore } from "@/lib/services/fileServices"

export interface ListedFile {
  /** Unencoded, and relative to the listed directory. */
  path: string
  uri: string
}

export async function listFilesRecursively(
  fileStore: FileStore,
  directoryUri: string,
  pathPrefix = "",
): Promise<ListedFile[]> {
  const listings: ListedFile[][] = []
  for (const { name, uri, isDirectory } of await fileStore.listEntries(directoryUri)) {
    const path = pathPrefix + name
    listings.push(
      isDirectory ? await listFilesRecursively(fileStore, uri, `${path}/`) : [{ path, uri }],
    )
  }
  return listings.flat()
}
