import { Directory, File, FileMode, Paths } from "expo-file-system"

import type { DirectoryEntry, FileStore } from "@/lib/services/fileServices"

import { callAsync } from "./callAsync"

function prepareDestination(uri: string): File {
  const file = new File(uri)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

function getFileSize(uri: string): number | null {
  const file = new File(uri)
  return file.exists ? file.size : null
}

function listEntries(directoryUri: string): DirectoryEntry[] {
  const directory = new Directory(directoryUri)
  if (!directory.exists) return []
  return directory
    .list()
    .map(entry => ({ name: entry.name, uri: entry.uri, isDirectory: entry instanceof Directory }))
}

function deleteEntry(uri: string): void {
  const { exists, isDirectory } = Paths.info(uri)
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete()
}

async function readBytes(uri: string, offset: number, byteCount: number): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly)
  try {
    if (offset > 0) handle.offset = offset
    return await handle.readBytes(byteCount)
  } finally {
    handle.close()
  }
}

export function createFileStore(): FileStore {
  return {
    documentDirectory: Paths.document.uri,
    cacheDirectory: Paths.cache.uri,
    getFileSize: uri => callAsync(() => getFileSize(uri)),
    getFreeByteCount: () => callAsync(() => Paths.availableDiskSpace ?? null),
    listEntries: directoryUri => callAsync(() => listEntries(directoryUri)),
    readBytes,
    readBase64: async uri => new File(uri).base64(),
    writeFile: async (uri, data) => prepareDestination(uri).write(data),
    appendFile: async (uri, data) => prepareDestination(uri).write(data, { append: true }),
    copyFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).copy(prepareDestination(destinationUri), { overwrite: true }),
    moveFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).move(prepareDestination(destinationUri), { overwrite: true }),
    deleteEntry: uri => callAsync(() => deleteEntry(uri)),
  }
}
