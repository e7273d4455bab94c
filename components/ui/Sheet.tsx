import { useEffect, useState } from "react"

import { SheetFrame, type SheetProps } from "./SheetFrame"

const CLOSE_ANIMATION_MS = 300

export type SheetState = Pick<SheetProps, "isOpen" | "onClose">

/**
 * A bottom sheet whose child renders a `SheetBody`. The child mounts anew on each opening, in
 * the overlay host: it sees the app's providers, but no context of the screen.
 */
export function Sheet(props: SheetProps) {
  const { isOpen } = props
  const [presence, setPresence] = useState({ isOpen, isMounted: isOpen, openCount: 0 })
  if (presence.isOpen !== isOpen) {
    setPresence({ isOpen, isMounted: true, openCount: presence.openCount + (isOpen ? 1 : 0) })
  }

  const isClosing = presence.isMounted && !isOpen
  useEffect(() => {
    if (!isClosing) return
    const timer = setTimeout(
      () => setPresence(current => ({ ...current, isMounted: false })),
      CLOSE_ANIMATION_MS,
    )
    return () => clearTimeout(timer)
  }, [isClosing])

  return presence.isMounted ? <SheetFrame key={presence.openCount} {...props} /> : null
}

/** Returns the props of a `Sheet` and the function that opens it. */
export function useSheet(isInitiallyOpen = false): [state: SheetState, openSheet: () => void] {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen)
  return [{ isOpen, onClose: () => setIsOpen(false) }, () => setIsOpen(true)]
}
