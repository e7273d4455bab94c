import { Directory, File } from "expo-file-system"

import type { DirectoryPicker, SavedFile } from "@/lib/services/backupServices"

import { callAsync } from "../files/callAsync"

/** The codes of iOS and Android. */
const CANCELLATION_CODES = ["ERR_FILE_PICKING_CANCELLED", "ERR_PICKER_CANCELLED"]

/** The library takes a name from the URI, so this finds nothing where a provider uses opaque ids. */
function findEntry(directory: Directory, name: string): Directory | File | undefined {
  return directory.list().find(entry => entry.name === name)
}

async function saveFile(directory: Directory, sourceUri: string): Promise<SavedFile> {
  const file = new File(sourceUri)
  const sourceChecksum = await file.digest("SHA-256")
  const isNameTaken = findEntry(directory, file.name) !== undefined
  try {
    // Unlike `copy`, `move` leaves `file` pointing at the document that the provider created.
    await file.move(directory)
  } catch (error) {
    if (!isNameTaken) findEntry(directory, file.name)?.delete()
    throw error
  }
  return {
    isIdentical: (await file.digest("SHA-256").catch(() => null)) === sourceChecksum,
    deleteFile: () => callAsync(() => file.delete()),
  }
}

export const directoryPicker: DirectoryPicker = {
  pickDirectory: () =>
    Directory.pickDirectoryAsync().then(
      directory => ({ saveFile: (sourceUri: string) => saveFile(directory, sourceUri) }),
      (error: Error & { code?: string }) => {
        if (CANCELLATION_CODES.includes(error.code ?? "")) return null
        throw error
      },
    ),
}
