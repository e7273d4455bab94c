import type { TFunction } from "i18next"

import { MAX_TITLE_LENGTH, type Template } from "@/lib/database/schema"
import { takeCharacters } from "@/lib/text/characters"

interface TitleSource {
  template: Template
  title: string
  contentExcerpt: string
  firstCategory?: string | null
}

/** Returns the title, else the first line of Content, the first category or the template's name. */
export function getDisplayTitle(memo: TitleSource, t: TFunction): string {
  const candidates = [
    memo.title.trim(),
    memo.contentExcerpt.split("\n")[0]?.trim(),
    memo.firstCategory,
  ]
  return candidates.find(Boolean) ?? t(`memos.templates.${memo.template}.name`)
}

/** Returns the excerpt as one line, without the line that stands in for a missing title. */
export function getDisplayExcerpt(memo: TitleSource): string {
  const lines = memo.contentExcerpt.split("\n")
  const firstLineIndex = memo.title.trim() === "" ? 1 : 0
  return lines.slice(firstLineIndex).join(" ").replace(/\s+/g, " ").trim()
}

/** Returns the title of the memo that holds part `partNumber` of a Content past the limit. */
export function createContinuationTitle(title: string, partNumber: number): string {
  if (title.trim() === "") return ""
  const suffix = ` (${partNumber})`
  return takeCharacters(title, MAX_TITLE_LENGTH - suffix.length) + suffix
}
