import { hide, preventAutoHideAsync } from "expo-splash-screen"
import { setBackgroundColorAsync } from "expo-system-ui"
import { Linking } from "react-native"

import type { SystemUi } from "@/lib/services/coreServices"

/** Also keeps the splash screen up until `hideSplashScreen` is called. */
export function createSystemUi(): SystemUi {
  preventAutoHideAsync().catch(console.warn)
  return {
    setBackgroundColor: color => void setBackgroundColorAsync(color).catch(console.warn),
    hideSplashScreen: () => hide(),
    openAppSettings: () => Linking.openSettings(),
  }
}
