import AsyncStorage from "@react-native-async-storage/async-storage"

import type { AttachmentServices } from "@/lib/services/attachmentServices"
import type { FileServices } from "@/lib/services/fileServices"
import { createAudioPlayer, getAudioDurationMs } from "@/platform/attachments/audioPlayer"
import { createImageProcessor } from "@/platform/attachments/imageProcessor"
import { mediaPicker } from "@/platform/attachments/mediaPicker"
import { VideoPlayer } from "@/platform/attachments/VideoPlayer"

import { flattenToJpeg, inspectVideo } from "./browserMedia"
import { BrowserPdfPages } from "./BrowserPdfPages"

/**
 * Uses the phone's adapters where their libraries have a web build. In localStorage,
 * `camera=denied` simulates a refused permission, and `modelPreview=none` simulates Android.
 */
export function createAttachmentServices({ shareSheet }: FileServices): AttachmentServices {
  const hasModelPreview = localStorage.getItem("modelPreview") !== "none"
  return {
    createAudioPlayer,
    flagStore: AsyncStorage,
    imageProcessor: createImageProcessor(flattenToJpeg),
    mediaInspector: { inspectVideo, getAudioDurationMs },
    mediaPicker: {
      ...mediaPicker,
      requestCameraPermission: () => Promise.resolve(localStorage.getItem("camera") !== "denied"),
    },
    modelPreview: hasModelPreview
      ? { previewModel: uri => shareSheet.shareFile({ uri, mime: "model/vnd.usdz+zip" }) }
      : null,
    PdfPages: BrowserPdfPages,
    VideoPlayer,
  }
}
