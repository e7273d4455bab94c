import type { TFunction } from "i18next"

import type { DateFormatter } from "@/lib/dates/dateFormatter"
import { capitalizeFirstLetter } from "@/lib/text/capitalization"

import type { BlockMemo, PdfBlock } from "./pdfBlocks"

type FormatDate = DateFormatter["formatDate"]

/** An untitled memo is headed by its date: its first line already appears as a paragraph. */
export function getHeadingText(memo: BlockMemo, formatDate: FormatDate): string {
  return memo.title.trim() || formatDate(memo.eventDate, "long")
}

/** Returns the date and location. Below a heading that is the date, the weekday replaces it. */
export function getHeadingDetails(memo: BlockMemo, formatDate: FormatDate): string {
  const date = formatDate(memo.eventDate, "long")
  const isDateHeading = getHeadingText(memo, formatDate) === date
  const day = isDateHeading ? formatDate(memo.eventDate, "weekday") : date
  return [capitalizeFirstLetter(day), memo.placeLabel].filter(Boolean).join(" · ")
}

/** Returns the title of a document that the user has not named. It reveals no removed heading. */
export function getDefaultTitle(blocks: PdfBlock[], formatDate: FormatDate, t: TFunction): string {
  const heading = blocks.find(block => block.kind === "heading")
  if (heading && blocks.every(block => block.memo.key === heading.memo.key)) {
    return getHeadingText(heading.memo, formatDate)
  }
  const dates = [...new Set(blocks.map(block => block.memo.eventDate))].sort()
  const [start, end] = [dates[0], dates.at(-1)].map(date => date && formatDate(date, "monthYear"))
  if (!start || !end) return t("pdf.untitled")
  return capitalizeFirstLetter(start === end ? start : t("pdf.monthRange", { start, end }))
}
