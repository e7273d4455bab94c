import { createContext, useContext } from "react"

/** False inside a screen that another screen or tab covers. Overlays count as focused. */
export const ScreenFocusContext = createContext(true)
export const ScreenFocusGetterContext = createContext((): boolean => true)

export function useIsScreenFocused(): boolean {
  return useContext(ScreenFocusContext)
}

/** Returns a function that reads the focus, so that a change of focus causes no render. */
export function useScreenFocusGetter(): () => boolean {
  return useContext(ScreenFocusGetterContext)
}
