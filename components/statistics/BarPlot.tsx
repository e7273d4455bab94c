import { useState } from "react"
import { View } from "react-native"
import Animated, { useAnimatedProps, useDerivedValue, withSpring } from "react-native-reanimated"
import Svg, { Line, Rect } from "react-native-svg"

import { useIsTablet } from "@/components/ui/useIsTablet"
import type { ValueAxis } from "@/lib/statistics/chartLayout"
import type { Hue } from "@/lib/theme/hues"
import { CLAMPED_SPRING_CONFIG } from "@/lib/theme/motion"
import { useThemeColors } from "@/lib/theme/useThemeColors"

const PHONE_PLOT_HEIGHT = 116
const TABLET_PLOT_HEIGHT = 340
const MIN_BAR_HEIGHT = 3
/** The part of a bar's column that the bar fills. */
const BAR_WIDTH_RATIO = 0.68
const UNSELECTED_BAR_OPACITY = 0.5

const AnimatedRect = Animated.createAnimatedComponent(Rect)

interface BarProps {
  x: number
  width: number
  height: number
  plotHeight: number
  fill: string
  opacity: number
}

interface BarPlotProps {
  values: number[]
  axis: ValueAxis
  hue: Hue
  selectedIndex: number | null
}

function Bar({ height, plotHeight, ...props }: BarProps) {
  const animatedHeight = useDerivedValue(() => withSpring(height, CLAMPED_SPRING_CONFIG))
  const animatedProps = useAnimatedProps(() => ({
    y: plotHeight - animatedHeight.get(),
    height: animatedHeight.get(),
  }))
  return <AnimatedRect {...props} rx={3} animatedProps={animatedProps} />
}

export function BarPlot({ values, axis, hue, selectedIndex }: BarPlotProps) {
  const colors = useThemeColors()
  const plotHeight = useIsTablet() ? TABLET_PLOT_HEIGHT : PHONE_PLOT_HEIGHT
  // On a phone, react-native-svg caches percentage lengths across a resize, so these are points.
  const [plotWidth, setPlotWidth] = useState(0)
  const columnWidth = plotWidth / values.length
  const selectedX = selectedIndex === null ? null : (selectedIndex + 0.5) * columnWidth

  return (
    <View onLayout={event => setPlotWidth(event.nativeEvent.layout.width)}>
      <Svg width={plotWidth} height={plotHeight}>
        {axis.ticks.map((tick, index) => {
          // The half-point offset keeps the outer lines inside the viewport.
          const y = 0.5 + (index / (axis.ticks.length - 1)) * (plotHeight - 1)
          return <Line key={tick} x1={0} x2={plotWidth} y1={y} y2={y} stroke={colors.border} />
        })}
        {selectedX !== null && (
          <Line
            x1={selectedX}
            x2={selectedX}
            y1={0}
            y2={plotHeight}
            stroke={colors.secondary}
            strokeDasharray="2 3"
          />
        )}
        {values.map((value, index) => (
          <Bar
            key={index}
            plotHeight={plotHeight}
            x={(index + (1 - BAR_WIDTH_RATIO) / 2) * columnWidth}
            width={BAR_WIDTH_RATIO * columnWidth}
            height={
              value === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (value / axis.maximumMinor) * plotHeight)
            }
            fill={colors[`${hue}-solid`]}
            opacity={selectedIndex === null || selectedIndex === index ? 1 : UNSELECTED_BAR_OPACITY}
          />
        ))}
      </Svg>
    </View>
  )
}
