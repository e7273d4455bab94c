import { useAtom, type PrimitiveAtom } from "jotai"

import type { IsoDate } from "./isoDate"
import { useCurrentDate } from "./todayContext"

/** Stores the current date as null in `dateAtom`, so that the selection advances at midnight. */
export function useSelectedDate(
  dateAtom: PrimitiveAtom<IsoDate | null>,
): [date: IsoDate, selectDate: (date: IsoDate) => void] {
  const today = useCurrentDate()
  const [storedDate, setStoredDate] = useAtom(dateAtom)
  return [storedDate ?? today, date => setStoredDate(date === today ? null : date)]
}
