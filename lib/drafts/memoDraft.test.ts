import { beforeEach, expect, it, vi } from "vitest"

import { installFakeTimers } from "@/test/fakeTimers"

import { AUTOSAVE_DELAY_MS, AUTOSAVE_MAX_DELAY_MS, createMemoDraft } from "./memoDraft"

beforeEach(() => installFakeTimers())

function createDraft() {
  const saveText = vi.fn(async (): Promise<void> => undefined)
  return { saveText, draft: createMemoDraft(1, { title: "", content: "" }, saveText) }
}

it("saves one second after the last change", async () => {
  const { draft, saveText } = createDraft()
  draft.updateText({ content: "a" })
  await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS - 1)
  draft.updateText({ content: "ab" })

  await vi.advanceTimersByTimeAsync(AUTOSAVE_DELAY_MS)

  expect(saveText.mock.calls).toEqual([[{ content: "ab" }]])
})

it("saves every five seconds during continuous typing", async () => {
  const { draft, saveText } = createDraft()

  for (let elapsedMs = 0; elapsedMs < 2 * AUTOSAVE_MAX_DELAY_MS; elapsedMs += 500) {
    draft.updateText({ content: String(elapsedMs) })
    await vi.advanceTimersByTimeAsync(500)
  }

  expect(saveText).toHaveBeenCalledTimes(2)
})

it("stays unsaved when the text changes during a write", async () => {
  const { draft, saveText } = createDraft()
  saveText.mockImplementationOnce(async () => draft.updateText({ content: "ab" }))
  draft.updateText({ content: "a" })

  expect(await draft.flushChanges()).toEqual({ status: "saving" })
})

it("includes the changes of a failed save in the next one", async () => {
  const { draft, saveText } = createDraft()
  saveText.mockRejectedValueOnce(new Error("injected failure"))
  draft.updateText({ title: "Title" })
  await draft.flushChanges()

  draft.updateText({ content: "Text" })
  await draft.flushChanges()

  expect(saveText).toHaveBeenLastCalledWith({ title: "Title", content: "Text" })
})

it("writes nothing when nothing changed", async () => {
  const { draft, saveText } = createDraft()

  await draft.flushChanges()

  expect(saveText).not.toHaveBeenCalled()
})
