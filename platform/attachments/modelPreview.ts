import { File } from "expo-file-system"
import { Platform } from "react-native"

import type { ModelPreview } from "@/lib/services/mediaPlayback"

/** iOS shows USDZ in Quick Look. Android has no viewer for it. */
export function createModelPreview(): ModelPreview | null {
  if (Platform.OS !== "ios") return null
  return { previewModel: (uri, title) => new File(uri).preview({ title }) }
}
