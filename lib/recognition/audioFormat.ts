import type { FileStore } from "@/lib/services/fileServices"
import type { AudioFormat } from "@/lib/services/transcriber"

type ReadView = (offset: number, byteCount: number) => Promise<DataView>

/** Covers the chunks that precede a WAV's format, or the boxes that precede an MP4's. */
const SEARCH_BYTE_COUNT = 4096
const MAX_BOX_HEADER_BYTE_COUNT = 16
const AAC_LC_OBJECT_TYPE = 2
const AAC_SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000,
]

/** Ends where the body of the "fmt " chunk starts. */
const WAV_FORMAT_PATTERN = /^RIFF.{4}WAVE.*?fmt .{4}(?=.{8})/s
/** Ends where the AudioSpecificConfig of ISO 14496-3 starts, inside descriptors 3, 4 and 5. */
const AAC_CONFIG_PATTERN = /^.*?esds.{4}\x03.{4,7}\x04\x80{0,3}.\x40.{12}\x05\x80{0,3}.(?=.{2})/s

function findPatternEnd(view: DataView, pattern: RegExp): number | undefined {
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength)
  return pattern.exec(String.fromCharCode(...bytes))?.[0].length
}

function createFormat(sampleRate: number | undefined, channelCount: number): AudioFormat | null {
  return sampleRate && channelCount ? { sampleRate, channelCount } : null
}

function parseAacFormat(movieBox: DataView): AudioFormat | null {
  const offset = findPatternEnd(movieBox, AAC_CONFIG_PATTERN)
  if (offset === undefined) return null
  const config = movieBox.getUint16(offset)
  const sampleRate = AAC_SAMPLE_RATES[(config >> 7) & 0xf]
  if (config >> 11 !== AAC_LC_OBJECT_TYPE) return null
  return createFormat(sampleRate, (config >> 3) & 0xf)
}

/** A recorder writes the "moov" box last, so the top-level boxes are skipped one by one. */
async function readMp4Format(readView: ReadView, offset = 0): Promise<AudioFormat | null> {
  const header = await readView(offset, MAX_BOX_HEADER_BYTE_COUNT)
  if (header.byteLength < MAX_BOX_HEADER_BYTE_COUNT) return null
  if (findPatternEnd(header, /^.{4}moov/s))
    return parseAacFormat(await readView(offset, SEARCH_BYTE_COUNT))
  // A size of 1 means that a 64-bit size follows the type.
  const boxSize =
    header.getUint32(0) === 1
      ? header.getUint32(8) * 2 ** 32 + header.getUint32(12)
      : header.getUint32(0)
  return boxSize > 0 ? readMp4Format(readView, offset + boxSize) : null
}

/** Reads the format of a WAV file, or of AAC in MP4. Resolves to null for any other file. */
export async function readAudioFormat(
  fileStore: Pick<FileStore, "readBytes">,
  uri: string,
): Promise<AudioFormat | null> {
  const readView: ReadView = async (offset, byteCount) => {
    const bytes = await fileStore.readBytes(uri, offset, byteCount)
    return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  }
  const header = await readView(0, SEARCH_BYTE_COUNT)
  if (findPatternEnd(header, /^.{4}ftyp/s)) return readMp4Format(readView)
  const offset = findPatternEnd(header, WAV_FORMAT_PATTERN)
  if (offset === undefined) return null
  return createFormat(header.getUint32(offset + 4, true), header.getUint16(offset + 2, true))
}
