import { createContext, useContext } from "react"

/** False inside a screen that another screen or tab covers. Overlays count as focused. */
export const ScreenFocusContext = createContext(true)

export function useIsScreenFocused(): boolean {
  return useContext(ScreenFocusContext)
}
