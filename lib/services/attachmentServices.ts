import type { MediaPicker } from "./mediaPicker"
import type { MediaPlaybackServices } from "./mediaPlayback"
import type { ImageProcessor, MediaInspector } from "./mediaProcessing"

/** Small values that outlive the process, and are no part of the library or its backups. */
export interface FlagStore {
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

export interface AttachmentServices extends MediaPlaybackServices {
  flagStore: FlagStore
  imageProcessor: ImageProcessor
  mediaInspector: MediaInspector
  mediaPicker: MediaPicker
}
