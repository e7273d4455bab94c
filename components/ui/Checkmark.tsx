import Check from "lucide-react-native/icons/check"
import Minus from "lucide-react-native/icons/minus"
import { useEffect } from "react"
import { View } from "react-native"
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated"

import { SPRING_CONFIG } from "@/lib/theme/motion"

import { mergeClassNames } from "./classNames"
import { Icon } from "./Icon"

const UNMARKED_SCALE = 0.3

export type CheckState = boolean | "mixed"

interface CheckmarkProps {
  state: CheckState
  isRound?: boolean
  isDimmed?: boolean
}

/** The drawing of a checkbox. The enclosing row carries the role and the state. */
export function Checkmark({ state, isRound, isDimmed }: CheckmarkProps) {
  const isMarked = state !== false
  const targetScale = isMarked ? 1 : UNMARKED_SCALE
  const scale = useSharedValue(targetScale)
  const markStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  useEffect(() => scale.set(withSpring(targetScale, SPRING_CONFIG)), [scale, targetScale])

  return (
    <View
      className={mergeClassNames(
        "size-6 items-center justify-center",
        isRound ? "rounded-full" : "rounded-badge",
        isMarked ? "bg-foreground" : "border-2 border-secondary opacity-75",
        isDimmed && "opacity-40",
      )}
    >
      <Animated.View style={markStyle}>
        {isMarked && (
          <Icon icon={state === "mixed" ? Minus : Check} size={16} strokeWidth={3} color="card" />
        )}
      </Animated.View>
    </View>
  )
}
