import { atom } from "jotai"

import { EMPTY_FILTER, type MemoFilter } from "./memoFilter"

/** The one filter that every view shares. It is not stored, so it resets at launch. */
export const memoFilterAtom = atom<MemoFilter>(EMPTY_FILTER)

export const updateMemoFilterAtom = atom(null, (get, set, changes: Partial<MemoFilter>) => {
  set(memoFilterAtom, { ...get(memoFilterAtom), ...changes })
})

/** Changes on each reset, so that the uncontrolled search field can use it as its `key`. */
export const filterResetCountAtom = atom(0)

export const resetMemoFilterAtom = atom(null, (get, set) => {
  set(memoFilterAtom, EMPTY_FILTER)
  set(filterResetCountAtom, get(filterResetCountAtom) + 1)
})
