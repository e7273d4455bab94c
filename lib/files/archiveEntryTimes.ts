// The phones' ZIP library neither lists modification times nor sets them on iOS, so they are read
// from the central directory. Offsets follow sections 4.3.12 to 4.3.16 of PKWARE's APPNOTE.
import type { FileStore } from "@/lib/services/fileServices"

const END_RECORD = { signature: 0x06054b50, length: 22, directorySize: 12, directoryOffset: 16 }
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20, recordOffset: 8 }
const ZIP64_END_RECORD = { length: 56, directorySize: 40, directoryOffset: 48 }
const ENTRY_HEADER = {
  signature: 0x02014b50,
  length: 46,
  time: 12,
  date: 14,
  pathLength: 28,
  extraLength: 30,
  commentLength: 32,
}
const MAX_TRAILER_LENGTH = ZIP64_LOCATOR.length + END_RECORD.length + 0xffff
const DOS_EPOCH_YEAR = 1980

interface ByteRange {
  offset: number
  byteCount: number
}

/** Reads an unsigned little-endian integer. Bytes past the end count as zero. */
function readInteger(bytes: Uint8Array, offset: number, byteCount: number): number {
  return bytes.subarray(offset, offset + byteCount).reduceRight((sum, byte) => sum * 256 + byte, 0)
}

async function findCentralDirectory(
  fileStore: FileStore,
  uri: string,
  fileSize: number,
): Promise<ByteRange> {
  const trailerOffset = Math.max(fileSize - MAX_TRAILER_LENGTH, 0)
  const trailer = await fileStore.readBytes(uri, trailerOffset, MAX_TRAILER_LENGTH)
  let endIndex = trailer.length - END_RECORD.length
  while (endIndex > 0 && readInteger(trailer, endIndex, 4) !== END_RECORD.signature) endIndex -= 1

  const locatorIndex = endIndex - ZIP64_LOCATOR.length
  if (readInteger(trailer, locatorIndex, 4) !== ZIP64_LOCATOR.signature) {
    return {
      offset: readInteger(trailer, endIndex + END_RECORD.directoryOffset, 4),
      byteCount: readInteger(trailer, endIndex + END_RECORD.directorySize, 4),
    }
  }
  const recordOffset = readInteger(trailer, locatorIndex + ZIP64_LOCATOR.recordOffset, 8)
  const record = await fileStore.readBytes(uri, recordOffset, ZIP64_END_RECORD.length)
  return {
    offset: readInteger(record, ZIP64_END_RECORD.directoryOffset, 8),
    byteCount: readInteger(record, ZIP64_END_RECORD.directorySize, 8),
  }
}

/** Both fields are local wall-clock time. Tools that record no time write the epoch's year. */
function convertDosTime(date: number, time: number): number | undefined {
  const year = DOS_EPOCH_YEAR + (date >> 9)
  if (year === DOS_EPOCH_YEAR) return undefined
  const monthIndex = ((date >> 5) & 0xf) - 1
  const [hour, minute, second] = [time >> 11, (time >> 5) & 0x3f, (time & 0x1f) * 2]
  return new Date(year, monthIndex, date & 0x1f, hour, minute, second).getTime()
}

/** Returns the modification time of each entry of a readable ZIP file, by its path in NFC. */
export async function readArchiveEntryTimes(
  fileStore: FileStore,
  archiveUri: string,
): Promise<Map<string, number | undefined>> {
  const fileSize = (await fileStore.getFileSize(archiveUri)) ?? 0
  const { offset, byteCount } = await findCentralDirectory(fileStore, archiveUri, fileSize)
  let bytes = await fileStore.readBytes(archiveUri, offset, Math.min(byteCount, fileSize))
  const readField = (name: keyof typeof ENTRY_HEADER): number =>
    readInteger(bytes, ENTRY_HEADER[name], 2)

  const decoder = new TextDecoder()
  const timesByPath = new Map<string, number | undefined>()
  while (readInteger(bytes, 0, 4) === ENTRY_HEADER.signature) {
    const pathEndIndex = ENTRY_HEADER.length + readField("pathLength")
    const path = decoder.decode(bytes.subarray(ENTRY_HEADER.length, pathEndIndex))
    timesByPath.set(path.normalize("NFC"), convertDosTime(readField("date"), readField("time")))
    bytes = bytes.subarray(pathEndIndex + readField("extraLength") + readField("commentLength"))
  }
  return timesByPath
}
