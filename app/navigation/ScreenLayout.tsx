import { useIsFocused } from "@react-navigation/native"
import type { PropsWithChildren, ReactElement } from "react"

import { DeferredFilterProvider } from "../providers/DeferredFilterProvider"
import { ScreenFocusProvider } from "../providers/ScreenFocusProvider"

/** Pauses the queries and the filter of `children` while they are covered or hidden. */
export function ScreenLayout({ isHidden, children }: PropsWithChildren<{ isHidden?: boolean }>) {
  return (
    <ScreenFocusProvider isFocused={useIsFocused() && !isHidden}>
      <DeferredFilterProvider>{children}</DeferredFilterProvider>
    </ScreenFocusProvider>
  )
}

/** The `screenLayout` of every navigator, which calls it as a function, not as a component. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return <ScreenLayout>{children}</ScreenLayout>
}
