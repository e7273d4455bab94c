import { useIsFocused } from "@react-navigation/native"
import type { PropsWithChildren, ReactElement } from "react"

import { ScreenFocusContext } from "@/lib/react/screenFocusContext"

function ScreenFocusProvider({ children }: PropsWithChildren) {
  return <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>
}

/** The `screenLayout` of every navigator, which calls it as a function, not as a component. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenFocusProvider>{children}</ScreenFocusProvider>
}
