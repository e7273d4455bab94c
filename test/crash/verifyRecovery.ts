import assert from "node:assert/strict"

import { eq, isNotNull, sql } from "drizzle-orm"

import { deleteQueuedFiles } from "@/lib/attachments/fileDeletion"
import { completeAttachment } from "@/lib/attachments/importAttachments"
import type { Database } from "@/lib/database/database"
import { attachments } from "@/lib/database/schema"
import { listFilesRecursively } from "@/lib/files/directoryListing"
import { EMPTY_FILTER } from "@/lib/filter/memoFilter"
import { listMemoKeys } from "@/lib/memos/memoListRepository"
import type { FileStore } from "@/lib/services/fileServices"
import { startApp } from "@/lib/workflows/startApp"

import { readImportedMemos } from "../importing"
import type { CrashServices } from "./crashServices"
import type { ReferenceRun } from "./killPlan"
import { readLibraryState } from "./libraryState"
import { SEARCH_WORDS } from "./operations"
import { runStep, type Step } from "./workload"
import { countIndexedWords, readVocabulary } from "../vocabulary"

/** These keep the files or memos that they had finished. Every other step is atomic. */
const INCREMENTAL_STEP_NAMES: Step["name"][] = [
  "attachFromFiles",
  "attachFromLibrary",
  "importNotes",
]

function assertEmpty(items: Iterable<unknown>, description: string) {
  const list = [...items]
  assert.ok(list.length === 0, `${description}: ${JSON.stringify(list)}`)
}

async function verifyDatabase(database: Database) {
  assert.deepEqual(await database.values(sql`pragma integrity_check`), [["ok"]])
  assertEmpty(await database.values(sql`pragma foreign_key_check`), "Foreign key violations")
}

async function verifySearch(database: Database) {
  const memos = await readImportedMemos(database)
  const indexedKeys = await database.values(sql`select rowid from memo_search_index`)
  assertEmpty(
    new Set(indexedKeys.flat()).symmetricDifference(new Set(memos.map(memo => memo.key))),
    "Keys in only one of memos and the search index",
  )
  assert.deepEqual(await readVocabulary(database), await countIndexedWords(database))
  for (const query of [...SEARCH_WORDS, "payee", "step1"]) {
    const foundKeys = new Set(await listMemoKeys(database, { ...EMPTY_FILTER, query }))
    const expectedKeys = memos
      .filter(memo => memo.title.includes(query) || memo.content.includes(query))
      .map(memo => memo.key)
    assertEmpty(foundKeys.symmetricDifference(new Set(expectedKeys)), `Wrong keys for "${query}"`)
  }
}

async function verifyFiles(database: Database, fileStore: FileStore) {
  // The app starts this once its first screen has mounted.
  await deleteQueuedFiles(database, fileStore)
  const rows = await database.select().from(attachments)
  const referencedPaths = rows.flatMap(row => [row.fileUri, row.posterUri, row.originalUri])
  const files = await listFilesRecursively(fileStore, fileStore.documentDirectory)
  const paths = new Set(files.map(file => file.path))
  assertEmpty(paths.difference(new Set(referencedPaths)), "Files without a row")
  assertEmpty(
    await database.select().from(attachments).where(eq(attachments.status, "writing")),
    "Attachments still in status writing",
  )
  assertEmpty(
    await fileStore.listEntries(`${fileStore.cacheDirectory}temporary/`),
    "Temporary directories",
  )
}

/** Does what the user would: Retry on each failed attachment, or else the same action again. */
async function retryStep(database: Database, services: CrashServices, step: Step) {
  const failedRows = await database
    .select()
    .from(attachments)
    .where(isNotNull(attachments.sourceUri))
  if (failedRows.length === 0 || step.name === "importNotes")
    return runStep(database, services, step)
  for (const row of failedRows) await completeAttachment(database, services, row)
}

/** Starts the app on the storage of a process that was killed after `acknowledgedCount` steps. */
export async function verifyRecovery(
  services: CrashServices,
  { steps, states }: ReferenceRun,
  acknowledgedCount: number,
) {
  const { fileStore } = services
  const { database } = await startApp(services)
  await verifyDatabase(database)
  await verifySearch(database)
  await verifyFiles(database, fileStore)

  const stateBefore = states[acknowledgedCount - 1] ?? new Set<string>()
  const stateAfter = states[acknowledgedCount] ?? stateBefore
  const state = await readLibraryState(database, fileStore)
  assertEmpty(stateBefore.intersection(stateAfter).difference(state), "Acknowledged writes lost")
  assertEmpty(state.difference(stateBefore.union(stateAfter)), "Unexpected data")

  const step = steps[acknowledgedCount]
  if (!step || state.symmetricDifference(stateAfter).size === 0) return
  if (!INCREMENTAL_STEP_NAMES.includes(step.name)) {
    assertEmpty(state.symmetricDifference(stateBefore), "Partly applied step")
  }
  await retryStep(database, services, step)
  const retriedState = await readLibraryState(database, fileStore)
  assertEmpty(retriedState.symmetricDifference(stateAfter), "Differences after a retry")
}
