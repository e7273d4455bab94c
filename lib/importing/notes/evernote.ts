import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding.js"

import { parseWrittenTime } from "@/lib/dates/writtenTime"
import { ValidationError } from "@/lib/errors/validationError"
import { yieldToEventLoop, type JobContext } from "@/lib/jobs/job"
import type { FileStore } from "@/lib/services/fileServices"

import { createEnexStream, type EnexNote } from "./enexStream"
import { convertEnmlToText } from "./enml"
import type { NoteContext } from "./noteContext"
import { getNonzeroFileSize } from "../fileReading"
import {
  createItemName,
  formatChecklistItem,
  joinParagraphs,
  splitTagPath,
  type ImportItem,
} from "../importItem"

const CHUNK_BYTE_COUNT = 256 * 1024
const BYTE_ORDER_MARK_LENGTH = 3

function* convertNote(
  { fields, resources, tasks }: EnexNote,
  context: NoteContext,
): Generator<ImportItem> {
  const getField = (name: string): string => fields[name]?.[0] ?? ""
  const title = getField("title")
  const checklist = tasks.map(task =>
    formatChecklistItem(task.title?.[0] ?? "", task.taskStatus?.[0] === "completed"),
  )
  const content = joinParagraphs([
    convertEnmlToText(getField("content")),
    checklist.join("\n"),
    getField("source-url"),
  ])
  const name = createItemName(title, content)
  if (getField("deleted") || getField("active") === "false") {
    yield { name, code: "importNoteTrashed" }
    return
  }

  const dateText = getField("created") || getField("updated")
  const eventTime = parseWrittenTime(dateText, "yearFirst") ?? undefined
  if (dateText && !eventTime) yield { name, code: "importDateIgnored", values: { value: dateText } }
  if (getField("content").includes("<en-crypt")) yield { name, code: "importTextEncrypted" }
  yield {
    format: "evernote",
    importKey: context.createImportKey("evernote", [dateText, title, content]),
    template: "general",
    title,
    content,
    eventTime,
    location: {
      lat: parseFloat(getField("latitude")),
      lng: parseFloat(getField("longitude")),
      label: getField("place-name"),
    },
    tagPaths: fields.tag?.map(splitTagPath) ?? [],
    attachments: resources.map(resource => ({
      uri: resource.isDamaged || !resource.fields.data ? null : resource.uri,
      fileName: resource.fields["file-name"]?.[0] ?? "",
      isAudio: resource.fields.mime?.[0]?.startsWith("audio/"),
    })),
    moneyEntries: [],
  }
}

/** Streams the notes of an ENEX file, and writes their resources under `resourceDirectoryUri`. */
export async function* readEvernoteNotes(
  fileStore: FileStore,
  context: NoteContext,
  resourceDirectoryUri: string,
  job: JobContext,
): AsyncGenerator<ImportItem> {
  const { uri } = context.file
  const byteCount = await getNonzeroFileSize(fileStore, uri)
  const firstBytes = await fileStore.readBytes(uri, 0, BYTE_ORDER_MARK_LENGTH)
  const decoder = new TextDecoder(getBOMEncoding(firstBytes) ?? "utf-8")
  let resourceCount = 0
  const stream = createEnexStream(() => `${resourceDirectoryUri}${resourceCount++}`)

  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    await yieldToEventLoop(job.signal)
    job.reportProgress(offset / byteCount)
    const bytes = await fileStore.readBytes(uri, offset, CHUNK_BYTE_COUNT)
    const { writes, notes } = stream.parseChunk(decoder.decode(bytes, { stream: true }))
    for (const write of writes) await fileStore.appendFile(write.uri, write.bytes)
    for (const note of notes) yield* convertNote(note, context)
  }
  if (!stream.isComplete()) {
    throw new ValidationError("importEnexIncomplete", `uri ${uri} has no </en-export>`)
  }
}
