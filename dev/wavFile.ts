const SAMPLE_RATE = 8000
const HEADER_BYTE_COUNT = 44
const SILENT_SAMPLE = 128

/** Returns an 8-bit mono PCM file. `getAmplitude` maps seconds to a value from −1 to 1. */
export function createWavBytes(
  durationMs: number,
  getAmplitude: (seconds: number) => number = () => 0,
): Uint8Array {
  const sampleCount = Math.round((durationMs / 1000) * SAMPLE_RATE)
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + sampleCount)
  const header = new DataView(bytes.buffer)
  bytes.set(new TextEncoder().encode("RIFF....WAVEfmt ....................data"))
  header.setUint32(4, bytes.length - 8, true)
  header.setUint32(16, 16, true) // Size of the format chunk
  header.setUint16(20, 1, true) // PCM
  header.setUint16(22, 1, true) // Channel count
  header.setUint32(24, SAMPLE_RATE, true)
  header.setUint32(28, SAMPLE_RATE, true) // Bytes per second
  header.setUint16(32, 1, true) // Bytes per frame
  header.setUint16(34, 8, true) // Bits per sample
  header.setUint32(40, sampleCount, true)

  for (let index = 0; index < sampleCount; index++) {
    bytes[HEADER_BYTE_COUNT + index] = SILENT_SAMPLE + 127 * getAmplitude(index / SAMPLE_RATE)
  }
  return bytes
}
