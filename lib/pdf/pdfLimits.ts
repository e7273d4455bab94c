import { ValidationError } from "@/lib/errors/validationError"
import { BYTES_PER_MEGABYTE } from "@/lib/files/byteCounts"
import { countCharacters } from "@/lib/text/characters"

import type { PdfBlock } from "./pdfBlocks"

export const MAX_PDF_MEMO_COUNT = 500
/** iOS holds every decoded image in memory while it prints. */
export const MAX_PDF_IMAGE_COUNT = 50
// Android's WebView loads at most 20 MiB of base64-encoded HTML, in which images are base64 too.
const MAX_IMAGE_MEGABYTES = 10
const MAX_CHARACTER_COUNT = 500_000

/** Returns the reason why `blocks` cannot be printed, or null. */
export function findSelectionError(blocks: PdfBlock[]): ValidationError | null {
  if (blocks.length === 0) return new ValidationError("pdfEmpty", "blocks is empty")

  const imageBlocks = blocks.filter(block => block.kind === "image")
  const imageByteCount = imageBlocks.reduce((sum, block) => sum + block.image.bytes, 0)
  const characterCount = blocks
    .filter(block => block.kind === "paragraph")
    .reduce((sum, block) => sum + countCharacters(block.text), 0)

  const measurements = [
    { code: "pdfTooManyImages", value: imageBlocks.length, limit: MAX_PDF_IMAGE_COUNT },
    {
      code: "pdfImagesTooLarge",
      value: Math.ceil(imageByteCount / BYTES_PER_MEGABYTE),
      limit: MAX_IMAGE_MEGABYTES,
    },
    { code: "pdfTextTooLong", value: characterCount, limit: MAX_CHARACTER_COUNT },
  ] as const
  const exceeded = measurements.find(({ value, limit }) => value > limit)
  if (!exceeded) return null
  const { code, value, limit } = exceeded
  return new ValidationError(code, `${code}: value ${value} exceeds limit ${limit}`, {
    value,
    limit,
  })
}
