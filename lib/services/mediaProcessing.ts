export interface ImageSize {
  width: number
  height: number
}

/** A new file in the cache directory, which the caller moves or deletes. */
export interface EncodedImage extends ImageSize {
  uri: string
}

export interface ImageEncoding {
  format: "jpeg" | "png"
  /** From 0 to 1. */
  quality: number
  /** Maps the upright size of the source to the size of the output. */
  calculateSize: (size: ImageSize) => ImageSize
  /** Draws the image on white, because a JPEG has no transparency. */
  flattensAlpha: boolean
}

export interface ImageProcessor {
  /** The output is upright and has no metadata. Resolves to null if the source cannot be decoded. */
  encodeImage: (sourceUri: string, encoding: ImageEncoding) => Promise<EncodedImage | null>
}

export interface VideoProperties {
  durationMs: number
  /** A JPEG of the first frame. */
  poster: EncodedImage | null
}

/** Each function resolves to null if the system cannot play the file. */
export interface MediaInspector {
  inspectVideo: (uri: string, maxPosterSidePx: number) => Promise<VideoProperties | null>
  getAudioDurationMs: (uri: string) => Promise<number | null>
}
