/** A line of text and its box, as fractions of the upright image with the origin at top left. */
export interface RecognizedLine {
  text: string
  box: { x: number; y: number; width: number; height: number }
}

export interface TextRecognizer {
  /** Returns the lines in no particular order. */
  recognizeText: (imageUri: string) => Promise<RecognizedLine[]>
}
