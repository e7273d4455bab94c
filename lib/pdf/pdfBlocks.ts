import type { Attachment } from "@/lib/attachments/attachmentRepository"
import type { Memo } from "@/lib/memos/memoRepository"

export type BlockMemo = Pick<Memo, "key" | "template" | "title" | "eventDate" | "placeLabel">
export type BlockImage = Pick<
  Attachment,
  "id" | "kind" | "fileUri" | "mime" | "bytes" | "width" | "height"
>

/** A snapshot of one part of a memo, so that the document holds exactly what the list shows. */
export type PdfBlock = { id: string; memo: BlockMemo } & (
  { kind: "heading" } | { kind: "paragraph"; text: string } | { kind: "image"; image: BlockImage }
)

/** Splits `content` at blank lines. A paragraph keeps its line breaks and indentation. */
export function splitParagraphs(content: string): string[] {
  return content
    .split(/\r\n?|\n/)
    .map(line => line.trimEnd())
    .join("\n")
    .split(/\n{2,}/)
    .map(paragraph => paragraph.replace(/^\n|\n$/g, ""))
    .filter(paragraph => paragraph !== "")
}

export function createMemoBlocks(
  memo: BlockMemo,
  content: string,
  images: BlockImage[],
): PdfBlock[] {
  const paragraphBlocks = splitParagraphs(content).map((text, index): PdfBlock => ({
    id: `${memo.key}:${index}`,
    memo,
    kind: "paragraph",
    text,
  }))
  const imageBlocks = images.map((image): PdfBlock => ({
    id: image.id,
    memo,
    kind: "image",
    image,
  }))
  return [{ id: `${memo.key}:heading`, memo, kind: "heading" }, ...paragraphBlocks, ...imageBlocks]
}
