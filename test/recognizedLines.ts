import type { RecognizedLine } from "@/lib/services/textRecognizer"

const PAGE = { width: 1200, height: 1600, margin: 200 }
const CHARACTER_WIDTH = 14
const TEXT_HEIGHT = 26
const ROW_PITCH = 38

/** Lays out rows of a left-aligned and an optional right-aligned text, as a recognizer boxes them. */
export function buildPageLines(rows: string[][], { tiltDegrees = 0 } = {}): RecognizedLine[] {
  const sine = Math.sin((tiltDegrees * Math.PI) / 180)
  const cosine = Math.cos((tiltDegrees * Math.PI) / 180)

  function buildLine(text: string, rowIndex: number, columnIndex: number) {
    const textWidth = text.length * CHARACTER_WIDTH
    const offsetX = (PAGE.width / 2 - PAGE.margin - textWidth / 2) * (columnIndex === 0 ? -1 : 1)
    const offsetY = (rowIndex - rows.length / 2) * ROW_PITCH
    const width = (textWidth * cosine + TEXT_HEIGHT * Math.abs(sine)) / PAGE.width
    const height = (textWidth * Math.abs(sine) + TEXT_HEIGHT * cosine) / PAGE.height
    const x = 0.5 + (offsetX * cosine - offsetY * sine) / PAGE.width - width / 2
    const y = 0.5 + (offsetX * sine + offsetY * cosine) / PAGE.height - height / 2
    return { text, box: { x, y, width, height } }
  }

  return rows
    .flatMap((row, rowIndex) => row.map((text, index) => buildLine(text, rowIndex, index)))
    .filter(line => line.text !== "")
}
