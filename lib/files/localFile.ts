import type { FileStore, PickedDocument } from "@/lib/services/fileServices"

import { assertFreeSpace } from "./freeSpace"

/**
 * Returns a file URI of a picked document that is valid for as long as `directoryUri` exists.
 * A provider's document has no path, and the system decides when a picker's copy is deleted.
 */
export async function ensureLocalFile(
  fileStore: FileStore,
  { uri, isTemporary }: PickedDocument,
  directoryUri: string,
): Promise<string> {
  const localUri = `${directoryUri}source`
  if (isTemporary) {
    await fileStore.moveFile(uri, localUri)
    return localUri
  }
  if (uri.startsWith("file:")) return uri
  await assertFreeSpace(fileStore, (await fileStore.getFileSize(uri)) ?? 0)
  await fileStore.copyFile(uri, localUri)
  return localUri
}
