import { createSerialQueue } from "@/lib/async/serialQueue"

import type { MemoDraft } from "./memoDraft"

interface DraftLifecycle {
  loadDraft: (memoKey: number) => Promise<MemoDraft>
  /** Runs after the last reference is released and the text is saved. */
  finishSession: (memoKey: number) => Promise<void>
  /** The draft stays in the registry, so reopening the memo shows the unsaved text. */
  onCloseError: (error: unknown, retryClose: () => Promise<void>) => void
}

export interface DraftRegistry {
  /** Pair each call that resolves with one call of `releaseDraft`. */
  acquireDraft: (memoKey: number) => Promise<MemoDraft>
  releaseDraft: (memoKey: number) => Promise<void>
  flushDrafts: () => Promise<void>
  /** Returns the draft of an open or unsaved memo, without adding a reference. */
  findDraft: (memoKey: number) => MemoDraft | undefined
}

/** Keeps one reference-counted draft per memo, so that no screen can hold a stale copy. */
export function createDraftRegistry(lifecycle: DraftLifecycle): DraftRegistry {
  const entries = new Map<number, { draft: MemoDraft; referenceCount: number }>()
  // Reopening a memo must wait until its previous session has finished.
  const enqueueTask = createSerialQueue()

  async function closeUnreferencedDraft(memoKey: number): Promise<void> {
    const entry = entries.get(memoKey)
    if (entry?.referenceCount !== 0) return
    const retryClose = (): Promise<void> => enqueueTask(() => closeUnreferencedDraft(memoKey))

    const saveState = await entry.draft.flushChanges()
    if (saveState.status === "failed") return lifecycle.onCloseError(saveState.error, retryClose)
    try {
      await lifecycle.finishSession(memoKey)
      entries.delete(memoKey)
    } catch (error) {
      lifecycle.onCloseError(error, retryClose)
    }
  }

  return {
    acquireDraft: memoKey =>
      enqueueTask(async () => {
        const entry = entries.get(memoKey) ?? {
          draft: await lifecycle.loadDraft(memoKey),
          referenceCount: 0,
        }
        entry.referenceCount += 1
        entries.set(memoKey, entry)
        return entry.draft
      }),
    releaseDraft: memoKey =>
      enqueueTask(() => {
        const entry = entries.get(memoKey)
        if (entry) entry.referenceCount -= 1
        return closeUnreferencedDraft(memoKey)
      }),
    findDraft: memoKey => entries.get(memoKey)?.draft,
    flushDrafts: async () => {
      await Promise.all(Array.from(entries.values(), entry => entry.draft.flushChanges()))
      for (const memoKey of entries.keys()) await enqueueTask(() => closeUnreferencedDraft(memoKey))
    },
  }
}
