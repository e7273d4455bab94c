import { expect, it } from "vitest"

import { getMemoText } from "@/lib/memos/memoRepository"
import { insertMemo } from "@/test/builders"
import { createTestDatabase } from "@/test/database"
import { createFakeClock } from "@/test/fakes/clock"

import { listRevisions } from "./revisionRepository"
import { createTextWriter, SESSION_TIMEOUT_MS } from "./textWriter"

async function startSession() {
  const clock = createFakeClock()
  const database = await createTestDatabase(clock)
  const memoKey = (await insertMemo(database, { content: "one" })).key
  const listContents = async () =>
    (await listRevisions(database, memoKey)).map(revision => revision.content)
  return { clock, database, memoKey, listContents, saveText: createTextWriter(database, memoKey) }
}

it("stores one revision for a session with several saves", async () => {
  const { saveText, listContents } = await startSession()

  await saveText({ content: "one two" })
  await saveText({ content: "one two three" })

  expect(await listContents()).toEqual(["one"])
})

it("stores no further revisions while the draft holds pasted null characters", async () => {
  const { database, memoKey, saveText, listContents } = await startSession()

  await saveText({ content: "\0one two\0" })
  await saveText({ content: "\0one two\0!" })

  expect((await getMemoText(database, memoKey)).content).toBe("one two!")
  expect(await listContents()).toEqual(["one"])
})

it("stores another revision in the next session", async () => {
  const { database, memoKey, saveText, listContents } = await startSession()
  await saveText({ content: "one two" })

  await createTextWriter(database, memoKey)({ content: "one two three" })

  expect(await listContents()).toEqual(["one two", "one"])
})

it("starts a new session after the timeout", async () => {
  const { clock, saveText, listContents } = await startSession()
  await saveText({ content: "one two" })

  clock.advanceTime(SESSION_TIMEOUT_MS)
  await saveText({ content: "one two three" })

  expect(await listContents()).toEqual(["one two", "one"])
})

it("stores a revision before a save that removes most of the Content", async () => {
  const { saveText, listContents } = await startSession()
  await saveText({ content: "one two three" })

  await saveText({ content: "o" })

  expect(await listContents()).toEqual(["one two three", "one"])
})

it("stores no revision until the Content changes", async () => {
  const { saveText, listContents } = await startSession()
  await saveText({ title: "Title" })
  await saveText({ content: "one" })
  expect(await listContents()).toEqual([])

  await saveText({ content: "one two" })

  expect(await listContents()).toEqual(["one"])
})

it("stores the session's revision when the first save is retried after a failure", async () => {
  const { saveText, listContents } = await startSession()
  await expect(saveText({ title: "x".repeat(201), content: "one two" })).rejects.toThrow()

  await saveText({ content: "one two" })

  expect(await listContents()).toEqual(["one"])
})
