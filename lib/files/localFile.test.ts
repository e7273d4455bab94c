import { expect, it } from "vitest"

import { writeSourceFile } from "@/test/attachmentBuilders"
import { createFakeFileServices } from "@/test/fakes/fileServices"

import { ensureLocalFile } from "./localFile"

it.each([
  { description: "moves a picker's copy", isTemporary: true, expectedSourceSize: null },
  { description: "leaves the user's own file in place", isTemporary: false, expectedSourceSize: 4 },
])("$description", async ({ isTemporary, expectedSourceSize }) => {
  const { fileStore } = createFakeFileServices()
  const source = { ...(await writeSourceFile(fileStore, "Note.md", "Text")), isTemporary }

  const uri = await ensureLocalFile(fileStore, source, `${fileStore.cacheDirectory}job/`)

  expect(await fileStore.getFileSize(uri)).toBe(4)
  expect(await fileStore.getFileSize(source.uri)).toBe(expectedSourceSize)
})
