import type { FlagStore } from "./flagStore"
import type { MediaPicker } from "./mediaPicker"
import type { MediaPlaybackServices } from "./mediaPlayback"
import type { ImageProcessor, MediaInspector } from "./mediaProcessing"

export interface AttachmentServices extends MediaPlaybackServices {
  flagStore: FlagStore
  imageProcessor: ImageProcessor
  mediaInspector: MediaInspector
  mediaPicker: MediaPicker
}
