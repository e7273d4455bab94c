import { randomUUID } from "node:crypto"

import { createDateFormatter } from "@/lib/dates/dateFormatter"
import { createMemoBlocks, type BlockImage, type BlockMemo } from "@/lib/pdf/pdfBlocks"

export const DOCUMENT_LOCALE = { locale: "en-US", ...createDateFormatter("en-US", false) }

interface BlockOptions extends Partial<BlockMemo> {
  content?: string
  images?: Partial<BlockImage>[]
}

/** Returns the blocks of a memo that exists in no database. */
export function buildBlocks({ content = "", images = [], ...memo }: BlockOptions = {}) {
  return createMemoBlocks(
    {
      key: 1,
      template: "general",
      title: "Memo",
      eventDate: "2027-04-14",
      placeLabel: null,
      ...memo,
    },
    content,
    images.map(image => ({
      id: randomUUID(),
      kind: "image",
      fileUri: "image.jpg",
      mime: "image/jpeg",
      bytes: 1000,
      width: 1024,
      height: 768,
      ...image,
    })),
  )
}
