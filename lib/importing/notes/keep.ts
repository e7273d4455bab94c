import { z } from "zod"

import { createEventTime } from "@/lib/dates/eventTime"

import { parseRecord } from "./json"
import type { NoteContext } from "./noteContext"
import {
  createItemName,
  formatChecklistItem,
  joinParagraphs,
  splitTagPath,
  type ImportedAttachment,
  type ImportItem,
} from "../importItem"
import { getBaseName, getStem } from "../sourceFiles"

const MAX_TIMESTAMP_MICROSECONDS = Date.UTC(2200, 0) * 1000

const optionalText = z
  .string()
  .nullish()
  .transform(text => text ?? "")

/** Converts to milliseconds. Old notes have 0 or nothing in place of a time. */
const timestamp = z.coerce
  .number()
  .min(0)
  .max(MAX_TIMESTAMP_MICROSECONDS)
  .optional()
  .transform(microseconds => (microseconds ? Math.floor(microseconds / 1000) : undefined))

const noteSchema = z.object({
  title: optionalText,
  textContent: optionalText,
  listContent: z
    .array(z.object({ text: optionalText, isChecked: z.boolean().catch(false) }))
    .nullish(),
  annotations: z.array(z.object({ title: optionalText, url: optionalText })).nullish(),
  labels: z.array(z.object({ name: optionalText })).nullish(),
  attachments: z.array(z.object({ filePath: optionalText, mimetype: optionalText })).nullish(),
  isTrashed: z.boolean().nullish(),
  isPinned: z.boolean().catch(false),
  createdTimestampUsec: timestamp,
  userEditedTimestampUsec: timestamp.catch(undefined),
})

type Note = z.infer<typeof noteSchema>

export function isKeepNote(json: unknown): boolean {
  const isObject = typeof json === "object" && json !== null
  return isObject && ["userEditedTimestampUsec", "createdTimestampUsec"].some(key => key in json)
}

function getContent({ textContent, listContent, annotations }: Note): string {
  const checklist = listContent?.map(item => formatChecklistItem(item.text, item.isChecked))
  const text = joinParagraphs([textContent, checklist?.join("\n")])
  const links = (annotations ?? [])
    .filter(({ url }) => !text.includes(url))
    .map(({ title, url }) => `${title}\n${url}`.trim())
  return joinParagraphs([text, ...links])
}

function listAttachments(note: Note, context: NoteContext): ImportedAttachment[] {
  return (note.attachments ?? []).map(({ filePath, mimetype }) => {
    // Takeout lists some files as .jpeg that it stores as .jpg.
    const file =
      context.findLinkedFile(context.file.path, filePath) ??
      context.findFileByStem(getStem(filePath))
    return { uri: file?.uri ?? null, fileName: filePath, isAudio: mimetype.startsWith("audio/") }
  })
}

export function parseKeepNote(record: unknown, context: NoteContext): ImportItem {
  const note = parseRecord(noteSchema, record)
  const content = getContent(note)
  if (note.isTrashed) {
    return {
      name: createItemName(note.title, content, getBaseName(context.file.path)),
      code: "importNoteTrashed",
    }
  }
  const time = note.createdTimestampUsec ?? note.userEditedTimestampUsec
  return {
    format: "keep",
    importKey: context.createImportKey("keep", [time, note.title, content]),
    template: "general",
    title: note.title,
    content,
    eventTime: time === undefined ? undefined : createEventTime(time),
    isPinned: note.isPinned,
    tagPaths: note.labels?.map(label => splitTagPath(label.name)) ?? [],
    attachments: listAttachments(note, context),
    moneyEntries: [],
  }
}
