import { hash } from "node:crypto"

import { resolveStoredPath } from "@/lib/attachments/attachmentPaths"
import type { Database } from "@/lib/database/database"
import { contentRevisions } from "@/lib/database/schema"
import type { FileStore } from "@/lib/services/fileServices"

import { listTagPaths } from "../builders"
import { readImportedMemos } from "../importing"

/** One line for each stored record. It has no ids, so two runs can be compared. */
export type LibraryState = Set<string>

function calculateChecksum(text: string) {
  return hash("sha256", text).slice(0, 12)
}

/** Rejects if a ready attachment lacks a file. */
export async function readLibraryState(database: Database, fileStore: FileStore) {
  const readChecksum = async (path: string | null) =>
    path && calculateChecksum(await fileStore.readBase64(resolveStoredPath(fileStore, path)))

  const revisions = await database.select().from(contentRevisions)
  const lines = (await listTagPaths(database)).map(path => `tag ${path}`)
  for (const { key, title, ...memo } of await readImportedMemos(database)) {
    lines.push(
      `memo ${title}: ${calculateChecksum(memo.content)}`,
      ...memo.tags.map(path => `tag link ${title}: ${path}`),
      ...memo.moneyEntries.map(entry => `money entry ${title}: ${entry.amountMinor}`),
      ...revisions
        .filter(revision => revision.memoKey === key)
        .map(revision => `revision ${title}: ${calculateChecksum(revision.content)}`),
    )
    for (const { status, fileName, bytes, fileUri, posterUri } of memo.attachments) {
      if (status !== "ready") continue
      const checksums = [await readChecksum(fileUri), await readChecksum(posterUri)]
      lines.push(`attachment ${title}: ${[fileName, bytes, ...checksums].join()}`)
    }
  }

  const state: LibraryState = new Set()
  for (const line of lines) state.add(state.has(line) ? `duplicate ${line}` : line)
  return state
}
