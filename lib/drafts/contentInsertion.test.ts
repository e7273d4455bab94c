import { beforeEach, describe, expect, it } from "vitest"

import { installFakeTimers } from "@/test/fakeTimers"

import { appendParagraph, insertAtCursor } from "./contentInsertion"
import { createMemoDraft, type MemoDraft } from "./memoDraft"

beforeEach(() => installFakeTimers())

/** "|" in `markedContent` is the cursor. */
function createDraft(markedContent: string) {
  const text = { title: "", content: markedContent.replace("|", "") }
  const draft = createMemoDraft(1, text, async () => undefined)
  if (markedContent.includes("|")) draft.setCursorIndex(markedContent.indexOf("|"))
  return draft
}

function getMarkedContent(draft: MemoDraft) {
  const { content } = draft.getText()
  const index = draft.getCursorIndex()
  return index === null ? content : `${content.slice(0, index)}|${content.slice(index)}`
}

describe("insertAtCursor", () => {
  it.each([
    ["", "Buy milk", "Buy milk|"],
    ["Buy| today", "milk", "Buy milk| today"],
    ["Buy |today", "milk", "Buy milk| today"],
    ["|today", "Milk", "Milk| today"],
    ["Buy (|).", "milk", "Buy (milk|)."],
    ["今日は|です。", "晴れ", "今日は晴れ|です。"],
    ["오늘은|", "맑음", "오늘은 맑음|"],
    ["No cursor.", "Buy milk", "No cursor.\n\nBuy milk|"],
  ])("turns %j with %j into %j", (content, text, expected) => {
    const draft = createDraft(content)

    insertAtCursor(draft, text)

    expect(getMarkedContent(draft)).toBe(expected)
  })

  it("ignores the cursor of Content that has been replaced", () => {
    const draft = createDraft("Old| text")
    draft.updateText({ content: "Restored" })

    insertAtCursor(draft, "More")

    expect(getMarkedContent(draft)).toBe("Restored\n\nMore|")
  })
})

describe("appendParagraph", () => {
  it.each([
    ["", "Total"],
    ["Lu|nch", "Lu|nch\n\nTotal"],
    ["Lunch\n", "Lunch\n\nTotal"],
    ["Lunch\n\n", "Lunch\n\nTotal"],
  ])("turns %j into %j", (content, expected) => {
    const draft = createDraft(content)

    appendParagraph(draft, "Total")

    expect(getMarkedContent(draft)).toBe(expected)
  })
})
