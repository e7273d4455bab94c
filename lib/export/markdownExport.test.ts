import { expect, it } from "vitest"
import { parse } from "yaml"

import { createEventTime } from "@/lib/dates/eventTime"
import { listFilesRecursively } from "@/lib/files/directoryListing"
import { EMPTY_FILTER } from "@/lib/filter/memoFilter"
import { insertAttachment } from "@/test/attachmentBuilders"
import {
  createTestDevice,
  extractToDirectory,
  readTextFile,
  type TestDevice,
} from "@/test/backupBuilders"
import { insertMemo } from "@/test/builders"
import { createTestJob } from "@/test/jobs"

import type { ExportProgress } from "./exportTypes"
import { exportMarkdown } from "./markdownExport"

async function exportFiles(device: TestDevice, query = "") {
  const filter = { ...EMPTY_FILTER, query }
  const { uri } = await exportMarkdown(device.database, device, filter, createTestJob())
  const textsByPath: Record<string, string> = {}
  const directoryUri = await extractToDirectory(device, uri)
  for (const file of await listFilesRecursively(device.fileStore, directoryUri)) {
    textsByPath[file.path] = await readTextFile(file.uri)
  }
  return textsByPath
}

function attachPdf({ database, fileStore }: TestDevice, memoKey: number) {
  return insertAttachment(database, fileStore, { memoKey, kind: "pdf", fileName: "Map [1].pdf" })
}

it("writes the front matter, the unchanged Content and a link to each attachment", async () => {
  const device = await createTestDevice()
  const memo = await insertMemo(device.database, {
    template: "diary",
    title: "Fushimi Inari",
    content: "Up at five.\n\n---\n* gates",
    eventTime: createEventTime(Date.parse("2027-04-13T21:10:00Z"), 540),
    lat: 34.9671,
    lng: 135.7727,
    placeLabel: "Kyoto",
    tagPaths: ["Travel/Japan"],
    entries: [{ amountMinor: 1250, category: "Food" }],
    isPinned: true,
  })
  const path = `attachments/${(await attachPdf(device, memo.key)).id}.pdf`

  expect(await exportFiles(device)).toEqual({
    [path]: expect.stringContaining("%PDF"),
    "2027-04-14 Fushimi Inari.md": `---
id: ${memo.id}
title: Fushimi Inari
date: 2027-04-14T06:10:00+09:00
created: 2027-04-14T09:41:00.000Z
updated: 2027-04-14T09:41:00.000Z
template: diary
tags:
  - Travel/Japan
pinned: true
latitude: 34.9671
longitude: 135.7727
place: Kyoto
amounts:
  - date: 2027-04-14
    amount: "-12.50"
    currency: USD
    category: Food
    note: ""
attachments:
  - ${path}
---
Up at five.

---
* gates

[Map 1 .pdf](${path})
`,
  })
})

it.each(["a: b # c", "true", "007", "", "one\n---\ntwo"])(
  "keeps the title %j as text",
  async title => {
    const device = await createTestDevice()
    await insertMemo(device.database, { title, eventTime: createEventTime(1500, -210) })

    const [text = ""] = Object.values(await exportFiles(device))

    expect(parse(text.split(/^---$/m)[1] ?? "")).toMatchObject({
      title,
      date: "1969-12-31T20:30:01.500-03:30",
    })
  },
)

it("gives each memo a safe file name of its own", async () => {
  const device = await createTestDevice()
  for (const title of ["Plan", "plan", "Plan (2)", "../a/b?", "東京 100%"]) {
    await insertMemo(device.database, { title, localTime: "2027-04-01T12:00" })
  }

  const expectedNames = ["Plan", "plan (2)", "Plan (2) (2)", ".. a b", "東京 100%"]
  expect(Object.keys(await exportFiles(device)).sort()).toEqual(
    expectedNames.map(name => `2027-04-01 ${name}.md`).sort(),
  )
})

it("exports only the memos and attachments that match the filter", async () => {
  const device = await createTestDevice()
  const lease = await insertMemo(device.database, { title: "Lease", localTime: "2027-04-01T12:00" })
  const attachment = await attachPdf(device, lease.key)
  await attachPdf(device, (await insertMemo(device.database, { title: "Private" })).key)

  expect(Object.keys(await exportFiles(device, "lease")).sort()).toEqual([
    "2027-04-01 Lease.md",
    `attachments/${attachment.id}.pdf`,
  ])
})

it("leaves no file behind when cancelled", async () => {
  const device = await createTestDevice()
  await insertMemo(device.database)
  const job = createTestJob<ExportProgress>(({ stage }, cancelJob) => {
    if (stage === "compressing") cancelJob()
  })

  await expect(exportMarkdown(device.database, device, EMPTY_FILTER, job)).rejects.toThrow()
  expect(await listFilesRecursively(device.fileStore, device.fileStore.cacheDirectory)).toEqual([])
})
