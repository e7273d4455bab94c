import { useSafeAreaFrame } from "react-native-safe-area-context"

const MIN_TABLET_SIDE = 660

/** False for a phone in landscape, which is wide but not tall. */
export function useIsTablet(): boolean {
  const { width, height } = useSafeAreaFrame()
  return Math.min(width, height) >= MIN_TABLET_SIDE
}
