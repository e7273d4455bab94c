import { View, type ViewProps } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { mergeClassNames } from "@/components/ui/classNames"

/** Holds a map and its controls. Side insets keep it from the screen's edges, so it is then a card. */
export function MapFrame({ className, children }: Pick<ViewProps, "className" | "children">) {
  const insets = useSafeAreaInsets()
  return (
    <View
      className={mergeClassNames(
        "flex-1 overflow-hidden",
        className,
        insets.left + insets.right > 0 && "mx-4 mt-0 mb-2 rounded-card",
      )}
    >
      {children}
    </View>
  )
}
