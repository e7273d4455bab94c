import AsyncStorage from "@react-native-async-storage/async-storage"

import type { AttachmentServices } from "@/lib/services/attachmentServices"

import { createAudioPlayer, getAudioDurationMs } from "./audioPlayer"
import { flattenToJpeg } from "./flattenToJpeg"
import { createImageProcessor } from "./imageProcessor"
import { mediaPicker } from "./mediaPicker"
import { createModelPreview } from "./modelPreview"
import { PdfPages } from "./PdfPages"
import { inspectVideo } from "./videoInspector"
import { VideoPlayer } from "./VideoPlayer"

export function createAttachmentServices(): AttachmentServices {
  return {
    createAudioPlayer,
    flagStore: AsyncStorage,
    imageProcessor: createImageProcessor(flattenToJpeg),
    mediaInspector: { inspectVideo, getAudioDurationMs },
    mediaPicker,
    modelPreview: createModelPreview(),
    PdfPages,
    VideoPlayer,
  }
}
