import type { z } from "zod"

import { yieldToEventLoop, type JobContext } from "@/lib/jobs/job"
import type { FileStore } from "@/lib/services/fileServices"

import { createDamagedBackupError } from "./backupFormat"

const CHUNK_BYTE_COUNT = 512 * 1024
/** Several times the largest memo with all of its revisions. */
const MAX_LINE_BYTE_COUNT = 64 * 1024 * 1024
const LINE_FEED = 0x0a

export function formatJsonLines(records: object[]): string {
  return records.map(record => `${JSON.stringify(record)}\n`).join("")
}

/** Returns undefined for text that is not JSON. */
export function tryParseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}

export function validateRecord<Output>(schema: z.ZodType<Output>, value: unknown): Output {
  const result = schema.safeParse(value)
  if (!result.success) throw createDamagedBackupError(`Invalid record: ${result.error.message}`)
  return result.data
}

/** Reads at least one line, and only whole lines. The result is empty at the end of the file. */
async function readWholeLines(
  fileStore: FileStore,
  uri: string,
  offset: number,
): Promise<Uint8Array> {
  for (let byteCount = CHUNK_BYTE_COUNT; byteCount <= MAX_LINE_BYTE_COUNT; byteCount *= 2) {
    const bytes = await fileStore.readBytes(uri, offset, byteCount)
    if (bytes.length < byteCount) return bytes
    const endIndex = bytes.lastIndexOf(LINE_FEED) + 1
    if (endIndex > 0) return bytes.subarray(0, endIndex)
  }
  throw createDamagedBackupError(
    `The line at offset ${offset} exceeds ${MAX_LINE_BYTE_COUNT} bytes`,
  )
}

/** Yields validated records in batches of bounded size. Progress is the fraction of bytes read. */
export async function* streamJsonLines<Output>(
  fileStore: FileStore,
  uri: string,
  schema: z.ZodType<Output>,
  { signal, reportProgress }: JobContext,
): AsyncGenerator<Output[]> {
  const fileSize = (await fileStore.getFileSize(uri)) ?? 0
  const decoder = new TextDecoder()
  let offset = 0
  let bytes = await readWholeLines(fileStore, uri, offset)
  while (bytes.length > 0) {
    yield decoder
      .decode(bytes)
      .split("\n")
      .filter(line => line.trim() !== "")
      .map(line => validateRecord(schema, tryParseJson(line)))
    offset += bytes.length
    reportProgress(offset / fileSize)
    await yieldToEventLoop(signal)
    bytes = await readWholeLines(fileStore, uri, offset)
  }
}

export async function readJsonLines<Output>(
  fileStore: FileStore,
  uri: string,
  schema: z.ZodType<Output>,
  signal: AbortSignal,
): Promise<Output[]> {
  const batches: Output[][] = []
  const job = { signal, reportProgress: () => undefined }
  for await (const batch of streamJsonLines(fileStore, uri, schema, job)) batches.push(batch)
  return batches.flat()
}
