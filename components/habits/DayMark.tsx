import type { PropsWithChildren } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { mergeClassNames } from "@/components/ui/classNames"
import type { DayStatus } from "@/lib/habits/habitHistory"
import { SPRING_CONFIG } from "@/lib/theme/motion"

const CLASS_NAMES_BY_STATUS: Record<DayStatus, string> = {
  done: "",
  due: "border-2 border-violet-solid",
  missed: "bg-secondary opacity-15",
  unscheduled: "",
}

/** The circle of one day in a habit's history. */
export function DayMark({ status, children }: PropsWithChildren<{ status: DayStatus }>) {
  const isDone = status === "done"
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isDone ? 1 : 0.5, SPRING_CONFIG) }],
  }))
  return (
    <View className="size-8 items-center justify-center">
      <View
        className={mergeClassNames("absolute inset-0 rounded-full", CLASS_NAMES_BY_STATUS[status])}
      />
      <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
        {isDone && <View className="flex-1 rounded-full bg-violet-solid" />}
      </Animated.View>
      <View>{children}</View>
    </View>
  )
}
