import { createEmitter } from "@/lib/async/emitter"
import { createSerialQueue } from "@/lib/async/serialQueue"
import type { MemoText } from "@/lib/memos/memoRepository"

export const AUTOSAVE_DELAY_MS = 1000
export const AUTOSAVE_MAX_DELAY_MS = 5000

export type SaveState = { status: "saved" | "saving" } | { status: "failed"; error: unknown }

const SAVED_STATE: SaveState = { status: "saved" }
const SAVING_STATE: SaveState = { status: "saving" }

/** The title and Content of an open memo. Every screen that edits the memo shares one draft. */
export interface MemoDraft {
  memoKey: number
  getText: () => MemoText
  getSaveState: () => SaveState
  /** The cursor's offset in Content, or null if the user has placed none. */
  getCursorIndex: () => number | null
  setCursorIndex: (cursorIndex: number) => void
  /** Changes the text and schedules the autosave. New Content has no cursor unless one is given. */
  updateText: (changes: Partial<MemoText>, cursorIndex?: number | null) => void
  /** Saves now. It never rejects: a failure becomes the save state, and the text is kept. */
  flushChanges: () => Promise<SaveState>
  /** The listener runs when the text or the save state changes. */
  addListener: (listener: () => void) => () => void
}

export function createMemoDraft(
  memoKey: number,
  storedText: MemoText,
  saveText: (changes: Partial<MemoText>) => Promise<void>,
): MemoDraft {
  const emitter = createEmitter()
  const enqueueTask = createSerialQueue()
  let text = storedText
  let cursorIndex: number | null = null
  let unsavedChanges: Partial<MemoText> | null = null
  let saveState = SAVED_STATE
  let debounceTimer: ReturnType<typeof setTimeout> | undefined
  let maxDelayTimer: ReturnType<typeof setTimeout> | undefined

  async function writeChanges(): Promise<SaveState> {
    const changes = unsavedChanges
    if (!changes) return saveState
    try {
      await saveText(changes)
      // Typing during the write replaces `unsavedChanges`, which then needs another save.
      if (unsavedChanges === changes) unsavedChanges = null
      saveState = unsavedChanges ? SAVING_STATE : SAVED_STATE
    } catch (error) {
      saveState = { status: "failed", error }
    }
    emitter.emitEvent()
    return saveState
  }

  function flushChanges(): Promise<SaveState> {
    clearTimeout(debounceTimer)
    clearTimeout(maxDelayTimer)
    maxDelayTimer = undefined
    return enqueueTask(writeChanges)
  }

  function updateText(changes: Partial<MemoText>, nextCursorIndex: number | null = null): void {
    if (changes.content !== undefined) cursorIndex = nextCursorIndex
    text = { ...text, ...changes }
    unsavedChanges = { ...unsavedChanges, ...changes }
    // A failure stays visible until a save succeeds.
    if (saveState.status === "saved") saveState = SAVING_STATE
    clearTimeout(debounceTimer)
    debounceTimer = setTimeout(() => void flushChanges(), AUTOSAVE_DELAY_MS)
    maxDelayTimer ??= setTimeout(() => void flushChanges(), AUTOSAVE_MAX_DELAY_MS)
    emitter.emitEvent()
  }

  return {
    memoKey,
    getText: () => text,
    getSaveState: () => saveState,
    getCursorIndex: () => cursorIndex,
    setCursorIndex: index => {
      cursorIndex = index
    },
    updateText,
    flushChanges,
    addListener: emitter.addListener,
  }
}
