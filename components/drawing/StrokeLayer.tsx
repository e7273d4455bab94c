import { Fill, Group, Path } from "@shopify/react-native-skia"
import type { ComponentProps, PropsWithChildren } from "react"

import { CANVAS_COLOR, type StrokeStyle } from "@/lib/drawing/brush"
import type { Stroke } from "@/lib/drawing/drawing"

export function StrokePath({
  path,
  color,
  width,
}: StrokeStyle & Pick<ComponentProps<typeof Path>, "path">) {
  return (
    <Path
      path={path}
      color={color}
      style="stroke"
      strokeWidth={width}
      strokeCap="round"
      strokeJoin="round"
    />
  )
}

interface StrokeLayerProps extends PropsWithChildren {
  strokes: Stroke[]
  scale: number
}

/** Draws both the screen and the saved image, so that they cannot differ. */
export function StrokeLayer({ strokes, scale, children }: StrokeLayerProps) {
  return (
    <Group transform={[{ scale }]}>
      <Fill color={CANVAS_COLOR} />
      {strokes.map((stroke, index) => (
        <StrokePath key={index} {...stroke} />
      ))}
      {children}
    </Group>
  )
}
