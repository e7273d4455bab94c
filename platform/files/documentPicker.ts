import { getDocumentAsync } from "expo-document-picker"
import { Platform } from "react-native"

import type { DocumentPicker } from "@/lib/services/fileServices"

export const documentPicker: DocumentPicker = {
  pickDocuments: async ({ allowsMultiple }) => {
    // The picker's own copy runs on the main thread, before any size check.
    const { assets } = await getDocumentAsync({
      multiple: allowsMultiple,
      copyToCacheDirectory: false,
    })
    return (assets ?? []).map(asset => ({
      uri: asset.uri,
      fileName: asset.name,
      mime: asset.mimeType ?? null,
      byteCount: asset.size ?? null,
      modifiedAt: asset.lastModified,
      isTemporary: Platform.OS === "ios",
    }))
  },
}
