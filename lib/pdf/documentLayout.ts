import type { DateFormatter } from "@/lib/dates/dateFormatter"

import { getHeadingDetails, getHeadingText } from "./headings"
import { PAGE_DIMENSIONS, PAGE_MARGIN, type PageSize } from "./pageSizes"
import type { BlockImage, PdfBlock } from "./pdfBlocks"
import { IMAGE_MARGIN_TOP, TEXT_STYLES, type TextRole } from "./stylesheet"

/** How many lines of a paragraph stay on the page of its heading. */
const ATTACHED_LINE_COUNT = 3
/** Absorbs rounding, by which an image of exactly the page's height would overflow it. */
const HEIGHT_TOLERANCE = 6
/** An image moves to the next page rather than shrink below this fraction of the page's height. */
const MIN_IMAGE_HEIGHT_FRACTION = 0.06

export interface PdfDocument {
  title: string
  pageSize: PageSize
  blocks: PdfBlock[]
}

type TextElement = { role: TextRole; text: string }
export type LayoutElement = TextElement | { role: "image"; image: BlockImage }

/** If `headers` is not empty, no page break may fall inside the group. */
export interface LayoutGroup {
  headers: TextElement[]
  body?: LayoutElement
}

function layOutParagraph(headers: TextElement[], text: string): LayoutGroup[] {
  const lines = text.split("\n")
  if (headers.length === 0 || lines.length <= 2 * ATTACHED_LINE_COUNT) {
    return [{ headers, body: { role: "paragraph", text } }]
  }
  // Attaching all of a long list to its heading would leave most of the previous page empty.
  return [
    { headers, body: { role: "paragraph", text: lines.slice(0, ATTACHED_LINE_COUNT).join("\n") } },
    {
      headers: [],
      body: { role: "continuation", text: lines.slice(ATTACHED_LINE_COUNT).join("\n") },
    },
  ]
}

/** Groups the title and each heading with the block that follows. */
export function layOutDocument(
  { title, blocks }: PdfDocument,
  formatDate: DateFormatter["formatDate"],
): LayoutGroup[] {
  const groups: LayoutGroup[] = []
  let headers: TextElement[] = [{ role: "title", text: title }]

  for (const [index, block] of blocks.entries()) {
    if (block.kind === "heading") {
      const text = getHeadingText(block.memo, formatDate)
      const repeatsTitle = index === 0 && text === title
      if (!repeatsTitle) headers.push({ role: "heading", text })
      headers.push({ role: "details", text: getHeadingDetails(block.memo, formatDate) })
      const hasBody = (blocks[index + 1]?.kind ?? "heading") !== "heading"
      if (hasBody) continue
      groups.push({ headers })
    } else if (block.kind === "paragraph") {
      groups.push(...layOutParagraph(headers, block.text))
    } else {
      groups.push({ headers, body: { role: "image", image: block.image } })
    }
    headers = []
  }
  return groups
}

/** Overestimates by taking every character to be one em wide, as a CJK character is. */
function estimateTextHeight({ role, text }: TextElement, lineWidth: number): number {
  const { fontSize, lineHeight, marginTop } = TEXT_STYLES[role]
  return marginTop + Math.ceil((text.length * fontSize) / lineWidth) * lineHeight
}

/**
 * Returns the percentage of the printable width at which `image` fits on one page below `headers`.
 * Unlike a CSS `max-height`, it does not depend on how the printer scales absolute lengths.
 */
export function calculateImageWidthPercent(
  { width, height }: Pick<BlockImage, "width" | "height">,
  headers: TextElement[],
  pageSize: PageSize,
): number {
  if (!width || !height) return 100
  const page = PAGE_DIMENSIONS[pageSize]
  const printableWidth = page.width - 2 * PAGE_MARGIN
  const maxHeight = page.height - 2 * PAGE_MARGIN - IMAGE_MARGIN_TOP - HEIGHT_TOLERANCE
  const headersHeight = headers.reduce(
    (sum, header) => sum + estimateTextHeight(header, printableWidth),
    0,
  )
  const remainingHeight = maxHeight - headersHeight
  const fitsBelowHeaders = remainingHeight >= maxHeight * MIN_IMAGE_HEIGHT_FRACTION
  const availableHeight = fitsBelowHeaders ? remainingHeight : maxHeight
  return Math.min(100, (100 * availableHeight * width) / height / printableWidth)
}
