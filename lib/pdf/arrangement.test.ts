import { expect, it } from "vitest"

import { buildBlocks } from "@/test/pdfBuilders"

import { EMPTY_ARRANGEMENT, reduceArrangement, type ArrangementAction } from "./arrangement"

const blocks = buildBlocks({ key: 1, content: "a\n\nb" })
const addFirstMemo: ArrangementAction = { type: "addMemos", blocks }
const removeFirstMemo: ArrangementAction = { type: "removeMemo", memoKey: 1 }
const removeParagraph: ArrangementAction = { type: "removeBlock", blockId: "1:0" }
const restoreParagraph: ArrangementAction = { type: "restoreBlock", block: blocks[1]!, index: 1 }

function getBlockIdsAfter(...actions: ArrangementAction[]) {
  const arrangement = [addFirstMemo, ...actions].reduce(reduceArrangement, EMPTY_ARRANGEMENT)
  return arrangement.blocks.map(block => block.id)
}

it("keeps moves and removals when another memo is added", () => {
  const blockIds = getBlockIdsAfter(
    { type: "moveBlock", blockId: "1:heading", toIndex: 2 },
    removeParagraph,
    { type: "addMemos", blocks: buildBlocks({ key: 2 }) },
  )

  expect(blockIds).toEqual(["1:1", "1:heading", "2:heading"])
})

it("adds a memo once when it is loaded twice", () => {
  expect(getBlockIdsAfter(addFirstMemo)).toEqual(["1:heading", "1:0", "1:1"])
})

it("restores no block of a deselected memo", () => {
  expect(getBlockIdsAfter(removeParagraph, removeFirstMemo, restoreParagraph)).toEqual([])
})

it("restores no duplicate after the memo was selected again", () => {
  const blockIds = getBlockIdsAfter(
    removeParagraph,
    removeFirstMemo,
    addFirstMemo,
    restoreParagraph,
  )

  expect(blockIds).toEqual(["1:heading", "1:0", "1:1"])
})
