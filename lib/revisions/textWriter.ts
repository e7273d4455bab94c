import type { Database } from "@/lib/database/database"
import { findMemoText, updateMemoText, type MemoText } from "@/lib/memos/memoRepository"
import { removeNullCharacters } from "@/lib/text/characters"

import { removesMostContent } from "./contentChange"
import { saveRevision } from "./revisionRepository"

/** An editor can stay open for days, so a pause of this length also starts a new session. */
export const SESSION_TIMEOUT_MS = 30 * 60_000

/**
 * Returns the save function of one draft. In the transaction that replaces the Content, it stores
 * the previous Content as a revision on a session's first change, or if most of it is removed.
 */
export function createTextWriter(
  database: Database,
  memoKey: number,
): (changes: Partial<MemoText>) => Promise<void> {
  let contentChangedAt = -Infinity

  return async changes => {
    const now = database.clock.getCurrentTime()
    const isNewSession = now - contentChangedAt >= SESSION_TIMEOUT_MS
    // U+0000 is never stored, so every save would otherwise look like a replacement.
    const nextContent = changes.content && removeNullCharacters(changes.content)

    const hasChangedContent = await database.runTransaction(async transaction => {
      const storedText = await findMemoText(transaction, memoKey)
      // An autosave can be pending when the user deletes the memo.
      if (!storedText) return false
      const { content } = storedText
      await updateMemoText(transaction, memoKey, { ...changes, content: nextContent })
      if (nextContent === undefined || nextContent === content) return false
      if (isNewSession || removesMostContent(content, nextContent)) {
        await saveRevision(transaction, { memoKey, content })
      }
      return true
    })
    if (hasChangedContent) contentChangedAt = now
  }
}
