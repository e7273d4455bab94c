import type { DirectoryEntry, FileStore } from "@/lib/services/fileServices"

async function startFileWorker(): Promise<void> {
  const { serviceWorker } = navigator
  const controllerChange = new Promise(resolve =>
    serviceWorker.addEventListener("controllerchange", resolve),
  )
  await serviceWorker.register("/fileWorker.mjs", { type: "module" })
  const { active } = await serviceWorker.ready
  if (serviceWorker.controller) return
  active?.postMessage("claim")
  await controllerChange
}

/** Keeps files in Cache Storage. Sources may also be blob:, data: or http: URIs. */
export async function createBrowserFileStore(storageName: string): Promise<FileStore> {
  await startFileWorker()
  const cache = await caches.open(storageName)
  const rootUri = `${location.origin}/files/${storageName}/`

  async function findBlob(uri: string): Promise<Blob | null> {
    const response = await (uri.startsWith(rootUri) ? cache.match(uri) : fetch(uri)).catch(
      () => undefined,
    )
    return response?.ok ? response.blob() : null
  }

  async function getBlob(uri: string): Promise<Blob> {
    const blob = await findBlob(uri)
    if (!blob) throw new Error(`uri ${uri} does not exist`)
    return blob
  }

  async function listUris(prefix: string): Promise<string[]> {
    return (await cache.keys()).map(request => request.url).filter(uri => uri.startsWith(prefix))
  }

  async function listEntries(directoryUri: string): Promise<DirectoryEntry[]> {
    const childSegments = (await listUris(directoryUri)).map(uri =>
      uri.slice(directoryUri.length).replace(/\/.*/, "/"),
    )
    return [...new Set(childSegments)].map(segment => ({
      name: decodeURIComponent(segment.replace("/", "")),
      uri: directoryUri + segment,
      isDirectory: segment.endsWith("/"),
    }))
  }

  async function deleteEntry(uri: string): Promise<void> {
    if (await cache.delete(uri)) return
    const childUris = await listUris(uri.replace(/\/?$/, "/"))
    await Promise.all(childUris.map(childUri => cache.delete(childUri)))
  }

  async function copyFile(sourceUri: string, destinationUri: string): Promise<void> {
    await cache.put(destinationUri, new Response(await getBlob(sourceUri)))
  }

  function writeParts(uri: string, parts: (Blob | string | Uint8Array)[]): Promise<void> {
    return cache.put(uri, new Response(new Blob(parts as BlobPart[])))
  }

  return {
    documentDirectory: `${rootUri}documents/`,
    cacheDirectory: `${rootUri}cache/`,
    getFileSize: async uri => (await findBlob(uri))?.size ?? null,
    getFreeByteCount: async () => {
      const { quota, usage = 0 } = await navigator.storage.estimate()
      return quota === undefined ? null : quota - usage
    },
    listEntries,
    readBytes: async (uri, offset, byteCount) =>
      new Uint8Array(await (await getBlob(uri)).slice(offset, offset + byteCount).arrayBuffer()),
    readBase64: async uri => {
      const bytes = new Uint8Array(await (await getBlob(uri)).arrayBuffer())
      return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(""))
    },
    writeFile: (uri, data) => writeParts(uri, [data]),
    appendFile: async (uri, data) => writeParts(uri, [(await findBlob(uri)) ?? "", data]),
    copyFile,
    moveFile: async (sourceUri, destinationUri) => {
      await copyFile(sourceUri, destinationUri)
      await deleteEntry(sourceUri)
    },
    deleteEntry,
  }
}
