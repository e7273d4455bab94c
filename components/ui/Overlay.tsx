import { Portal, PortalHost } from "@rn-primitives/portal"
import { atom, useAtom, useAtomValue } from "jotai"
import { useEffect, useId, type PropsWithChildren } from "react"
import { Keyboard, View } from "react-native"

import { useIsScreenFocused } from "@/lib/react/screenFocusContext"

import { SurfaceContext } from "./surface"
import { useAndroidBack } from "./useAndroidBack"

const overlayIdsAtom = atom<string[]>([])
export const hasOpenOverlayAtom = atom(get => get(overlayIdsAtom).length > 0)

interface OverlayProps extends PropsWithChildren {
  /** False while the overlay animates out. */
  isOpen?: boolean
  onDismiss: () => void
}

/** Draws a sheet or dialog above all screens. Only the topmost one is open to a screen reader. */
export function Overlay({ isOpen = true, onDismiss, children }: OverlayProps) {
  const id = useId()
  // A notification can open another screen. The overlay returns, with its input, when this one does.
  const isScreenFocused = useIsScreenFocused()
  const isActive = isOpen && isScreenFocused
  const [overlayIds, setOverlayIds] = useAtom(overlayIdsAtom)
  const isCovered = overlayIds.slice(0, -1).includes(id)
  useAndroidBack(isActive, onDismiss)

  useEffect(() => {
    if (!isActive) return
    Keyboard.dismiss()
    setOverlayIds(ids => [...ids, id])
    return () => setOverlayIds(ids => ids.filter(otherId => otherId !== id))
  }, [id, isActive, setOverlayIds])

  return (
    <Portal name={id}>
      <View
        key={id}
        aria-hidden={!isActive || isCovered}
        onAccessibilityEscape={onDismiss}
        className="absolute inset-0"
        style={{
          pointerEvents: isActive ? "auto" : "none",
          opacity: isOpen && !isScreenFocused ? 0 : 1,
        }}
      >
        <SurfaceContext value="card">{children}</SurfaceContext>
      </View>
    </Portal>
  )
}

export function OverlayHost({ children }: PropsWithChildren) {
  const hasOpenOverlay = useAtomValue(hasOpenOverlayAtom)
  return (
    <>
      <View aria-hidden={hasOpenOverlay} collapsable={false} className="flex-1">
        {children}
      </View>
      <PortalHost />
    </>
  )
}
