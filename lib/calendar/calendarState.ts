import { atom } from "jotai"

import type { IsoDate } from "@/lib/dates/isoDate"
import { memoViewAtom } from "@/lib/memos/viewState"

import type { CalendarUnit } from "./calendarGrid"

export const calendarUnitAtom = atom<CalendarUnit>("month")

/** Null selects the current date, also after it changes at midnight. */
export const calendarDateAtom = atom<IsoDate | null>(null)

/** The `eventDate` of a memo that is created from the Memos tab. Undefined means the current date. */
export const newMemoDateAtom = atom(get =>
  get(memoViewAtom) === "calendar" ? (get(calendarDateAtom) ?? undefined) : undefined,
)
