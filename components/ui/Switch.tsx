import { View } from "react-native"
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated"

import { COLORS_BY_SCHEME } from "@/lib/theme/colors"
import { SPRING_CONFIG } from "@/lib/theme/motion"

import { mergeClassNames } from "./classNames"

const THUMB_TRAVEL = 20

/** The drawing of a switch. The enclosing row or button carries the role and the state. */
export function Switch({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, SPRING_CONFIG) }],
  }))
  return (
    <View className="h-7 w-12 items-start p-0.5">
      <View
        className={mergeClassNames(
          "absolute inset-0 rounded-full",
          isOn ? "bg-green-solid" : "bg-secondary opacity-40",
        )}
      />
      <Animated.View style={thumbStyle}>
        <View
          className="size-6 rounded-full shadow-sm"
          style={{ backgroundColor: COLORS_BY_SCHEME.light.thumb }}
        />
      </Animated.View>
    </View>
  )
}
