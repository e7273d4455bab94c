import { getFileName } from "@/lib/files/uris"
import type { DocumentPicker, FileServices, ShareSheet } from "@/lib/services/fileServices"

import { downloadFile } from "./downloadFile"
import { createBrowserFileStore } from "./fileStore"

const documentPicker: DocumentPicker = {
  pickDocuments: ({ allowsMultiple }) =>
    new Promise(resolve => {
      const input = document.createElement("input")
      input.type = "file"
      input.multiple = allowsMultiple
      input.oncancel = () => resolve([])
      input.onchange = () =>
        resolve(
          Array.from(input.files ?? [], file => ({
            uri: URL.createObjectURL(file),
            fileName: file.name,
            mime: file.type || null,
            byteCount: file.size,
            modifiedAt: file.lastModified,
          })),
        )
      input.click()
    }),
}

const shareSheet: ShareSheet = {
  shareFile: ({ uri }) => downloadFile(uri, getFileName(uri)),
  shareText: text => downloadFile(`data:text/plain,${encodeURIComponent(text)}`, "shared.txt"),
}

export async function createFileServices(storageName: string): Promise<FileServices> {
  return { documentPicker, fileStore: await createBrowserFileStore(storageName), shareSheet }
}
