import type { PropsWithChildren } from "react"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

import { SPRING_CONFIG } from "@/lib/theme/motion"

/** Leaves taps to the children, and vertical drags to the enclosing list. */
const ACTIVATION_OFFSETS: [number, number] = [-14, 14]
const MIN_SWIPE_DISTANCE = 64
/** A fling counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.15
const FADE_DISTANCE = 280

interface SwipeAreaProps extends PropsWithChildren {
  /** `pageOffset` is 1 after a swipe to the left, and -1 after one to the right. */
  onSwipe: (pageOffset: number) => void
}

export function SwipeArea({ onSwipe, children }: SwipeAreaProps) {
  const translation = useSharedValue(0)
  const gesture = usePanGesture({
    activeOffsetX: ACTIVATION_OFFSETS,
    failOffsetY: ACTIVATION_OFFSETS,
    onUpdate: event => {
      "worklet"
      translation.set(event.translationX)
    },
    onDeactivate: event => {
      "worklet"
      const distance = event.translationX + event.velocityX * PROJECTION_SECONDS
      if (!event.canceled && Math.abs(distance) >= MIN_SWIPE_DISTANCE) {
        const pageOffset = -Math.sign(distance)
        scheduleOnRN(onSwipe, pageOffset)
        // The next page enters from the opposite side.
        translation.set(pageOffset * FADE_DISTANCE)
      }
      translation.set(withSpring(0, SPRING_CONFIG))
    },
  })
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(translation.get()) / FADE_DISTANCE),
    transform: [{ translateX: translation.get() }],
  }))

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </GestureDetector>
  )
}
