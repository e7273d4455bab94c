import {
  MAX_CATEGORY_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_TAG_NAME_LENGTH,
  MAX_TITLE_LENGTH,
} from "@/lib/database/schema"
import { splitContent } from "@/lib/memos/content"
import { createContinuationTitle } from "@/lib/memos/memoTitle"
import { MAX_TAG_DEPTH } from "@/lib/tags/tagRules"
import { removeNullCharacters, takeCharacters } from "@/lib/text/characters"
import { cleanName } from "@/lib/text/names"

import { joinParagraphs, type ImportedMemo } from "./importItem"

function limitTagDepth(path: string[]): string[] {
  const names = path.map(removeNullCharacters).map(cleanName).filter(Boolean)
  const lastName = names.slice(MAX_TAG_DEPTH - 1).join("/")
  return [...names.slice(0, MAX_TAG_DEPTH - 1), lastName].filter(Boolean)
}

/** Exports write 0, 0 for a note that has no location. */
function cleanLocation({
  lat = NaN,
  lng = NaN,
  label,
}: ImportedMemo["location"] = {}): ImportedMemo["location"] {
  const hasCoordinates = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0)
  return { ...(hasCoordinates && { lat, lng }), label: label || undefined }
}

/**
 * Makes `memo` fit the library's limits without losing text: a field that must be shortened is
 * repeated in full after Content, and Content past its limit continues in further memos.
 */
export function applyMemoLimits(memo: ImportedMemo): ImportedMemo[] {
  const overflowTexts: string[] = []

  function limitLength(text: string, maxLength: number): string {
    const fullText = removeNullCharacters(text)
    const shortenedText = takeCharacters(fullText, maxLength)
    if (shortenedText === fullText) return fullText
    overflowTexts.push(fullText)
    return shortenedText.trimEnd()
  }

  const title = limitLength(memo.title.replace(/[\r\n]+/g, " "), MAX_TITLE_LENGTH)
  const tagPaths = memo.tagPaths
    .map(path => limitTagDepth(path).map(name => limitLength(name, MAX_TAG_NAME_LENGTH)))
    .filter(path => path.length > 0)
  const moneyEntries = memo.moneyEntries.map(entry => ({
    ...entry,
    category: limitLength(cleanName(entry.category), MAX_CATEGORY_LENGTH),
    note: limitLength(entry.note, MAX_NOTE_LENGTH),
  }))
  const [content, ...laterParts] = splitContent(
    joinParagraphs([removeNullCharacters(memo.content), ...overflowTexts]),
  )
  const firstMemo = {
    ...memo,
    title,
    content,
    tagPaths,
    moneyEntries,
    location: cleanLocation(memo.location),
  }

  const continuations = laterParts.map((part, index) => ({
    ...firstMemo,
    importKey: `${memo.importKey}:part${index + 2}`,
    title: createContinuationTitle(title, index + 2),
    content: part,
    isPinned: false,
    attachments: [],
    moneyEntries: [],
  }))
  return [firstMemo, ...continuations]
}
