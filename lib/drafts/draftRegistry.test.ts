import { expect, it, vi } from "vitest"

import { createDraftRegistry } from "./draftRegistry"
import { createMemoDraft } from "./memoDraft"

const MEMO_KEY = 1

function createRegistry() {
  const saveText = vi.fn(async (): Promise<void> => undefined)
  const lifecycle = {
    loadDraft: vi.fn(async () => createMemoDraft(MEMO_KEY, { title: "", content: "" }, saveText)),
    finishSession: vi.fn(async (): Promise<void> => undefined),
    onCloseError: vi.fn(),
  }
  return { ...lifecycle, saveText, registry: createDraftRegistry(lifecycle) }
}

it("keeps the session open while another reference remains", async () => {
  const { registry, finishSession } = createRegistry()
  const draft = await registry.acquireDraft(MEMO_KEY)
  await registry.acquireDraft(MEMO_KEY)

  await registry.releaseDraft(MEMO_KEY)

  expect(finishSession).not.toHaveBeenCalled()
  expect(registry.findDraft(MEMO_KEY)).toBe(draft)
})

it("loads a reopened memo only after its previous session has finished", async () => {
  const { registry, loadDraft, finishSession } = createRegistry()
  await registry.acquireDraft(MEMO_KEY)
  loadDraft.mockClear()

  await Promise.all([registry.releaseDraft(MEMO_KEY), registry.acquireDraft(MEMO_KEY)])

  expect(loadDraft).toHaveBeenCalledAfter(finishSession)
})

it("saves and closes a draft on the next flush after its save failed on release", async () => {
  const { registry, saveText } = createRegistry()
  const draft = await registry.acquireDraft(MEMO_KEY)
  saveText.mockRejectedValueOnce(new Error("injected failure"))
  draft.updateText({ content: "Text" })
  await registry.releaseDraft(MEMO_KEY)

  await registry.flushDrafts()

  expect(saveText).toHaveBeenNthCalledWith(2, { content: "Text" })
  expect(registry.findDraft(MEMO_KEY)).toBeUndefined()
})
