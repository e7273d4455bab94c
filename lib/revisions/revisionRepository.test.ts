import { expect, it } from "vitest"

import { deleteMemos } from "@/lib/workflows/deleteMemos"
import { insertMemo } from "@/test/builders"
import { createTestDatabase } from "@/test/database"
import { createFakeClock } from "@/test/fakes/clock"

import { listRevisions, saveRevision } from "./revisionRepository"

async function createMemoWithRevisions(contents: string[]) {
  const clock = createFakeClock()
  const database = await createTestDatabase(clock)
  const memoKey = (await insertMemo(database)).key
  for (const content of contents) await saveRevision(database, { memoKey, content })
  const listContents = async () =>
    (await listRevisions(database, memoKey)).map(revision => revision.content)
  return { clock, database, memoKey, listContents }
}

const createContents = (count: number) => Array.from({ length: count }, (_, index) => `v${index}`)

it("retains the newest 20 revisions", async () => {
  const { listContents } = await createMemoWithRevisions(createContents(23))

  expect(await listContents()).toEqual(createContents(23).slice(3).toReversed())
})

it("prunes no revision of another memo", async () => {
  const { database, listContents } = await createMemoWithRevisions(["only"])
  const memoKey = (await insertMemo(database)).key

  for (const content of createContents(21)) await saveRevision(database, { memoKey, content })

  expect(await listContents()).toEqual(["only"])
})

it("retains a new revision after the clock was set back", async () => {
  const { clock, database, memoKey, listContents } = await createMemoWithRevisions(
    createContents(20),
  )
  clock.setTime("2001-01-01T00:00")

  await saveRevision(database, { memoKey, content: "new" })

  expect(await listContents()).toContain("new")
})

it("moves repeated content to the top", async () => {
  const { listContents } = await createMemoWithRevisions(["a", "b", "a"])

  expect(await listContents()).toEqual(["a", "b"])
})

it("skips blank content", async () => {
  const { listContents } = await createMemoWithRevisions(["", " \n"])

  expect(await listContents()).toEqual([])
})

it("deletes the revisions with their memo", async () => {
  const { database, memoKey, listContents } = await createMemoWithRevisions(["a"])

  await deleteMemos(database, [memoKey])

  expect(await listContents()).toEqual([])
})
