import { atom, useAtom, useAtomValue, useSetAtom } from "jotai"
import { useEffect } from "react"
import { View } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"
import Animated, { FadeInDown } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { SPRING_CONFIG } from "@/lib/theme/motion"

import type { LabeledAction } from "./labeledAction"
import { hasOpenOverlayAtom } from "./Overlay"
import { Text } from "./Text"
import { Touchable } from "./Touchable"
import { useAnnouncement } from "./useAnnouncement"
import { useIsShortWindow } from "./useIsShortWindow"

const DURATION_MS = 4000
const DURATION_WITH_ACTION_MS = 8000
const READING_TIME_PER_CHARACTER_MS = 60
/** Clears the tab bar, the selection bar and the editor's toolbar. */
const BOTTOM_BAR_CLEARANCE = 72
const SHORT_BOTTOM_BAR_CLEARANCE = 52
const ENTERING_ANIMATION = FadeInDown.springify()
  .stiffness(SPRING_CONFIG.stiffness)
  .damping(SPRING_CONFIG.damping)
  .mass(SPRING_CONFIG.mass)

interface Toast {
  message: string
  action?: LabeledAction
}

const toastAtom = atom<Toast | null>(null)

export function useShowToast(): (toast: Toast) => void {
  return useSetAtom(toastAtom)
}

export function ToastHost() {
  const [toast, setToast] = useAtom(toastAtom)
  const hasOpenOverlay = useAtomValue(hasOpenOverlayAtom)
  const insets = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState(state => state.height)
  const barClearance = useIsShortWindow() ? SHORT_BOTTOM_BAR_CLEARANCE : BOTTOM_BAR_CLEARANCE
  useAnnouncement(toast?.message)

  useEffect(() => {
    if (!toast) return
    const duration = Math.max(
      toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
      toast.message.length * READING_TIME_PER_CHARACTER_MS,
    )
    const timer = setTimeout(() => setToast(null), duration)
    return () => clearTimeout(timer)
  }, [toast, setToast])

  if (!toast) return null
  const { message, action } = toast
  // At the bottom, a toast would cover the controls of an open sheet.
  const position = hasOpenOverlay
    ? { top: insets.top + 4 }
    : { bottom: Math.max(insets.bottom, keyboardHeight) + barClearance }

  return (
    <View className="absolute w-full max-w-140 self-center px-4" style={position}>
      <Animated.View key={message} entering={ENTERING_ANIMATION}>
        <View
          role="status"
          // The border sets it off from the viewer, which is dark in the light theme too.
          className="min-h-12 flex-row items-center rounded-control border border-secondary bg-foreground shadow-lg dark:border-foreground"
        >
          <Text variant="label" color="card" className="flex-1 px-4 py-3">
            {message}
          </Text>
          {action && (
            <Touchable
              className="min-h-12 justify-center px-4"
              onPress={() => {
                setToast(null)
                action.onPress()
              }}
            >
              <Text variant="label" weight="semibold" color="brand-inverse">
                {action.label}
              </Text>
            </Touchable>
          )}
        </View>
      </Animated.View>
    </View>
  )
}
