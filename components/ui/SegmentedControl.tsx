import { useState, type ReactNode } from "react"
import { View, type LayoutRectangle } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { SPRING_CONFIG } from "@/lib/theme/motion"

import { mergeClassNames } from "./classNames"
import { Icon, type IconComponent } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface Segment<Value> {
  value: Value
  label: string
  /** Shown instead of the label, which stays the accessible name. */
  icon?: IconComponent
  /** Like `icon`, for a graphic that is no icon. */
  content?: ReactNode
}

interface SegmentedControlProps<Value> {
  label: string
  segments: Segment<Value>[]
  value: Value
  className?: string
  onChange: (value: Value) => void
}

function SegmentThumb({ x, width }: Pick<LayoutRectangle, "x" | "width">) {
  const animatedStyle = useAnimatedStyle(() => ({
    width: withSpring(width, SPRING_CONFIG),
    transform: [{ translateX: withSpring(x, SPRING_CONFIG) }],
  }))
  return (
    <Animated.View style={[{ position: "absolute", top: 0, bottom: 0, left: 0 }, animatedStyle]}>
      <View className="flex-1 rounded-[10px] bg-thumb shadow-sm" />
    </Animated.View>
  )
}

export function SegmentedControl<Value extends string | number>({
  label,
  segments,
  value,
  className,
  onChange,
}: SegmentedControlProps<Value>) {
  const [widthsByIndex, setWidthsByIndex] = useState<Record<number, number>>({})
  const selectedIndex = segments.findIndex(segment => segment.value === value)
  const thumbWidth = widthsByIndex[selectedIndex]
  const thumbOffset = segments
    .slice(0, selectedIndex)
    .reduce((offset, _, index) => offset + (widthsByIndex[index] ?? 0), 0)

  return (
    <View className={mergeClassNames("max-w-full rounded-control bg-muted p-[3px]", className)}>
      <View role="radiogroup" aria-label={label} className="flex-row">
        {thumbWidth !== undefined && <SegmentThumb x={thumbOffset} width={thumbWidth} />}
        {segments.map((segment, index) => {
          const color = index === selectedIndex ? "foreground" : "secondary"
          return (
            <Touchable
              key={segment.value}
              role="radio"
              aria-label={segment.label}
              aria-checked={index === selectedIndex}
              hitSlop={{ top: 5, bottom: 5 }}
              onPress={() => onChange(segment.value)}
              onLayout={({ nativeEvent: { layout } }) =>
                setWidthsByIndex(widths => ({ ...widths, [index]: layout.width }))
              }
              className="min-h-8.5 min-w-11 shrink grow items-center justify-center px-3"
            >
              {segment.content ??
                (segment.icon ? (
                  <Icon icon={segment.icon} size={18} color={color} />
                ) : (
                  <Text variant="label" weight="semibold" color={color} className="text-center">
                    {segment.label}
                  </Text>
                ))}
            </Touchable>
          )
        })}
      </View>
    </View>
  )
}
