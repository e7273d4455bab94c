import type { PropsWithChildren } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import Animated, { FadeIn } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Overlay } from "./Overlay"

const FADE_DURATION_MS = 150
const VERTICAL_MARGIN = 8

interface DialogProps extends PropsWithChildren {
  label: string
  /** Runs for Android's back button and the screen reader's escape gesture. */
  onDismiss: () => void
}

/** A centered card that blocks the screen for as long as it is mounted. */
export function Dialog({ label, onDismiss, children }: DialogProps) {
  const insets = useSafeAreaInsets()
  const paddingVertical = Math.max(insets.top, insets.bottom) + VERTICAL_MARGIN
  return (
    <Overlay onDismiss={onDismiss}>
      <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={StyleSheet.absoluteFill}>
        <View
          className="flex-1 items-center justify-center bg-backdrop px-6"
          style={{ paddingVertical }}
        >
          <View
            role="alertdialog"
            aria-label={label}
            className="max-h-full w-full max-w-90 overflow-hidden rounded-sheet bg-card"
          >
            <ScrollView alwaysBounceVertical={false} contentContainerClassName="gap-2 p-5">
              {children}
            </ScrollView>
          </View>
        </View>
      </Animated.View>
    </Overlay>
  )
}
