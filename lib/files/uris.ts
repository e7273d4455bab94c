/** Appends an unencoded, slash-separated `relativePath` to a directory URI. */
export function joinUri(directoryUri: string, relativePath: string): string {
  return directoryUri + relativePath.split("/").map(encodeURIComponent).join("/")
}

export function getFileName(uri: string): string {
  return decodeURIComponent(uri.slice(uri.lastIndexOf("/") + 1))
}
