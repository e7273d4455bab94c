import Animated, { useAnimatedProps, useDerivedValue, withSpring } from "react-native-reanimated"
import Svg, { Line, Rect } from "react-native-svg"

import type { ValueAxis } from "@/lib/statistics/chartLayout"
import type { Hue } from "@/lib/theme/hues"
import { SPRING_CONFIG } from "@/lib/theme/motion"
import { useThemeColors } from "@/lib/theme/useThemeColors"

import { toPercentage } from "./percentage"

const PLOT_HEIGHT = 104
const MIN_BAR_HEIGHT = 3
/** The part of a bar's column that the bar fills. */
const BAR_WIDTH_RATIO = 0.68
const UNSELECTED_BAR_OPACITY = 0.5
// An overshoot below zero would be an invalid height.
const BAR_SPRING_CONFIG = { ...SPRING_CONFIG, overshootClamping: true }

const AnimatedRect = Animated.createAnimatedComponent(Rect)

interface BarProps {
  x: string
  width: string
  height: number
  fill: string
  opacity: number
}

interface BarPlotProps {
  values: number[]
  axis: ValueAxis
  hue: Hue
  selectedIndex: number | null
}

function Bar({ height, ...props }: BarProps) {
  const animatedHeight = useDerivedValue(() => withSpring(height, BAR_SPRING_CONFIG))
  const animatedProps = useAnimatedProps(() => ({
    y: PLOT_HEIGHT - animatedHeight.get(),
    height: animatedHeight.get(),
  }))
  return <AnimatedRect {...props} rx={3} animatedProps={animatedProps} />
}

export function BarPlot({ values, axis, hue, selectedIndex }: BarPlotProps) {
  const colors = useThemeColors()
  const selectedX =
    selectedIndex === null ? null : toPercentage((selectedIndex + 0.5) / values.length)
  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      {axis.ticks.map((tick, index) => {
        // The half-point offset keeps the outer lines inside the viewport.
        const y = 0.5 + (index / (axis.ticks.length - 1)) * (PLOT_HEIGHT - 1)
        return <Line key={tick} x1={0} x2="100%" y1={y} y2={y} stroke={colors.border} />
      })}
      {selectedX && (
        <Line
          x1={selectedX}
          x2={selectedX}
          y1={0}
          y2={PLOT_HEIGHT}
          stroke={colors.secondary}
          strokeDasharray="2 3"
        />
      )}
      {values.map((value, index) => (
        <Bar
          key={index}
          x={toPercentage((index + (1 - BAR_WIDTH_RATIO) / 2) / values.length)}
          width={toPercentage(BAR_WIDTH_RATIO / values.length)}
          height={
            value === 0 ? 0 : Math.max(MIN_BAR_HEIGHT, (value / axis.maximumMinor) * PLOT_HEIGHT)
          }
          fill={colors[`${hue}-solid`]}
          opacity={selectedIndex === null || selectedIndex === index ? 1 : UNSELECTED_BAR_OPACITY}
        />
      ))}
    </Svg>
  )
}
