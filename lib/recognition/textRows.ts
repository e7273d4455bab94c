import type { RecognizedLine } from "@/lib/services/textRecognizer"

/** Candidate slopes on each side of zero. */
const SLOPE_STEP_COUNT = 80
/** Some slope aligns any two lines, so the steepest candidate must align this many more pairs. */
const MAX_SLOPE_PENALTY = 1
/** The largest vertical distance between the centers of two lines of a row, in text heights. */
const ROW_TOLERANCE = 0.6
/** The share of the narrower box that two lines of a row may have in common horizontally. */
const MAX_HORIZONTAL_OVERLAP = 0.4
const MIN_TEXT_HEIGHT_RATIO = 0.15

/** A line's position after the tilt of the page is removed. */
interface DeskewedLine {
  line: RecognizedLine
  centerY: number
  textHeight: number
}

/** Returns the lines from top to bottom, for a page whose rows descend by `slope` per unit of x. */
function deskewLines(lines: readonly RecognizedLine[], slope: number): DeskewedLine[] {
  return lines
    .map(line => {
      const { x, y, width, height } = line.box
      return {
        line,
        centerY: y + height / 2 - slope * (x + width / 2),
        // An axis-aligned box around tilted text is taller than the text.
        textHeight: Math.max(height - Math.abs(slope) * width, height * MIN_TEXT_HEIGHT_RATIO),
      }
    })
    .sort((first, second) => first.centerY - second.centerY)
}

function areSideBySide({ box: first }: RecognizedLine, { box: second }: RecognizedLine): boolean {
  const overlap =
    Math.min(first.x + first.width, second.x + second.width) - Math.max(first.x, second.x)
  return overlap < Math.min(first.width, second.width) * MAX_HORIZONTAL_OVERLAP
}

/** Returns 1 for lines with the same center, and 0 or less for lines of different rows. */
function measureAlignment(first: DeskewedLine, second: DeskewedLine): number {
  const tolerance = ((first.textHeight + second.textHeight) / 2) * ROW_TOLERANCE
  return tolerance > 0 ? 1 - Math.abs(first.centerY - second.centerY) / tolerance : 0
}

/**
 * Sums how well neighboring lines agree in alignment and text height. Evenly spaced rows also
 * align when each label meets the next row's amount, but only the true slope evens the heights.
 */
function scoreSlope(lines: readonly RecognizedLine[], slope: number): number {
  return deskewLines(lines, slope).reduce((score, current, index, deskewedLines) => {
    const previous = deskewedLines[index - 1]
    if (!previous) return score
    const heights = [previous.textHeight, current.textHeight]
    const heightRatio = Math.min(...heights) / Math.max(...heights) || 0
    const isPair = areSideBySide(previous.line, current.line)
    const alignment = isPair ? Math.max(0, measureAlignment(previous, current)) : 0
    return score + heightRatio * (1 + alignment)
  }, 0)
}

function estimateSlope(lines: readonly RecognizedLine[]): number {
  // No line is steeper than the diagonal of its box. The first quartile ignores stray boxes.
  const diagonalSlopes = lines
    .filter(({ box }) => box.width > 0)
    .map(({ box }) => box.height / box.width)
    .sort((first, second) => first - second)
  const maxSlope = diagonalSlopes[Math.floor(diagonalSlopes.length / 4)] ?? 0

  let best = { slope: 0, score: -Infinity }
  for (let step = -SLOPE_STEP_COUNT; step <= SLOPE_STEP_COUNT; step++) {
    const ratio = step / SLOPE_STEP_COUNT
    const penalty = Math.sqrt(Math.abs(ratio)) * MAX_SLOPE_PENALTY
    const score = scoreSlope(lines, ratio * maxSlope) - penalty
    if (score > best.score) best = { slope: ratio * maxSlope, score }
  }
  return best.slope
}

/**
 * Groups `lines` into the printed rows, from top to bottom and each from left to right.
 * Recognizers return a label and its distant amount as separate lines, in no particular order.
 */
function groupLinesIntoRows(lines: readonly RecognizedLine[]): RecognizedLine[][] {
  const visibleLines = lines.filter(line => line.text.trim() !== "")
  const rows: DeskewedLine[][] = []
  for (const current of deskewLines(visibleLines, estimateSlope(visibleLines))) {
    const row = rows.at(-1)
    if (
      row?.some(member => measureAlignment(member, current) > 0) &&
      row.every(member => areSideBySide(member.line, current.line))
    ) {
      row.push(current)
    } else {
      rows.push([current])
    }
  }
  return rows.map(row =>
    row.map(member => member.line).sort((left, right) => left.box.x - right.box.x),
  )
}

/** Returns the text of each printed row, from top to bottom. */
export function listRowTexts(lines: readonly RecognizedLine[]): string[] {
  return groupLinesIntoRows(lines).map(row => row.map(line => line.text.trim()).join(" "))
}
