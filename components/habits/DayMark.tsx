import Check from "lucide-react-native/icons/check"
import type { PropsWithChildren } from "react"
import { StyleSheet, View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { mergeClassNames } from "@/components/ui/classNames"
import { Icon } from "@/components/ui/Icon"
import type { DayStatus } from "@/lib/habits/habitHistory"
import { SPRING_CONFIG } from "@/lib/theme/motion"

const CLASS_NAMES_BY_STATUS: Record<DayStatus, string> = {
  done: "",
  due: "border-2 border-violet-solid",
  missed: "bg-secondary opacity-15",
  unscheduled: "",
}

function StatusSymbol({ status }: { status: DayStatus }) {
  if (status === "done") return <Icon icon={Check} size={16} strokeWidth={3} color="card" />
  return status === "unscheduled" ? <View className="size-1 rounded-full bg-secondary" /> : null
}

/** The circle of one day in a habit's history. `children` replace the symbol of `status`. */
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
      <View>{children ?? <StatusSymbol status={status} />}</View>
    </View>
  )
}
