import { z } from "zod"

import { createEventTime } from "@/lib/dates/eventTime"
import { getZoneOffsetMinutes } from "@/lib/dates/timeZones"
import { parseWrittenTime } from "@/lib/dates/writtenTime"

import { parseJson, parseRecord } from "./json"
import type { NoteContext } from "./noteContext"
import {
  createItemName,
  joinParagraphs,
  splitTagPath,
  toSkippedItem,
  type ImportedAttachment,
  type ImportedMemo,
  type ImportItem,
} from "../importItem"
import { getBaseName } from "../sourceFiles"

const optionalText = z.string().nullish()
const timestamp = z
  .string()
  .transform(text => parseWrittenTime(text, "yearFirst")?.eventAt)
  .pipe(z.number())
const coordinate = z.coerce.number().optional().catch(undefined)

const mediaListSchema = z
  .array(
    z.object({
      identifier: z.string().catch(""),
      md5: optionalText,
      pdfName: optionalText,
      transcription: optionalText.catch(null),
      orderInEntry: z.number().catch(0),
    }),
  )
  .nullish()

const entrySchema = z.object({
  uuid: optionalText,
  creationDate: timestamp,
  timeZone: optionalText,
  text: optionalText,
  richText: optionalText.catch(null),
  isPinned: z.boolean().catch(false),
  tags: z.array(z.string()).nullish(),
  location: z
    .object({
      latitude: coordinate,
      longitude: coordinate,
      userLabel: optionalText,
      placeName: optionalText,
      localityName: optionalText,
    })
    .nullish(),
  photos: mediaListSchema,
  videos: mediaListSchema,
  audios: mediaListSchema,
  pdfAttachments: mediaListSchema,
})

const journalSchema = z.object({ entries: z.array(z.unknown()) })
const richTextSchema = z.object({ contents: z.array(z.object({ text: optionalText })) })
const entryNameSchema = z.object({ text: z.string() }).catch({ text: "" })

type Entry = z.infer<typeof entrySchema>

const MEDIA_LINK_PATTERN = /!\[[^[\]]*\]\(dayone-moment:[^()]*\)/.source
const MEDIA_PLACEHOLDER_PATTERN = new RegExp(
  `^(${MEDIA_LINK_PATTERN})+\\n*|${MEDIA_LINK_PATTERN}`,
  "gm",
)
const MARKDOWN_ESCAPE_PATTERN = /\\([!-/:-@[-`{-~])/g

function getPlainText({ text, richText }: Entry): string {
  if (text)
    return text.replace(MEDIA_PLACEHOLDER_PATTERN, "").replace(MARKDOWN_ESCAPE_PATTERN, "$1")
  const runs = richText ? parseRecord(richTextSchema, parseJson(richText)).contents : []
  return runs.map(run => run.text).join("")
}

function listAttachments(entry: Entry, context: NoteContext): ImportedAttachment[] {
  return [entry.photos, entry.videos, entry.audios, entry.pdfAttachments]
    .flatMap(mediaList => mediaList ?? [])
    .sort((left, right) => left.orderInEntry - right.orderInEntry)
    .map(media => {
      // The declared type is no guide to the extension: "aac" audio is exported as .m4a.
      const stem = media.md5 ?? media.identifier
      const file = context.findFileByStem(stem) ?? context.findFileByStem(media.identifier)
      return {
        uri: file?.uri ?? null,
        fileName: media.pdfName ?? getBaseName(file?.path ?? stem),
        isAudio: entry.audios?.includes(media),
      }
    })
}

function convertEntry(entry: Entry, context: NoteContext): ImportedMemo {
  const { creationDate, location, timeZone } = entry
  const text = getPlainText(entry).trim()
  const [headingLine = "", title = ""] = /^#{1,6} +(.+)\n*/.exec(text) ?? []
  const transcriptions = (entry.audios ?? []).map(audio => audio.transcription ?? "")
  const labelParts = new Set([location?.userLabel || location?.placeName, location?.localityName])
  return {
    format: "dayOne",
    importKey: entry.uuid
      ? `dayOne:${entry.uuid}`
      : context.createImportKey("dayOne", [creationDate, text]),
    template: "diary",
    title,
    content: joinParagraphs([
      text.slice(headingLine.length),
      ...transcriptions.filter(transcription => !text.includes(transcription)),
    ]),
    eventTime: createEventTime(
      creationDate,
      timeZone ? getZoneOffsetMinutes(timeZone, creationDate) : undefined,
    ),
    isPinned: entry.isPinned,
    location: {
      lat: location?.latitude,
      lng: location?.longitude,
      label: [...labelParts].filter(Boolean).join(", "),
    },
    tagPaths: entry.tags?.map(splitTagPath) ?? [],
    attachments: listAttachments(entry, context),
    moneyEntries: [],
  }
}

/** Returns undefined if `json` is not a Day One journal. */
export function findDayOneEntries(json: unknown): unknown[] | undefined {
  return journalSchema.safeParse(json).data?.entries
}

export function parseDayOneEntry(record: unknown, context: NoteContext): ImportItem {
  try {
    return convertEntry(parseRecord(entrySchema, record), context)
  } catch (error) {
    return toSkippedItem(
      createItemName(entryNameSchema.parse(record).text, getBaseName(context.file.path)),
      error,
    )
  }
}
