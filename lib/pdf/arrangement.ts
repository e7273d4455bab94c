import type { PdfBlock } from "./pdfBlocks"

export interface Arrangement {
  /** A memo stays selected when all of its blocks are removed. */
  memoKeys: number[]
  blocks: PdfBlock[]
  /** True once the user has moved or removed a block. */
  isCustomized: boolean
}

export type ArrangementAction =
  | { type: "addMemos"; blocks: PdfBlock[] }
  | { type: "removeMemo"; memoKey: number }
  | { type: "moveBlock"; blockId: string; toIndex: number }
  | { type: "removeBlock"; blockId: string }
  | { type: "restoreBlock"; block: PdfBlock; index: number }

export const EMPTY_ARRANGEMENT: Arrangement = { memoKeys: [], blocks: [], isCustomized: false }

export function reduceArrangement(state: Arrangement, action: ArrangementAction): Arrangement {
  const { memoKeys, blocks } = state
  switch (action.type) {
    case "addMemos": {
      const addedBlocks = action.blocks.filter(block => !memoKeys.includes(block.memo.key))
      const addedKeys = new Set(addedBlocks.map(block => block.memo.key))
      return {
        ...state,
        memoKeys: [...memoKeys, ...addedKeys],
        blocks: [...blocks, ...addedBlocks],
      }
    }
    case "removeMemo":
      return {
        ...state,
        memoKeys: memoKeys.filter(memoKey => memoKey !== action.memoKey),
        blocks: blocks.filter(block => block.memo.key !== action.memoKey),
      }
    case "moveBlock": {
      const movedBlocks = blocks.filter(block => block.id === action.blockId)
      const otherBlocks = blocks.filter(block => block.id !== action.blockId)
      const reorderedBlocks = otherBlocks.toSpliced(action.toIndex, 0, ...movedBlocks)
      return { memoKeys, blocks: reorderedBlocks, isCustomized: true }
    }
    case "removeBlock":
      return {
        memoKeys,
        blocks: blocks.filter(block => block.id !== action.blockId),
        isCustomized: true,
      }
    case "restoreBlock": {
      // Undo can run after the block's memo was deselected, or selected again.
      const { block, index } = action
      const isMissing =
        memoKeys.includes(block.memo.key) && !blocks.some(({ id }) => id === block.id)
      return isMissing ? { ...state, blocks: blocks.toSpliced(index, 0, block) } : state
    }
  }
}
