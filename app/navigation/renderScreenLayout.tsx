import type { PropsWithChildren, ReactElement } from "react"

import { DeferredFilterProvider } from "../providers/DeferredFilterProvider"
import { ScreenFocusProvider } from "../providers/ScreenFocusProvider"

/** The `screenLayout` of every navigator, which calls it as a function, not as a component. */
export function renderScreenLayout({ children }: PropsWithChildren): ReactElement {
  return (
    <ScreenFocusProvider>
      <DeferredFilterProvider>{children}</DeferredFilterProvider>
    </ScreenFocusProvider>
  )
}
