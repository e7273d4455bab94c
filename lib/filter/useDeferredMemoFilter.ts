import { useAtomValue } from "jotai"
import { useDeferredValue, useState } from "react"

import { useIsScreenFocused } from "@/lib/react/screenFocusContext"

import { memoFilterAtom } from "./filterState"
import type { MemoFilter } from "./memoFilter"

/**
 * The shared filter for a list, whose rows are slow to render again. A typed character appears
 * first, and a covered list keeps its filter until it is visible.
 */
export function useDeferredMemoFilter(): MemoFilter {
  const filter = useAtomValue(memoFilterAtom)
  const isScreenFocused = useIsScreenFocused()
  const [visibleFilter, setVisibleFilter] = useState(filter)
  if (isScreenFocused && visibleFilter !== filter) setVisibleFilter(filter)
  return useDeferredValue(visibleFilter)
}
