import { useSafeAreaFrame } from "react-native-safe-area-context"

const MIN_REGULAR_HEIGHT = 500

/** True for a phone in landscape, where layouts trade width for height. */
export function useIsShortWindow(): boolean {
  const { width, height } = useSafeAreaFrame()
  return height < MIN_REGULAR_HEIGHT && width > MIN_REGULAR_HEIGHT
}
