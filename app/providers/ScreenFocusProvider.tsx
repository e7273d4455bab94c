import { useQueryClient } from "@tanstack/react-query"
import { useCallback, useEffect, useLayoutEffect, useRef, type PropsWithChildren } from "react"

import { refetchStaleQueries } from "@/lib/database/refetchStaleQueries"
import { ScreenFocusContext, ScreenFocusGetterContext } from "@/lib/react/screenFocusContext"

export function ScreenFocusProvider({
  isFocused,
  children,
}: PropsWithChildren<{ isFocused: boolean }>) {
  const queryClient = useQueryClient()
  const isFocusedRef = useRef(isFocused)
  const getIsFocused = useCallback(() => isFocusedRef.current, [])

  useLayoutEffect(() => {
    isFocusedRef.current = isFocused
  }, [isFocused])

  useEffect(() => {
    if (isFocused) void refetchStaleQueries(queryClient)
  }, [isFocused, queryClient])

  return (
    <ScreenFocusGetterContext value={getIsFocused}>
      <ScreenFocusContext value={isFocused}>{children}</ScreenFocusContext>
    </ScreenFocusGetterContext>
  )
}
