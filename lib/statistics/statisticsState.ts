import { atom } from "jotai"

import type { IsoDate } from "@/lib/dates/isoDate"

/** A day of the period that Money and Budgets show. Null selects the current date. */
export const statisticsDateAtom = atom<IsoDate | null>(null)
