import type { Template } from "@/lib/database/schema"
import type { EventTime } from "@/lib/dates/eventTime"
import { ValidationError, type ErrorCode } from "@/lib/errors/validationError"
import type { Money } from "@/lib/money/amounts"
import type { MoneyEntryFields } from "@/lib/money/moneyEntry"
import { takeCharacters } from "@/lib/text/characters"

const MAX_ITEM_NAME_LENGTH = 80

export const IMPORT_FORMATS = ["dayOne", "keep", "evernote", "markdown", "csv"] as const
export type ImportFormat = (typeof IMPORT_FORMATS)[number]

export interface ImportedAttachment {
  /** Null if the export names the file but does not contain it. */
  uri: string | null
  fileName: string
  /** Tells audio from video where both use the same container. */
  isAudio?: boolean
}

/** What every parser produces. Its values may still exceed the library's limits. */
export interface ImportedMemo {
  format: ImportFormat
  importKey: string
  /** The id of the memo or money entry that Sheaf exported as this item. */
  exportedId?: string
  template: Template
  title: string
  content: string
  /** Defaults to the time of the import. */
  eventTime?: EventTime
  createdAt?: number
  isPinned?: boolean
  location?: { lat?: number; lng?: number; label?: string }
  tagPaths: string[][]
  attachments: ImportedAttachment[]
  moneyEntries: MoneyEntryFields[]
}

/** A file, note, row, tag or attachment that is left out. `code` and `values` give the reason. */
export interface SkippedItem {
  name: string
  rowNumber?: number
  code: ErrorCode
  values?: ValidationError["values"]
}

export type ImportItem = ImportedMemo | SkippedItem

export function isSkippedItem(item: ImportItem): item is SkippedItem {
  return "code" in item
}

/** Returns the start of the first line of the first of `texts` that is not blank. */
export function createItemName(...texts: string[]): string {
  const text = texts.find(candidate => /\S/.test(candidate)) ?? ""
  return takeCharacters(text.trim(), MAX_ITEM_NAME_LENGTH).replace(/\n.*/s, "")
}

export function getAttachmentName(memo: ImportedMemo, fileName: string): string {
  return [createItemName(memo.title, memo.content), fileName].filter(Boolean).join(" › ")
}

/** Rethrows an unexpected `error`, such as a full disk, because it must stop the import. */
export function toSkippedItem(name: string, error: unknown): SkippedItem {
  if (!(error instanceof ValidationError)) throw error
  return { name, code: error.code, values: error.values }
}

export function toMoneyEntryAmount({
  amountMinor,
  currency,
}: Money): Pick<MoneyEntryFields, "direction" | "amountMinor" | "currency"> {
  return {
    direction: amountMinor < 0 ? "expense" : "income",
    amountMinor: Math.abs(amountMinor),
    currency,
  }
}

export function splitTagPath(tag: string): string[] {
  return tag.split("/")
}

export function formatChecklistItem(text: string, isChecked: boolean): string {
  return `- [${isChecked ? "x" : " "}] ${text}`
}

export function joinParagraphs(paragraphs: (string | undefined)[]): string {
  return paragraphs.filter(Boolean).join("\n\n")
}
