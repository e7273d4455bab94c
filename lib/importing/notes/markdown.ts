import { z } from "zod"

import { TEMPLATES } from "@/lib/database/schema"
import { createEventTime, type EventTime } from "@/lib/dates/eventTime"
import {
  findWrittenDate,
  isAmbiguousDate,
  parseWrittenDate,
  resolveWrittenDate,
} from "@/lib/dates/writtenDate"
import { applyWrittenTime } from "@/lib/dates/writtenTime"
import { splitExportedTagPath } from "@/lib/export/tagPaths"
import type { MemoText } from "@/lib/memos/memoRepository"
import { normalizeSearchText } from "@/lib/search/normalization"

import { splitFrontMatter } from "./frontMatter"
import {
  amountsField,
  booleanField,
  numberField,
  tagsField,
  textField,
  textListField,
  timeField,
  toMoneyEntry,
} from "./frontMatterFields"
import { extractExportedFiles, extractLinkedFiles } from "./markdownLinks"
import type { NoteContext } from "./noteContext"
import { joinParagraphs, splitTagPath, type ImportedMemo } from "../importItem"
import { getStem, type SourceFile } from "../sourceFiles"

const CREATED_KEYS = ["created", "createdat", "datecreated", "creationdate"]
const UPDATED_KEYS = ["updated", "updatedat", "modified", "datemodified", "lastmod"]

const templateField = z.enum(TEMPLATES)

function toComparableText(text: string): string {
  return normalizeSearchText(text).replace(/[^\p{L}\p{N}]/gu, "")
}

/** A first heading that the file is named after is the title in its original spelling. */
function deriveTitle(stem: string, content: string): MemoText {
  const [headingLine = "", heading = ""] = /^# +(.+)\n*/.exec(content) ?? []
  const [stemText, headingText] = [toComparableText(stem), toComparableText(heading)]
  const isTitle =
    headingText !== "" && (stemText.includes(headingText) || headingText.includes(stemText))
  return isTitle
    ? { title: heading, content: content.slice(headingLine.length) }
    : { title: stem, content }
}

/** Daily notes are named after their day. A two-digit year could be a version number instead. */
function deriveEventTime({ path, modifiedAt }: SourceFile): EventTime | undefined {
  const stem = getStem(path)
  const writtenDate =
    findWrittenDate(stem.replaceAll("_", "-")) ?? parseWrittenDate(stem.slice(0, "YYYYMMDD".length))
  const date =
    writtenDate && !isAmbiguousDate(writtenDate) && resolveWrittenDate(writtenDate, "dayFirst")
  if (date && stem.includes(date.slice(0, "YYYY".length))) return applyWrittenTime(date, "")
  return modifiedAt ? createEventTime(modifiedAt) : undefined
}

/** Parses Markdown or plain text. A file from Sheaf's own export keeps its body exactly. */
export function parseMarkdownNote(fileText: string, context: NoteContext): ImportedMemo {
  const text = fileText.replace(/\r\n?/g, "\n")
  const stem = getStem(context.file.path).normalize("NFC")
  const { body, takeField, formatRemainingFields } = splitFrontMatter(text)
  const template = takeField(["template"], templateField)
  const exportedId = template && takeField(["id"], textField)
  const { attachments, content } = exportedId
    ? extractExportedFiles(body, takeField(["attachments"], textListField) ?? [], context)
    : extractLinkedFiles(body, context)
  const title = takeField(["title"], textField)
  const memoText = title === undefined ? deriveTitle(stem, content) : { title, content }
  const createdTime = takeField(CREATED_KEYS, timeField)
  const updatedTime = takeField(UPDATED_KEYS, timeField)
  const tags = takeField(["tags", "tag"], tagsField) ?? []

  const metadata = {
    eventTime:
      takeField(["date"], timeField) ?? createdTime ?? updatedTime ?? deriveEventTime(context.file),
    createdAt: createdTime?.eventAt,
    isPinned: takeField(["pinned"], booleanField),
    location: {
      lat: takeField(["latitude", "lat"], numberField),
      lng: takeField(["longitude", "lng", "lon"], numberField),
      label: takeField(["place"], textField),
    },
    moneyEntries: takeField(["amounts"], amountsField)?.map(toMoneyEntry) ?? [],
  }
  return {
    ...metadata,
    format: "markdown",
    importKey: context.createImportKey("markdown", [stem, text]),
    exportedId,
    // The export has no schedule, without which a Cycle memo would be a broken habit.
    template: template && template !== "cycle" ? template : "general",
    title: memoText.title,
    content: joinParagraphs([memoText.content, formatRemainingFields()]),
    tagPaths: tags.map(tag =>
      exportedId ? splitExportedTagPath(tag) : splitTagPath(tag.trim().replace(/^#/, "")),
    ),
    attachments,
  }
}
