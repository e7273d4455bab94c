/** A line of text and its box, as fractions of the upright image with the origin at top left. */
export interface RecognizedLine {
  text: string
  box: { x: number; y: number; width: number; height: number }
}

/** A full-width part of an image, as fractions of its height. */
export interface ImageTile {
  y: number
  height: number
}

export interface TextRecognizer {
  /** Returns the lines in no particular order. With `tile`, boxes are fractions of that tile. */
  recognizeText: (imageUri: string, tile?: ImageTile) => Promise<RecognizedLine[]>
}
