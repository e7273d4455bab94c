import { ValidationError } from "@/lib/errors/validationError"
import type { JobContext } from "@/lib/jobs/job"
import type { FileStore } from "@/lib/services/fileServices"

import { findDayOneEntries, parseDayOneEntry } from "./dayOne"
import { readEvernoteNotes } from "./evernote"
import { parseJson } from "./json"
import { isKeepNote, parseKeepNote } from "./keep"
import { parseMarkdownNote } from "./markdown"
import type { NoteContext } from "./noteContext"
import { createFileIndex } from "../fileIndex"
import { decodeText, prefetchFiles, readWholeFile, type PrefetchedFile } from "../fileReading"
import { isSkippedItem, toSkippedItem, type ImportItem } from "../importItem"
import { createImportKeyFactory } from "../importKey"
import { getBaseName, getDirectoryPath, getFileType, type SourceFile } from "../sourceFiles"
import type { TextEncoding } from "../textEncodings"

export interface NoteSource {
  type: "notes"
  directoryUri: string
  files: SourceFile[]
  /** Of Markdown and text files. */
  encoding?: TextEncoding
}

/** Recognizes the format of each file, and yields its notes and whatever is left out. */
export async function* readNotes(
  fileStore: FileStore,
  { files, directoryUri, encoding }: NoteSource,
  job: JobContext,
): AsyncGenerator<ImportItem> {
  const {
    json = [],
    enex = [],
    text = [],
    csv = [],
    zip = [],
    other = [],
  } = Object.groupBy(files, file => getFileType(file.path) ?? "other")
  const sharedContext = { ...createFileIndex(other), createImportKey: createImportKeyFactory() }
  const keepDirectoryPaths = new Set<string>()
  const attachedUris = new Set<string | null>()

  /** Takeout adds an HTML copy of each note, an HTML index and a text file of all labels. */
  function isKeepCompanion({ path }: SourceFile): boolean {
    if (path.endsWith(".html")) return keepDirectoryPaths.size > 0
    // Outside a ZIP, any other text file was picked on purpose.
    const isLabelList = path.includes("/") ? path.endsWith(".txt") : path === "Labels.txt"
    return isLabelList && keepDirectoryPaths.has(getDirectoryPath(path))
  }

  function* readJsonNotes(
    value: unknown,
    context: NoteContext,
    fileJob: JobContext,
  ): Generator<ImportItem> {
    if (isKeepNote(value)) {
      keepDirectoryPaths.add(getDirectoryPath(context.file.path))
      yield parseKeepNote(value, context)
      return
    }
    const entries = findDayOneEntries(value)
    if (!entries)
      throw new ValidationError(
        "importFormatUnknown",
        `path ${context.file.path} has no known JSON structure`,
      )
    for (const [index, entry] of entries.entries()) {
      fileJob.reportProgress(index / entries.length)
      yield parseDayOneEntry(entry, context)
    }
  }

  async function readFileNotes(
    { file, index, bytes }: PrefetchedFile,
    fileJob: JobContext,
  ): Promise<Iterable<ImportItem> | AsyncIterable<ImportItem>> {
    const context = { ...sharedContext, file }
    if (file.path.includes("/.trash/"))
      return [{ name: getBaseName(file.path), code: "importNoteTrashed" }]
    const fileType = getFileType(file.path)
    if (fileType === "enex") {
      return readEvernoteNotes(fileStore, context, `${directoryUri}resources/${index}/`, fileJob)
    }
    const allBytes = bytes ?? (await readWholeFile(fileStore, file.uri))
    return fileType === "json"
      ? readJsonNotes(parseJson(decodeText(allBytes)), context, fileJob)
      : [parseMarkdownNote(decodeText(allBytes, encoding), context)]
  }

  // JSON comes first, because it tells which text files belong to Keep.
  const noteFiles = [...json, ...enex, ...text]
  for await (const prefetchedFile of prefetchFiles(fileStore, noteFiles)) {
    const { file, index } = prefetchedFile
    if (isKeepCompanion(file)) continue
    const reportProgress = (fraction: number): void =>
      job.reportProgress((index + fraction) / noteFiles.length)
    reportProgress(0)
    try {
      for await (const item of await readFileNotes(prefetchedFile, { ...job, reportProgress })) {
        if (!isSkippedItem(item)) item.attachments.forEach(({ uri }) => attachedUris.add(uri))
        yield item
      }
    } catch (error) {
      yield toSkippedItem(getBaseName(file.path), error)
    }
  }

  for (const file of csv) yield { name: getBaseName(file.path), code: "csvNotAlone" }
  for (const file of [...zip, ...other]) {
    if (!attachedUris.has(file.uri) && !isKeepCompanion(file)) {
      yield { name: getBaseName(file.path), code: "importFormatUnknown" }
    }
  }
}
