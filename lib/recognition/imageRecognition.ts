import type { ImageTile, RecognizedLine, TextRecognizer } from "@/lib/services/textRecognizer"

// All three are heights in multiples of the image's width.
const MAX_UNTILED_HEIGHT = 3
const TILE_HEIGHT = 2
const MIN_TILE_OVERLAP = 0.25

function calculateTiles(heightToWidthRatio: number): ImageTile[] {
  const stepCount = Math.ceil((heightToWidthRatio - TILE_HEIGHT) / (TILE_HEIGHT - MIN_TILE_OVERLAP))
  const height = TILE_HEIGHT / heightToWidthRatio
  return Array.from({ length: stepCount + 1 }, (_, index) => ({
    y: ((1 - height) * index) / stepCount,
    height,
  }))
}

function containsCenter({ box: outer }: RecognizedLine, { box: inner }: RecognizedLine): boolean {
  const offsetX = inner.x + inner.width / 2 - outer.x
  const offsetY = inner.y + inner.height / 2 - outer.y
  return offsetX >= 0 && offsetX <= outer.width && offsetY >= 0 && offsetY <= outer.height
}

/** Of a line that both lists contain, keeps the taller box: a tile's edge may have cut the other. */
function mergeLines(upperLines: RecognizedLine[], lowerLines: RecognizedLine[]): RecognizedLine[] {
  const isCovered = (line: RecognizedLine, others: RecognizedLine[]): boolean =>
    others.some(other => other.box.height >= line.box.height && containsCenter(other, line))
  const keptLines = upperLines.filter(line => !isCovered(line, lowerLines))
  return [...keptLines, ...lowerLines.filter(line => !isCovered(line, keptLines))]
}

/**
 * Recognizes a whole image. A tall one, such as a scrolling screenshot, is read in overlapping
 * tiles, because text detectors scale their input down by its longer side.
 */
export async function recognizeImage(
  textRecognizer: TextRecognizer,
  imageUri: string,
  heightToWidthRatio: number,
): Promise<RecognizedLine[]> {
  if (heightToWidthRatio <= MAX_UNTILED_HEIGHT) return textRecognizer.recognizeText(imageUri)

  let lines: RecognizedLine[] = []
  for (const tile of calculateTiles(heightToWidthRatio)) {
    const tileLines = (await textRecognizer.recognizeText(imageUri, tile)).map(({ text, box }) => ({
      text,
      box: { ...box, y: tile.y + box.y * tile.height, height: box.height * tile.height },
    }))
    lines = mergeLines(lines, tileLines)
  }
  return lines
}
