import { expect, it } from "vitest"

import { readAudioFormat } from "./audioFormat"

function readFormat(...parts: Buffer[]) {
  const bytes = Buffer.concat(parts)
  const readBytes = async (_uri: string, offset: number, count: number) =>
    bytes.subarray(offset, offset + count)
  return readAudioFormat({ readBytes }, "file:///audio")
}

function buildBox(type: string, body: Buffer) {
  const header = Buffer.from(`size${type}`)
  header.writeUint32BE(body.length + 8)
  return Buffer.concat([header, body])
}

it.each([
  ["1408", { sampleRate: 16_000, channelCount: 1 }],
  ["1210", { sampleRate: 44_100, channelCount: 2 }],
  ["2b92", null],
])("reads the AAC configuration %s behind the media data as %j", async (config, expected) => {
  const descriptors = `00000000 0380808022 000000 0480808014 40${"00".repeat(12)} 0580808002 ${config}`

  const format = await readFormat(
    buildBox("ftyp", Buffer.from("M4A isom")),
    buildBox("mdat", Buffer.alloc(50_000)),
    buildBox("moov", buildBox("esds", Buffer.from(descriptors.replaceAll(" ", ""), "hex"))),
  )

  expect(format).toEqual(expected)
})

it("reads a WAV header", async () => {
  const format = await readFormat(
    Buffer.from("RIFFsizeWAVEfmt size"),
    Buffer.from("0100020080bb0000", "hex"),
  )

  expect(format).toEqual({ sampleRate: 48_000, channelCount: 2 })
})

it("returns null for an MP4 without a movie box", async () => {
  expect(await readFormat(buildBox("ftyp", Buffer.from("M4A isom")))).toBeNull()
})

it("returns null for another format", async () => {
  expect(await readFormat(Buffer.from("OggS"))).toBeNull()
})
