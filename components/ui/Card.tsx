import { View, type ViewProps } from "react-native"

import { mergeClassNames } from "./classNames"
import { SURFACE_CLASS_NAMES, SurfaceContext, useNestedSurface } from "./surface"

export function Card({ className, ...props }: ViewProps) {
  const surface = useNestedSurface()
  return (
    <SurfaceContext value={surface}>
      <View
        {...props}
        className={mergeClassNames(
          "overflow-hidden rounded-card",
          SURFACE_CLASS_NAMES[surface],
          className,
        )}
      />
    </SurfaceContext>
  )
}
