import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture"
import { Platform } from "react-native"

import type { AppSwitcher } from "@/lib/services/lockServices"

const MAX_BLUR_INTENSITY = 1

export const appSwitcher: AppSwitcher = {
  setSnapshotHidden: isHidden => {
    // Android has only FLAG_SECURE, which also blocks screenshots.
    if (Platform.OS === "android") {
      return isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync()
    }
    return isHidden
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync()
  },
}
