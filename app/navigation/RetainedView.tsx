import { useState, type PropsWithChildren } from "react"
import { View, type ViewStyle } from "react-native"

import { ScreenLayout } from "./ScreenLayout"

// With `display: "none"`, a list would measure its rows as empty and mount all of them.
const HIDDEN_STYLE: ViewStyle = { opacity: 0, pointerEvents: "none", zIndex: -1 }

/** Fills its parent. Like a tab, it mounts `children` when first visible, and then keeps them. */
export function RetainedView({ isVisible, children }: PropsWithChildren<{ isVisible: boolean }>) {
  const [isMounted, setIsMounted] = useState(isVisible)
  if (isVisible && !isMounted) setIsMounted(true)
  if (!isMounted) return null

  return (
    <View
      aria-hidden={!isVisible}
      collapsable={false}
      className="absolute inset-0"
      style={!isVisible && HIDDEN_STYLE}
    >
      <ScreenLayout isHidden={!isVisible}>{children}</ScreenLayout>
    </View>
  )
}
