import { expect, it } from "vitest"
import { z } from "zod"

import { createFakeFileServices } from "@/test/fakes/fileServices"
import { createTestJob } from "@/test/jobs"

import { formatJsonLines, streamJsonLines } from "./jsonLines"

async function readBatches(text: string) {
  const { fileStore } = createFakeFileServices()
  const uri = `${fileStore.cacheDirectory}records.jsonl`
  await fileStore.writeFile(uri, text)
  const batches = []
  const schema = z.object({ text: z.string() })
  for await (const batch of streamJsonLines(fileStore, uri, schema, createTestJob())) {
    batches.push(batch)
  }
  return batches
}

it("reads a large file in several batches without splitting a character", async () => {
  const records = Array.from({ length: 900 }, (_, index) => ({ text: "東🙂".repeat(index) }))

  const batches = await readBatches(formatJsonLines(records))

  expect(batches.length).toBeGreaterThan(4)
  expect(batches.flat()).toEqual(records)
})

it("reads a line that is longer than a chunk", async () => {
  const records = [{ text: "a" }, { text: "京".repeat(700_000) }, { text: "b" }]

  expect((await readBatches(formatJsonLines(records))).flat()).toEqual(records)
})

it("accepts a byte order mark, CRLF, blank lines and a missing final line break", async () => {
  const batches = await readBatches('\ufeff{"text":"a"}\r\n\r\n{"text":"b"}')

  expect(batches.flat()).toEqual([{ text: "a" }, { text: "b" }])
})
