import { useAtomValue } from "jotai"
import { useEffect, useState, type PropsWithChildren } from "react"

import { memoFilterAtom } from "@/lib/filter/filterState"
import { DeferredFilterContext } from "@/lib/filter/useDeferredMemoFilter"
import { useIsScreenFocused } from "@/lib/react/screenFocusContext"

export function DeferredFilterProvider({ children }: PropsWithChildren) {
  const filter = useAtomValue(memoFilterAtom)
  const isScreenFocused = useIsScreenFocused()
  const [deferredFilter, setDeferredFilter] = useState(filter)

  // Not `useDeferredValue`: React may discard that render, after FlashList has adopted its data.
  useEffect(() => {
    if (!isScreenFocused || filter === deferredFilter) return
    const frameId = requestAnimationFrame(() => setDeferredFilter(filter))
    return () => cancelAnimationFrame(frameId)
  }, [filter, deferredFilter, isScreenFocused])

  return <DeferredFilterContext value={deferredFilter}>{children}</DeferredFilterContext>
}
