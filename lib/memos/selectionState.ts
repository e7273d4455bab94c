import { atom } from "jotai"

/** The selected memo keys, or null outside selection mode. */
export const memoSelectionAtom = atom<ReadonlySet<number> | null>(null)

export const isSelectionModeAtom = atom(get => get(memoSelectionAtom) !== null)

export const selectedMemoKeysAtom = atom(get => [...(get(memoSelectionAtom) ?? [])])

/** Toggles one memo, and enters selection mode if it is off. */
export const toggleMemoSelectionAtom = atom(null, (get, set, memoKey: number) => {
  const selection = new Set(get(memoSelectionAtom))
  if (selection.has(memoKey)) selection.delete(memoKey)
  else selection.add(memoKey)
  set(memoSelectionAtom, selection)
})
