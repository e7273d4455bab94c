import { useWindowDimensions } from "react-native"

/** Above the largest standard text size of iOS (1.35), and of Android before version 14 (1.3). */
const MIN_LARGE_FONT_SCALE = 1.4

/** True at the accessibility text sizes, where rows stack their parts instead of truncating them. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE
}
