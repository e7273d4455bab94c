import type { PropsWithChildren, ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { mergeClassNames } from "./classNames"
import { SURFACE_CLASS_NAMES, SurfaceContext } from "./surface"

interface ScreenProps extends PropsWithChildren {
  surface?: "background" | "card"
  /** Uses a tablet's whole width instead of a readable column. */
  isWide?: boolean
  /** Spans the whole width, below the content. */
  bottomBar?: ReactNode
}

/** Clears the top and side insets. The bottom inset belongs to the scroll content or a bar. */
export function Screen({ surface = "background", isWide, bottomBar, children }: ScreenProps) {
  const insets = useSafeAreaInsets()
  return (
    <SurfaceContext value={surface}>
      <View className={mergeClassNames("flex-1", SURFACE_CLASS_NAMES[surface])}>
        <View
          className="flex-1"
          style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
        >
          <View
            className={mergeClassNames("w-full flex-1 self-center", !isWide && "max-w-readable")}
          >
            {children}
          </View>
        </View>
        {bottomBar}
      </View>
    </SurfaceContext>
  )
}

export function ScreenScrollView({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets()
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="px-4"
      contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
    >
      {children}
    </ScrollView>
  )
}
