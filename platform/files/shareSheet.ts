import { shareAsync } from "expo-sharing"
import { Platform, Share } from "react-native"

import type { ShareSheet } from "@/lib/services/fileServices"

export const shareSheet: ShareSheet = {
  // Given a MIME type, iOS may append a second extension to the file name.
  shareFile: ({ uri, mime }) =>
    shareAsync(uri, Platform.OS === "android" ? { mimeType: mime } : {}),
  shareText: async text => {
    await Share.share({ message: text })
  },
}
