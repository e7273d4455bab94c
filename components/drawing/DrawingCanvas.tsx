import { Canvas } from "@shopify/react-native-skia"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"

import type { StrokeStyle } from "@/lib/drawing/brush"
import {
  calculateFitScale,
  type CanvasSize,
  type Drawing,
  type Stroke,
} from "@/lib/drawing/drawing"

import { StrokeLayer, StrokePath } from "./StrokeLayer"
import { useStrokeGesture } from "./useStrokeGesture"

interface DrawingCanvasProps {
  drawing: Drawing
  strokeStyle: StrokeStyle
  onAddStroke: (stroke: Stroke, canvasSize: CanvasSize) => void
}

function FittedCanvas({
  drawing,
  strokeStyle,
  bounds,
  onAddStroke,
}: DrawingCanvasProps & { bounds: CanvasSize }) {
  const size = drawing.size ?? bounds
  const scale = calculateFitScale(size, bounds)
  const { gesture, livePath } = useStrokeGesture(scale, path =>
    onAddStroke({ ...strokeStyle, path }, size),
  )
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} className="overflow-hidden rounded-card">
        <Canvas style={{ width: size.width * scale, height: size.height * scale }}>
          <StrokeLayer strokes={drawing.strokes} scale={scale}>
            <StrokePath {...strokeStyle} path={livePath} />
          </StrokeLayer>
        </Canvas>
      </View>
    </GestureDetector>
  )
}

export function DrawingCanvas(props: DrawingCanvasProps) {
  const { t } = useTranslation()
  const [bounds, setBounds] = useState<CanvasSize>({ width: 0, height: 0 })
  return (
    <View
      accessible
      role="img"
      aria-label={t("drawing.canvas", { count: props.drawing.strokes.length })}
      className="flex-1"
      onLayout={({ nativeEvent: { layout } }) =>
        setBounds({ width: layout.width, height: layout.height })
      }
    >
      <View className="absolute inset-0 items-center justify-center">
        {bounds.width > 0 && bounds.height > 0 && <FittedCanvas {...props} bounds={bounds} />}
      </View>
    </View>
  )
}
