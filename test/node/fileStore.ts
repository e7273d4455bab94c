import * as fs from "node:fs/promises"
import path from "node:path"
import { fileURLToPath, pathToFileURL } from "node:url"

import type { FileStore } from "@/lib/services/fileServices"

async function prepareDestination(uri: string) {
  const filePath = fileURLToPath(uri)
  await fs.mkdir(path.dirname(filePath), { recursive: true })
  return filePath
}

export function createNodeFileStore(rootDirectory: string): FileStore {
  return {
    documentDirectory: pathToFileURL(path.join(rootDirectory, "documents/")).href,
    cacheDirectory: pathToFileURL(path.join(rootDirectory, "cache/")).href,
    getFileSize: async uri => (await fs.stat(new URL(uri)).catch(() => null))?.size ?? null,
    getFreeByteCount: async () => null,
    listEntries: async directoryUri => {
      const entries = await fs
        .readdir(fileURLToPath(directoryUri), { withFileTypes: true })
        .catch(() => [])
      return entries.map(entry => ({
        name: entry.name,
        uri: pathToFileURL(path.join(entry.parentPath, entry.name, entry.isDirectory() ? "/" : ""))
          .href,
        isDirectory: entry.isDirectory(),
      }))
    },
    readBytes: async (uri, offset, byteCount) => {
      const file = await fs.open(new URL(uri))
      try {
        const { buffer, bytesRead } = await file.read(
          new Uint8Array(byteCount),
          0,
          byteCount,
          offset,
        )
        return buffer.subarray(0, bytesRead)
      } finally {
        await file.close()
      }
    },
    readBase64: uri => fs.readFile(new URL(uri), "base64"),
    writeFile: async (uri, data) => fs.writeFile(await prepareDestination(uri), data),
    appendFile: async (uri, data) => fs.appendFile(await prepareDestination(uri), data),
    copyFile: async (sourceUri, destinationUri) =>
      fs.copyFile(new URL(sourceUri), await prepareDestination(destinationUri)),
    moveFile: async (sourceUri, destinationUri) =>
      fs.rename(new URL(sourceUri), await prepareDestination(destinationUri)),
    deleteEntry: uri => fs.rm(new URL(uri), { recursive: true, force: true }),
  }
}
