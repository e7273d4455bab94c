const SAMPLE_RATE = 8000
const WAV_HEADER_BYTE_COUNT = 44
const BELL_FREQUENCIES_HZ = [392, 440, 523, 587, 523, 440]

/** Returns a WAV file (8-bit mono PCM) of a bell that strikes once a second. */
export function createSampleAudio(durationSeconds: number): Uint8Array {
  const sampleCount = durationSeconds * SAMPLE_RATE
  const bytes = new Uint8Array(WAV_HEADER_BYTE_COUNT + sampleCount)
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
    const time = index / SAMPLE_RATE
    const frequency = BELL_FREQUENCIES_HZ[Math.floor(time) % BELL_FREQUENCIES_HZ.length] ?? 0
    const amplitude = 50 * Math.exp(-4 * (time % 1))
    bytes[WAV_HEADER_BYTE_COUNT + index] =
      128 + amplitude * Math.sin(2 * Math.PI * frequency * time)
  }
  return bytes
}

function createPageContent([heading, ...lines]: string[]): string {
  const rows = lines.map((line, index) => {
    const y = 690 - index * 56
    return `BT /F1 16 Tf 60 ${y} Td (${line}) Tj ET 0.8 G 60 ${y - 16} m 535 ${y - 16} l S`
  })
  return [`BT /F1 30 Tf 60 756 Td (${heading}) Tj ET`, ...rows].join("\n")
}

/** Returns an A4 PDF. Each page is a heading and its lines, in ASCII without parentheses. */
export function createSamplePdf(pages: string[][]): string {
  const pageReferences = pages.map((_, index) => `${4 + index * 2} 0 R`).join(" ")
  const objects = [
    "<< /Type /Catalog /Pages 2 0 R >>",
    `<< /Type /Pages /Kids [${pageReferences}] /Count ${pages.length} /MediaBox [0 0 595 842]
      /Resources << /Font << /F1 3 0 R >> >> >>`,
    "<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>",
    ...pages
      .map(createPageContent)
      .flatMap((content, index) => [
        `<< /Type /Page /Parent 2 0 R /Contents ${5 + index * 2} 0 R >>`,
        `<< /Length ${content.length} >>\nstream\n${content}\nendstream`,
      ]),
  ]

  let body = "%PDF-1.4\n"
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, "0")} 00000 n \n`
    body += `${index + 1} 0 obj\n${object}\nendobj\n`
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\n`
  return `${body}${crossReferences}${trailer}startxref\n${body.length}\n%%EOF\n`
}
