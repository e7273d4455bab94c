import { useIsFocused, useNavigation } from "@react-navigation/native"
import { useQueryClient } from "@tanstack/react-query"
import { useCallback, useEffect, type PropsWithChildren } from "react"

import { refetchStaleQueries } from "@/lib/database/refetchStaleQueries"
import { ScreenFocusContext, ScreenFocusGetterContext } from "@/lib/react/screenFocusContext"

export function ScreenFocusProvider({ children }: PropsWithChildren) {
  const queryClient = useQueryClient()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const getIsFocused = useCallback(() => navigation.isFocused(), [navigation])

  useEffect(() => {
    if (isFocused) void refetchStaleQueries(queryClient)
  }, [isFocused, queryClient])

  return (
    <ScreenFocusGetterContext value={getIsFocused}>
      <ScreenFocusContext value={isFocused}>{children}</ScreenFocusContext>
    </ScreenFocusGetterContext>
  )
}
