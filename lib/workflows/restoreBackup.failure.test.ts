import { readFile, truncate, writeFile } from "node:fs/promises"

import { expect, it, vi } from "vitest"

import { deleteUncommittedFiles } from "@/lib/backup/restoredFiles"
import { openDatabase } from "@/lib/database/openDatabase"
import { listFilesRecursively } from "@/lib/files/directoryListing"
import { ArchiveError } from "@/lib/services/archiver"
import { insertAttachment } from "@/test/attachmentBuilders"
import {
  backUpDevice,
  captureLibraryState,
  createTestDevice,
  editArchiveEntry,
  extractToDirectory,
  restoreDevice,
  zipDirectory,
} from "@/test/backupBuilders"
import { insertMemo } from "@/test/builders"
import { createTestJob } from "@/test/jobs"

import type { RestoreProgress } from "./restoreBackup"

async function createScenario(password?: string) {
  const source = await createTestDevice()
  const services = await createTestDevice()
  // This database runs on the connection that `setSqlFault` controls.
  const target = { ...services, database: await openDatabase(services) }
  for (const [index, { database, fileStore }] of [source, target].entries()) {
    const memo = await insertMemo(database, { tagPaths: [`Home/${index}`], entries: [{}] })
    await insertAttachment(database, fileStore, { memoKey: memo.key, kind: "pdf" })
  }
  const expectedState = await captureLibraryState(target)

  async function expectRefusal(result: Promise<unknown>, expectedError: object) {
    await expect(result).rejects.toMatchObject(expectedError)
    expect(await captureLibraryState(target)).toEqual(expectedState)
    expect(await listFilesRecursively(target.fileStore, target.fileStore.cacheDirectory)).toEqual(
      [],
    )
  }

  return { source, target, expectedState, expectRefusal, uri: await backUpDevice(source, password) }
}

async function editBytes(uri: string, editText: (text: string) => string) {
  await writeFile(new URL(uri), editText(await readFile(new URL(uri), "latin1")), "latin1")
}

it("refuses a wrong password", async () => {
  const { target, uri, expectRefusal } = await createScenario("secret")

  const result = restoreDevice(target, uri, { password: "Secret" })

  await expectRefusal(result, { code: "archiveWrongPassword" })
})

it("reports damage, not a wrong password, for an entry that fails after the manifest", async () => {
  const { target, uri, expectRefusal } = await createScenario("secret")
  const { extractArchive } = target.archiver
  vi.spyOn(target.archiver, "extractArchive")
    .mockImplementationOnce(extractArchive)
    .mockRejectedValue(new ArchiveError("wrongPassword", "failed to read zip entry"))

  await expectRefusal(restoreDevice(target, uri, { password: "secret" }), { code: "backupDamaged" })
})

it.each([0, 700])("refuses an archive that is truncated to %i bytes", async byteCount => {
  const { target, uri, expectRefusal } = await createScenario()
  await truncate(new URL(uri), byteCount)

  await expectRefusal(restoreDevice(target, uri), { code: "archiveUnreadable" })
})

it("refuses an attachment that does not match its checksum", async () => {
  const { target, uri, expectRefusal } = await createScenario()
  const bytes = await readFile(new URL(uri))
  // The first entry's data follows its 30-byte header, its name and its extra field.
  const offset = 30 + bytes.readUInt16LE(26) + bytes.readUInt16LE(28) + 3
  bytes.writeUInt8(bytes.readUInt8(offset) ^ 1, offset)
  await writeFile(new URL(uri), bytes)

  await expectRefusal(restoreDevice(target, uri), { code: "archiveUnreadable" })
})

it.each(["../a.jsonl", "/abc.jsonl", "..\\a.jsonl"])("refuses the entry path %s", async path => {
  const { target, uri, expectRefusal } = await createScenario()
  await editBytes(uri, text => text.replaceAll("tags.jsonl", path))

  await expectRefusal(restoreDevice(target, uri), { code: "archiveUnsafePath" })
})

it("refuses an archive that expands past free space before extracting anything", async () => {
  const { source, target, uri, expectRefusal } = await createScenario()
  const largeUri = await editArchiveEntry(source, uri, "memos.jsonl", () => " ".repeat(5_000_000))
  vi.spyOn(target.fileStore, "getFreeByteCount").mockResolvedValue(1_000_000)
  const extractArchive = vi.spyOn(target.archiver, "extractArchive")

  await expectRefusal(restoreDevice(target, largeUri), { code: "freeSpaceInsufficient" })
  expect(extractArchive).not.toHaveBeenCalled()
})

it.each([
  ["manifest.json", "backupForeign"],
  ["memos.jsonl", "backupDamaged"],
  ["attachments", "backupDamaged"],
])("refuses an archive without %s", async (path, code) => {
  const { source, target, uri, expectRefusal } = await createScenario()

  await expectRefusal(restoreDevice(target, await editArchiveEntry(source, uri, path, null)), {
    code,
  })
})

it.each([
  ["another app's manifest", "manifest.json", "sheaf-backup", "other", "backupForeign"],
  [
    "a newer format",
    "manifest.json",
    /"formatVersion": 1.*/s,
    '"formatVersion": 2}',
    "backupTooNew",
  ],
  ["a line that is not JSON", "memos.jsonl", /}\n$/, "", "backupDamaged"],
  ["a missing memo", "memos.jsonl", /.*/, "", "backupDamaged"],
  [
    "a fractional amount",
    "memos.jsonl",
    '"amountMinor":1000',
    '"amountMinor":10.5',
    "backupDamaged",
  ],
  ["an unknown currency", "memos.jsonl", "USD", "ZZZ", "backupDamaged"],
  ["an unknown tag", "memos.jsonl", '"tagIds":["', '"tagIds":["x', "backupDamaged"],
  [
    "a file path that escapes",
    "memos.jsonl",
    "attachments/",
    "attachments/../../",
    "backupDamaged",
  ],
  ["a tag without its parent", "tags.jsonl", '["Home",', '["Away",', "backupDamaged"],
])("refuses %s", async (_description, path, pattern, replacement, code) => {
  const { source, target, uri, expectRefusal } = await createScenario()
  const editedUri = await editArchiveEntry(source, uri, path, text =>
    text.replace(pattern, replacement),
  )

  await expectRefusal(restoreDevice(target, editedUri), { code })
})

it("refuses two memos with one id", async () => {
  const { source, target, expectRefusal } = await createScenario()
  await insertMemo(source.database)
  const uri = await editArchiveEntry(source, await backUpDevice(source), "memos.jsonl", text =>
    text.replace(/^{"id":"[^"]+"/gm, '{"id":"same"'),
  )

  await expectRefusal(restoreDevice(target, uri), { code: "backupDamaged" })
})

it("accepts a backup that was unzipped and zipped again inside a directory", async () => {
  const { source, target, uri } = await createScenario()
  const parentUri = new URL("../", await extractToDirectory(source, uri)).href

  const counts = await restoreDevice(target, await zipDirectory(source, parentUri))

  expect(counts.addedCount).toBe(1)
})

it.each([0, 0.3, 0.6, 1])("changes nothing when cancelled at progress %f", async fraction => {
  const { target, uri, expectRefusal } = await createScenario()
  const job = createTestJob<RestoreProgress>((progress, cancelJob) => {
    if (progress.fraction >= fraction) cancelJob()
  })

  await expectRefusal(restoreDevice(target, uri, { job }), { name: "AbortError" })
})

it("changes nothing when the disk fills up during the merge", async () => {
  const { target, uri, expectRefusal } = await createScenario()
  target.setSqlFault(/insert into memo_search_texts/)

  await expectRefusal(restoreDevice(target, uri), {
    cause: { message: "database or disk is full" },
  })
})

it("deletes the files of a restore that was killed before its commit", async () => {
  const { target, uri, expectedState } = await createScenario()
  const runTransaction = vi.fn(() => new Promise<never>(() => undefined))
  const database = Object.assign(Object.create(target.database) as typeof target.database, {
    runTransaction,
  })
  void restoreDevice({ ...target, database }, uri)
  await vi.waitFor(() => expect(runTransaction).toHaveBeenCalled(), { timeout: 20_000 })
  expect(await captureLibraryState(target)).not.toEqual(expectedState)

  await deleteUncommittedFiles(target.database, target.fileStore)

  expect(await captureLibraryState(target)).toEqual(expectedState)
})
