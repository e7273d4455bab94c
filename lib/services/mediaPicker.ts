export type CameraMode = "image" | "video"

/** The picker's copy of a photo or video, in the cache directory. */
export interface PickedMedia {
  uri: string
  fileName: string | null
  exif: Record<string, unknown> | null
}

/** Each list is empty if the user cancels. */
export interface MediaPicker {
  pickFromLibrary: () => Promise<PickedMedia[]>
  /** Resolves to true if access is granted. */
  requestCameraPermission: () => Promise<boolean>
  captureWithCamera: (mode: CameraMode) => Promise<PickedMedia[]>
  /** Returns, once, a pick that finished after Android destroyed the activity. */
  recoverPick: () => Promise<PickedMedia[]>
}
