import { expect, it } from "vitest"

import { writeSourceFile } from "@/test/attachmentBuilders"
import { buildDatedArchive } from "@/test/datedArchive"
import { createFakeFileServices } from "@/test/fakes/fileServices"

import { readArchiveEntryTimes } from "./archiveEntryTimes"

async function readTimes(archive: Uint8Array) {
  const { fileStore } = createFakeFileServices()
  const { uri } = await writeSourceFile(fileStore, "Notes.zip", archive)
  return Object.fromEntries(await readArchiveEntryTimes(fileStore, uri))
}

it.each([false, true])("reads the time of each entry (zip64: %s)", async zip64 => {
  const localTimes = { "a.md": "2016-02-29T23:59:58", "Cafe\u0301/b.md": "2021-12-01T08:30:00" }

  expect(await readTimes(await buildDatedArchive(localTimes, { zip64 }))).toEqual({
    "a.md": Date.parse("2016-02-29T23:59:58"),
    "Café/b.md": Date.parse("2021-12-01T08:30:00"),
  })
})

it("gives no time for the placeholder date of 1980", async () => {
  const archive = await buildDatedArchive({ "a.md": "1980-01-01T00:00:00" })

  expect(await readTimes(archive)).toStrictEqual({ "a.md": undefined })
})
