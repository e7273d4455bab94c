import { createHash } from "node:crypto"
import { createReadStream } from "node:fs"

import { getFileName, joinUri } from "@/lib/files/uris"
import type { PickedDirectory } from "@/lib/services/backupServices"
import type { FileStore } from "@/lib/services/fileServices"

async function calculateChecksum(uri: string) {
  const hash = createHash("sha256")
  for await (const chunk of createReadStream(new URL(uri))) hash.update(chunk as Buffer)
  return hash.digest("hex")
}

export function createNodePickedDirectory(
  fileStore: FileStore,
  directoryUri: string,
): PickedDirectory {
  return {
    saveFile: async sourceUri => {
      const uri = joinUri(directoryUri, getFileName(sourceUri))
      if ((await fileStore.getFileSize(uri)) !== null) throw new Error(`${uri} already exists`)
      const sourceChecksum = await calculateChecksum(sourceUri)
      await fileStore.moveFile(sourceUri, uri)
      return {
        isIdentical: (await calculateChecksum(uri)) === sourceChecksum,
        deleteFile: () => fileStore.deleteEntry(uri),
      }
    },
  }
}
