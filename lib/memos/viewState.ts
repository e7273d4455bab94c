import { atom } from "jotai"

export const MEMO_VIEWS = ["list", "calendar", "map"] as const

export const memoViewAtom = atom<(typeof MEMO_VIEWS)[number]>("list")
