import type { Database } from "@/lib/database/database"
import type { DraftRegistry } from "@/lib/drafts/draftRegistry"

import { saveRevision, type RevisionInput } from "./revisionRepository"

/**
 * Sets the memo's Content, and returns the replaced Content after storing it as a revision.
 * It acquires the draft itself, because Undo can run after the editor has closed.
 */
export async function restoreContent(
  database: Database,
  registry: DraftRegistry,
  { memoKey, content }: RevisionInput,
): Promise<string> {
  const draft = await registry.acquireDraft(memoKey)
  try {
    await draft.flushChanges()
    const replacedContent = draft.getText().content
    await saveRevision(database, { memoKey, content: replacedContent })
    draft.updateText({ content })
    await draft.flushChanges()
    return replacedContent
  } finally {
    await registry.releaseDraft(memoKey)
  }
}
