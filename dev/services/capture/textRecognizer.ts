import type { RecognizedLine, TextRecognizer } from "@/lib/services/textRecognizer"

const RECEIPT_ROWS = [
  ["Juniper Café"],
  ["214 Alder Street, Portland"],
  ["04/13/2027 8:52 AM"],
  ["Flat white", "4.50"],
  ["Cardamom bun", "3.75"],
  ["Avocado toast", "9.00"],
  ["Subtotal", "17.25"],
  ["Tax", "1.55"],
  ["Total", "$18.80"],
  ["Cash", "20.00"],
  ["Change", "1.20"],
  ["Thank you, see you soon!"],
]
const MARGIN = 0.12
const CHARACTER_WIDTH = 0.026
const ROW_PITCH = 0.064
const TEXT_HEIGHT = 0.036

const RECEIPT_LINES: RecognizedLine[] = RECEIPT_ROWS.flatMap((row, rowIndex) =>
  row.map((text, columnIndex) => {
    const width = text.length * CHARACTER_WIDTH
    const x = columnIndex === 0 ? MARGIN : 1 - MARGIN - width
    return { text, box: { x, y: MARGIN + rowIndex * ROW_PITCH, width, height: TEXT_HEIGHT } }
  }),
)

/** Finds the same receipt in every image, unless localStorage's "ocr" is "empty" or "stall". */
export const textRecognizer: TextRecognizer = {
  recognizeText: async () => {
    const state = localStorage.getItem("ocr")
    if (state === "stall") await new Promise(() => undefined)
    return state === "empty" ? [] : RECEIPT_LINES
  },
}
