/** Saves the resource at `uri` through the browser's download. */
export async function downloadFile(uri: string, fileName: string): Promise<void> {
  const link = document.createElement("a")
  // A download of the URI itself would bypass the service worker.
  link.href = URL.createObjectURL(await (await fetch(uri)).blob())
  link.download = fileName
  link.click()
}
