// A recording has no attachment row until it is saved. Until then, a journal entry names its file
// and its memo, so that the launch after a crash can find both.
import {
  decodeSourceUri,
  encodeSourceUri,
  resolveStoredPath,
} from "@/lib/attachments/attachmentPaths"
import { logError } from "@/lib/errors/logError"
import { getFileName } from "@/lib/files/uris"
import type { FileStore } from "@/lib/services/fileServices"

const JOURNAL_DIRECTORY = "recording-journal/"

export interface JournalEntry {
  memoKey: number
  /** The absolute URI of the recording. */
  uri: string
}

function getEntryUri(fileStore: FileStore, recordingUri: string): string {
  return resolveStoredPath(fileStore, `${JOURNAL_DIRECTORY}${getFileName(recordingUri)}.json`)
}

export async function writeJournalEntry(fileStore: FileStore, entry: JournalEntry): Promise<void> {
  const json = JSON.stringify({ ...entry, uri: encodeSourceUri(fileStore, entry.uri) })
  const temporaryUri = `${fileStore.cacheDirectory}recording-journal.json`
  // After a kill, the entry is whole or absent.
  await fileStore.writeFile(temporaryUri, json)
  await fileStore.moveFile(temporaryUri, getEntryUri(fileStore, entry.uri))
}

export function deleteJournalEntry(fileStore: FileStore, recordingUri: string): Promise<void> {
  return fileStore.deleteEntry(getEntryUri(fileStore, recordingUri))
}

async function readJournalEntry(fileStore: FileStore, entryUri: string): Promise<JournalEntry> {
  const bytes = await fileStore.readBytes(entryUri, 0, (await fileStore.getFileSize(entryUri)) ?? 0)
  const entry = JSON.parse(new TextDecoder().decode(bytes)) as JournalEntry
  return { ...entry, uri: decodeSourceUri(fileStore, entry.uri) }
}

export async function listJournalEntries(fileStore: FileStore): Promise<JournalEntry[]> {
  const files = await fileStore.listEntries(resolveStoredPath(fileStore, JOURNAL_DIRECTORY))
  // A power cut can leave an entry empty, which must not hide the others.
  const entries = await Promise.all(
    files.map(file => readJournalEntry(fileStore, file.uri).catch(logError)),
  )
  return entries.flatMap(entry => entry ?? [])
}
