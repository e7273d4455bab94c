import { useSafeAreaFrame } from "react-native-safe-area-context"

const MIN_REGULAR_WIDTH = 360

/** True for the smallest phones, a zoomed display and a narrow split screen. */
export function useIsNarrowWindow(): boolean {
  return useSafeAreaFrame().width < MIN_REGULAR_WIDTH
}
